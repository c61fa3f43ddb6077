openapi: 3.1.0
info:
  title: Remada API
  version: 1.0.0
components:
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
  schemas:
    ProfileInput:
      type: object
      properties:
        id:
          type: string
        auth_user_id:
          type: string
        role:
          type: string
          enum:
            - student
            - teacher
            - admin
        name:
          type: string
        email:
          type: string
        phone:
          type:
            - string
            - "null"
        level:
          anyOf:
            - type: string
              enum:
                - beginner
                - intermediate
                - advanced
            - type: "null"
        photo_url:
          type:
            - string
            - "null"
        language:
          type: string
          enum:
            - pt
            - en
        notify:
          type: boolean
        active:
          type: boolean
        created_at:
          type: string
        last_sign_in_at:
          type:
            - string
            - "null"
        password_status:
          type: string
          enum:
            - none
            - temporary
            - own
        credits:
          description: Remaining lesson credits. Students only.
          type: number
      required:
        - id
        - auth_user_id
        - role
        - name
        - email
        - phone
        - level
        - photo_url
        - language
        - notify
        - active
        - created_at
        - last_sign_in_at
        - password_status
    OwnProfileInput:
      type: object
      properties:
        id:
          type: string
        auth_user_id:
          type: string
        role:
          type: string
          enum:
            - student
            - teacher
            - admin
        name:
          type: string
        email:
          type: string
        phone:
          type:
            - string
            - "null"
        level:
          anyOf:
            - type: string
              enum:
                - beginner
                - intermediate
                - advanced
            - type: "null"
        photo_url:
          type:
            - string
            - "null"
        language:
          type: string
          enum:
            - pt
            - en
        notify:
          type: boolean
        active:
          type: boolean
        created_at:
          type: string
        last_sign_in_at:
          type:
            - string
            - "null"
        password_status:
          type: string
          enum:
            - none
            - temporary
            - own
        credits:
          description: Remaining lesson credits. Students only.
          type: number
        school_phone:
          type:
            - string
            - "null"
      required:
        - id
        - auth_user_id
        - role
        - name
        - email
        - phone
        - level
        - photo_url
        - language
        - notify
        - active
        - created_at
        - last_sign_in_at
        - password_status
        - school_phone
    BookingInput:
      type: object
      properties:
        id:
          type: string
        slot_id:
          type: string
        student_id:
          type: string
        status:
          type: string
          enum:
            - booked
            - cancelled
            - attended
            - no_show
        booked_by:
          type: string
        package_id:
          type: string
        package_expires_on:
          type:
            - string
            - "null"
        created_at:
          type: string
        cancelled_at:
          type:
            - string
            - "null"
        cancelled_by:
          type:
            - string
            - "null"
        refunded:
          description: null until the booking is cancelled.
          type:
            - boolean
            - "null"
      required:
        - id
        - slot_id
        - student_id
        - status
        - booked_by
        - package_id
        - package_expires_on
        - created_at
        - cancelled_at
        - cancelled_by
        - refunded
    ConfirmationRequestInput:
      type: object
      properties:
        lessons:
          type: array
          items:
            type: object
            properties:
              slot_id:
                type: string
              date:
                type: string
              start_time:
                type: string
              outcome:
                type: string
                enum:
                  - cancelled
                  - started
                  - movable
                  - unmovable
                  - dropped
                  - capacity_floor
                description: "cancelled: bookings are refunded. started: refunded only with
                  cancel_started. movable: moved only with move_booked.
                  unmovable: too close to move. dropped: refunded only with
                  cancel_booked. capacity_floor: capacity stops at
                  booked_count."
              students:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                    name:
                      type: string
                  required:
                    - id
                    - name
            required:
              - slot_id
              - date
              - start_time
              - outcome
              - students
        conflicts:
          type: array
          items:
            type: object
            properties:
              kind:
                type: string
                enum:
                  - teacher_overlap
                  - duplicate
              weekday:
                type: number
              start_time:
                type: string
            required:
              - kind
              - weekday
              - start_time
        moved_empty_count:
          type: number
        removed_empty_count:
          type: number
        handover:
          anyOf:
            - type: object
              properties:
                template_count:
                  type: number
                slot_count:
                  type: number
                candidates:
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                      name:
                        type: string
                      has_overlap:
                        type: boolean
                    required:
                      - id
                      - name
                      - has_overlap
              required:
                - template_count
                - slot_count
                - candidates
            - type: "null"
        confirm:
          type: string
      required:
        - lessons
        - conflicts
        - moved_empty_count
        - removed_empty_count
        - handover
        - confirm
    AffectedStudentInput:
      type: object
      properties:
        booking_id:
          type: string
        student_id:
          type: string
        name:
          type: string
        phone:
          type:
            - string
            - "null"
        language:
          type: string
          enum:
            - pt
            - en
        date:
          type: string
        start_time:
          type: string
        reason:
          type:
            - string
            - "null"
        moved_to:
          anyOf:
            - type: object
              properties:
                start_time:
                  type: string
                duration_min:
                  type: number
              required:
                - start_time
                - duration_min
            - type: "null"
          description: null if the booking was cancelled.
      required:
        - booking_id
        - student_id
        - name
        - phone
        - language
        - date
        - start_time
        - reason
        - moved_to
    ClosedDayInput:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        reason:
          type: string
        created_by:
          type: string
      required:
        - id
        - date
        - reason
        - created_by
    NoticeInput:
      type: object
      properties:
        id:
          type: number
        profile_id:
          type: string
        content:
          oneOf:
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  enum:
                    - booking_created
                    - class_cancelled
              required:
                - slot_id
                - date
                - start_time
                - kind
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  const: booking_cancelled
                refunded:
                  type: boolean
              required:
                - slot_id
                - date
                - start_time
                - kind
                - refunded
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  enum:
                    - day_closed
                    - lesson_cancelled
                reason:
                  type:
                    - string
                    - "null"
              required:
                - slot_id
                - date
                - start_time
                - kind
                - reason
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  const: lesson_moved
                new_start_time:
                  type: string
                new_duration_min:
                  type: number
              required:
                - slot_id
                - date
                - start_time
                - kind
                - new_start_time
                - new_duration_min
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  enum:
                    - student_booked
                    - student_cancelled
                student_name:
                  type: string
              required:
                - slot_id
                - date
                - start_time
                - kind
                - student_name
            - type: object
              properties:
                kind:
                  type: string
                  const: package_granted
                lesson_count:
                  type: number
              required:
                - kind
                - lesson_count
            - type: object
              properties:
                kind:
                  type: string
                  const: report_posted
                author_name:
                  type: string
                spot:
                  type: string
              required:
                - kind
                - author_name
                - spot
        read:
          type: boolean
        created_at:
          type: string
      required:
        - id
        - profile_id
        - content
        - read
        - created_at
    PackageInput:
      type: object
      properties:
        id:
          type: string
        student_id:
          type: string
        lessons_total:
          type: number
        lessons_used:
          type: number
        expires_on:
          type:
            - string
            - "null"
        note:
          type:
            - string
            - "null"
        granted_by:
          type: string
        granted_at:
          type: string
      required:
        - id
        - student_id
        - lessons_total
        - lessons_used
        - expires_on
        - note
        - granted_by
        - granted_at
    ReportInput:
      type: object
      properties:
        id:
          type: string
        author_id:
          type: string
        author_name:
          type: string
        author_role:
          type: string
          enum:
            - student
            - teacher
            - admin
        author_photo_url:
          type:
            - string
            - "null"
        spot:
          type: string
        wave_m:
          type:
            - number
            - "null"
        wind:
          anyOf:
            - type: string
              enum:
                - offshore
                - onshore
                - cross
                - calm
            - type: "null"
        rating:
          type: number
        text:
          type: string
        photo_url:
          type:
            - string
            - "null"
        created_at:
          type: string
        edited_at:
          type:
            - string
            - "null"
      required:
        - id
        - author_id
        - author_name
        - author_role
        - author_photo_url
        - spot
        - wave_m
        - wind
        - rating
        - text
        - photo_url
        - created_at
        - edited_at
    SlotInput:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        start_time:
          type: string
        duration_min:
          type: number
        teacher_id:
          type:
            - string
            - "null"
        teacher_name:
          type:
            - string
            - "null"
        capacity:
          type: number
        booked_count:
          type: number
        unmarked_count:
          type: number
          description: Bookings of a started slot with no attendance mark.
        template_id:
          type:
            - string
            - "null"
        differs_from_timetable:
          type: boolean
        cancelled:
          type: boolean
        day_closed:
          type: boolean
        closed_reason:
          type:
            - string
            - "null"
        status:
          type: string
          enum:
            - open
            - full
            - closed
            - past
        my_booking:
          anyOf:
            - type: object
              properties:
                id:
                  type: string
                status:
                  type: string
                  enum:
                    - booked
                    - cancelled
                    - attended
                    - no_show
                package_expires_on:
                  type:
                    - string
                    - "null"
              required:
                - id
                - status
                - package_expires_on
            - type: "null"
      required:
        - id
        - date
        - start_time
        - duration_min
        - teacher_id
        - teacher_name
        - capacity
        - booked_count
        - unmarked_count
        - template_id
        - differs_from_timetable
        - cancelled
        - day_closed
        - closed_reason
        - status
        - my_booking
    SlotDetailInput:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        start_time:
          type: string
        duration_min:
          type: number
        teacher_id:
          type:
            - string
            - "null"
        teacher_name:
          type:
            - string
            - "null"
        capacity:
          type: number
        booked_count:
          type: number
        unmarked_count:
          type: number
          description: Bookings of a started slot with no attendance mark.
        template_id:
          type:
            - string
            - "null"
        differs_from_timetable:
          type: boolean
        cancelled:
          type: boolean
        day_closed:
          type: boolean
        closed_reason:
          type:
            - string
            - "null"
        status:
          type: string
          enum:
            - open
            - full
            - closed
            - past
        my_booking:
          anyOf:
            - type: object
              properties:
                id:
                  type: string
                status:
                  type: string
                  enum:
                    - booked
                    - cancelled
                    - attended
                    - no_show
                package_expires_on:
                  type:
                    - string
                    - "null"
              required:
                - id
                - status
                - package_expires_on
            - type: "null"
        roster:
          description: Staff only.
          type: array
          items:
            type: object
            properties:
              booking_id:
                type: string
              student_id:
                type: string
              name:
                type: string
              level:
                anyOf:
                  - type: string
                    enum:
                      - beginner
                      - intermediate
                      - advanced
                  - type: "null"
              photo_url:
                type:
                  - string
                  - "null"
              status:
                type: string
                enum:
                  - booked
                  - cancelled
                  - attended
                  - no_show
            required:
              - booking_id
              - student_id
              - name
              - level
              - photo_url
              - status
      required:
        - id
        - date
        - start_time
        - duration_min
        - teacher_id
        - teacher_name
        - capacity
        - booked_count
        - unmarked_count
        - template_id
        - differs_from_timetable
        - cancelled
        - day_closed
        - closed_reason
        - status
        - my_booking
    SlotTemplateInput:
      type: object
      properties:
        id:
          type: string
        weekday:
          type: number
        start_time:
          type: string
        duration_min:
          type: number
        teacher_id:
          type:
            - string
            - "null"
        teacher_name:
          type:
            - string
            - "null"
        capacity:
          type: number
        active:
          type: boolean
        first_date:
          type:
            - string
            - "null"
        last_date:
          type:
            - string
            - "null"
      required:
        - id
        - weekday
        - start_time
        - duration_min
        - teacher_id
        - teacher_name
        - capacity
        - active
        - first_date
        - last_date
    TideEntryInput:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        time:
          type: string
        height_m:
          type: number
        kind:
          type: string
          enum:
            - high
            - low
      required:
        - id
        - date
        - time
        - height_m
        - kind
    ErrorInput:
      type: object
      properties:
        error:
          type: object
          properties:
            code:
              type: string
            message:
              type: string
            details:
              type: object
              propertyNames:
                type: string
              additionalProperties: {}
          required:
            - code
            - message
            - details
      required:
        - error
    Profile:
      type: object
      properties:
        id:
          type: string
        auth_user_id:
          type: string
        role:
          type: string
          enum:
            - student
            - teacher
            - admin
        name:
          type: string
        email:
          type: string
        phone:
          type:
            - string
            - "null"
        level:
          anyOf:
            - type: string
              enum:
                - beginner
                - intermediate
                - advanced
            - type: "null"
        photo_url:
          type:
            - string
            - "null"
        language:
          type: string
          enum:
            - pt
            - en
        notify:
          type: boolean
        active:
          type: boolean
        created_at:
          type: string
        last_sign_in_at:
          type:
            - string
            - "null"
        password_status:
          type: string
          enum:
            - none
            - temporary
            - own
        credits:
          description: Remaining lesson credits. Students only.
          type: number
      required:
        - id
        - auth_user_id
        - role
        - name
        - email
        - phone
        - level
        - photo_url
        - language
        - notify
        - active
        - created_at
        - last_sign_in_at
        - password_status
      additionalProperties: false
    OwnProfile:
      type: object
      properties:
        id:
          type: string
        auth_user_id:
          type: string
        role:
          type: string
          enum:
            - student
            - teacher
            - admin
        name:
          type: string
        email:
          type: string
        phone:
          type:
            - string
            - "null"
        level:
          anyOf:
            - type: string
              enum:
                - beginner
                - intermediate
                - advanced
            - type: "null"
        photo_url:
          type:
            - string
            - "null"
        language:
          type: string
          enum:
            - pt
            - en
        notify:
          type: boolean
        active:
          type: boolean
        created_at:
          type: string
        last_sign_in_at:
          type:
            - string
            - "null"
        password_status:
          type: string
          enum:
            - none
            - temporary
            - own
        credits:
          description: Remaining lesson credits. Students only.
          type: number
        school_phone:
          type:
            - string
            - "null"
      required:
        - id
        - auth_user_id
        - role
        - name
        - email
        - phone
        - level
        - photo_url
        - language
        - notify
        - active
        - created_at
        - last_sign_in_at
        - password_status
        - school_phone
      additionalProperties: false
    Booking:
      type: object
      properties:
        id:
          type: string
        slot_id:
          type: string
        student_id:
          type: string
        status:
          type: string
          enum:
            - booked
            - cancelled
            - attended
            - no_show
        booked_by:
          type: string
        package_id:
          type: string
        package_expires_on:
          type:
            - string
            - "null"
        created_at:
          type: string
        cancelled_at:
          type:
            - string
            - "null"
        cancelled_by:
          type:
            - string
            - "null"
        refunded:
          description: null until the booking is cancelled.
          type:
            - boolean
            - "null"
      required:
        - id
        - slot_id
        - student_id
        - status
        - booked_by
        - package_id
        - package_expires_on
        - created_at
        - cancelled_at
        - cancelled_by
        - refunded
      additionalProperties: false
    ConfirmationRequest:
      type: object
      properties:
        lessons:
          type: array
          items:
            type: object
            properties:
              slot_id:
                type: string
              date:
                type: string
              start_time:
                type: string
              outcome:
                type: string
                enum:
                  - cancelled
                  - started
                  - movable
                  - unmovable
                  - dropped
                  - capacity_floor
                description: "cancelled: bookings are refunded. started: refunded only with
                  cancel_started. movable: moved only with move_booked.
                  unmovable: too close to move. dropped: refunded only with
                  cancel_booked. capacity_floor: capacity stops at
                  booked_count."
              students:
                type: array
                items:
                  type: object
                  properties:
                    id:
                      type: string
                    name:
                      type: string
                  required:
                    - id
                    - name
                  additionalProperties: false
            required:
              - slot_id
              - date
              - start_time
              - outcome
              - students
            additionalProperties: false
        conflicts:
          type: array
          items:
            type: object
            properties:
              kind:
                type: string
                enum:
                  - teacher_overlap
                  - duplicate
              weekday:
                type: number
              start_time:
                type: string
            required:
              - kind
              - weekday
              - start_time
            additionalProperties: false
        moved_empty_count:
          type: number
        removed_empty_count:
          type: number
        handover:
          anyOf:
            - type: object
              properties:
                template_count:
                  type: number
                slot_count:
                  type: number
                candidates:
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                      name:
                        type: string
                      has_overlap:
                        type: boolean
                    required:
                      - id
                      - name
                      - has_overlap
                    additionalProperties: false
              required:
                - template_count
                - slot_count
                - candidates
              additionalProperties: false
            - type: "null"
        confirm:
          type: string
      required:
        - lessons
        - conflicts
        - moved_empty_count
        - removed_empty_count
        - handover
        - confirm
      additionalProperties: false
    AffectedStudent:
      type: object
      properties:
        booking_id:
          type: string
        student_id:
          type: string
        name:
          type: string
        phone:
          type:
            - string
            - "null"
        language:
          type: string
          enum:
            - pt
            - en
        date:
          type: string
        start_time:
          type: string
        reason:
          type:
            - string
            - "null"
        moved_to:
          anyOf:
            - type: object
              properties:
                start_time:
                  type: string
                duration_min:
                  type: number
              required:
                - start_time
                - duration_min
              additionalProperties: false
            - type: "null"
          description: null if the booking was cancelled.
      required:
        - booking_id
        - student_id
        - name
        - phone
        - language
        - date
        - start_time
        - reason
        - moved_to
      additionalProperties: false
    ClosedDay:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        reason:
          type: string
        created_by:
          type: string
      required:
        - id
        - date
        - reason
        - created_by
      additionalProperties: false
    Notice:
      type: object
      properties:
        id:
          type: number
        profile_id:
          type: string
        content:
          oneOf:
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  enum:
                    - booking_created
                    - class_cancelled
              required:
                - slot_id
                - date
                - start_time
                - kind
              additionalProperties: false
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  const: booking_cancelled
                refunded:
                  type: boolean
              required:
                - slot_id
                - date
                - start_time
                - kind
                - refunded
              additionalProperties: false
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  enum:
                    - day_closed
                    - lesson_cancelled
                reason:
                  type:
                    - string
                    - "null"
              required:
                - slot_id
                - date
                - start_time
                - kind
                - reason
              additionalProperties: false
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  const: lesson_moved
                new_start_time:
                  type: string
                new_duration_min:
                  type: number
              required:
                - slot_id
                - date
                - start_time
                - kind
                - new_start_time
                - new_duration_min
              additionalProperties: false
            - type: object
              properties:
                slot_id:
                  type: string
                date:
                  type: string
                start_time:
                  type: string
                kind:
                  type: string
                  enum:
                    - student_booked
                    - student_cancelled
                student_name:
                  type: string
              required:
                - slot_id
                - date
                - start_time
                - kind
                - student_name
              additionalProperties: false
            - type: object
              properties:
                kind:
                  type: string
                  const: package_granted
                lesson_count:
                  type: number
              required:
                - kind
                - lesson_count
              additionalProperties: false
            - type: object
              properties:
                kind:
                  type: string
                  const: report_posted
                author_name:
                  type: string
                spot:
                  type: string
              required:
                - kind
                - author_name
                - spot
              additionalProperties: false
        read:
          type: boolean
        created_at:
          type: string
      required:
        - id
        - profile_id
        - content
        - read
        - created_at
      additionalProperties: false
    Package:
      type: object
      properties:
        id:
          type: string
        student_id:
          type: string
        lessons_total:
          type: number
        lessons_used:
          type: number
        expires_on:
          type:
            - string
            - "null"
        note:
          type:
            - string
            - "null"
        granted_by:
          type: string
        granted_at:
          type: string
      required:
        - id
        - student_id
        - lessons_total
        - lessons_used
        - expires_on
        - note
        - granted_by
        - granted_at
      additionalProperties: false
    Report:
      type: object
      properties:
        id:
          type: string
        author_id:
          type: string
        author_name:
          type: string
        author_role:
          type: string
          enum:
            - student
            - teacher
            - admin
        author_photo_url:
          type:
            - string
            - "null"
        spot:
          type: string
        wave_m:
          type:
            - number
            - "null"
        wind:
          anyOf:
            - type: string
              enum:
                - offshore
                - onshore
                - cross
                - calm
            - type: "null"
        rating:
          type: number
        text:
          type: string
        photo_url:
          type:
            - string
            - "null"
        created_at:
          type: string
        edited_at:
          type:
            - string
            - "null"
      required:
        - id
        - author_id
        - author_name
        - author_role
        - author_photo_url
        - spot
        - wave_m
        - wind
        - rating
        - text
        - photo_url
        - created_at
        - edited_at
      additionalProperties: false
    Slot:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        start_time:
          type: string
        duration_min:
          type: number
        teacher_id:
          type:
            - string
            - "null"
        teacher_name:
          type:
            - string
            - "null"
        capacity:
          type: number
        booked_count:
          type: number
        unmarked_count:
          type: number
          description: Bookings of a started slot with no attendance mark.
        template_id:
          type:
            - string
            - "null"
        differs_from_timetable:
          type: boolean
        cancelled:
          type: boolean
        day_closed:
          type: boolean
        closed_reason:
          type:
            - string
            - "null"
        status:
          type: string
          enum:
            - open
            - full
            - closed
            - past
        my_booking:
          anyOf:
            - type: object
              properties:
                id:
                  type: string
                status:
                  type: string
                  enum:
                    - booked
                    - cancelled
                    - attended
                    - no_show
                package_expires_on:
                  type:
                    - string
                    - "null"
              required:
                - id
                - status
                - package_expires_on
              additionalProperties: false
            - type: "null"
      required:
        - id
        - date
        - start_time
        - duration_min
        - teacher_id
        - teacher_name
        - capacity
        - booked_count
        - unmarked_count
        - template_id
        - differs_from_timetable
        - cancelled
        - day_closed
        - closed_reason
        - status
        - my_booking
      additionalProperties: false
    SlotDetail:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        start_time:
          type: string
        duration_min:
          type: number
        teacher_id:
          type:
            - string
            - "null"
        teacher_name:
          type:
            - string
            - "null"
        capacity:
          type: number
        booked_count:
          type: number
        unmarked_count:
          type: number
          description: Bookings of a started slot with no attendance mark.
        template_id:
          type:
            - string
            - "null"
        differs_from_timetable:
          type: boolean
        cancelled:
          type: boolean
        day_closed:
          type: boolean
        closed_reason:
          type:
            - string
            - "null"
        status:
          type: string
          enum:
            - open
            - full
            - closed
            - past
        my_booking:
          anyOf:
            - type: object
              properties:
                id:
                  type: string
                status:
                  type: string
                  enum:
                    - booked
                    - cancelled
                    - attended
                    - no_show
                package_expires_on:
                  type:
                    - string
                    - "null"
              required:
                - id
                - status
                - package_expires_on
              additionalProperties: false
            - type: "null"
        roster:
          description: Staff only.
          type: array
          items:
            type: object
            properties:
              booking_id:
                type: string
              student_id:
                type: string
              name:
                type: string
              level:
                anyOf:
                  - type: string
                    enum:
                      - beginner
                      - intermediate
                      - advanced
                  - type: "null"
              photo_url:
                type:
                  - string
                  - "null"
              status:
                type: string
                enum:
                  - booked
                  - cancelled
                  - attended
                  - no_show
            required:
              - booking_id
              - student_id
              - name
              - level
              - photo_url
              - status
            additionalProperties: false
      required:
        - id
        - date
        - start_time
        - duration_min
        - teacher_id
        - teacher_name
        - capacity
        - booked_count
        - unmarked_count
        - template_id
        - differs_from_timetable
        - cancelled
        - day_closed
        - closed_reason
        - status
        - my_booking
      additionalProperties: false
    SlotTemplate:
      type: object
      properties:
        id:
          type: string
        weekday:
          type: number
        start_time:
          type: string
        duration_min:
          type: number
        teacher_id:
          type:
            - string
            - "null"
        teacher_name:
          type:
            - string
            - "null"
        capacity:
          type: number
        active:
          type: boolean
        first_date:
          type:
            - string
            - "null"
        last_date:
          type:
            - string
            - "null"
      required:
        - id
        - weekday
        - start_time
        - duration_min
        - teacher_id
        - teacher_name
        - capacity
        - active
        - first_date
        - last_date
      additionalProperties: false
    TideEntry:
      type: object
      properties:
        id:
          type: string
        date:
          type: string
        time:
          type: string
        height_m:
          type: number
        kind:
          type: string
          enum:
            - high
            - low
      required:
        - id
        - date
        - time
        - height_m
        - kind
      additionalProperties: false
    Error:
      type: object
      properties:
        error:
          type: object
          properties:
            code:
              type: string
            message:
              type: string
            details:
              type: object
              propertyNames:
                type: string
              additionalProperties: {}
          required:
            - code
            - message
            - details
          additionalProperties: false
      required:
        - error
      additionalProperties: false
paths:
  /health:
    get:
      operationId: health.check
      summary: Check that the database responds
      tags:
        - health
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/login:
    post:
      operationId: auth.signIn
      summary: Sign in
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                login:
                  type: string
                  minLength: 1
                  maxLength: 254
                password:
                  type: string
                  minLength: 1
                  maxLength: 128
                language:
                  description: Saved to the profile on the first sign-in.
                  type: string
                  enum:
                    - pt
                    - en
              required:
                - login
                - password
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  access_token:
                    type: string
                  profile:
                    $ref: "#/components/schemas/OwnProfile"
                required:
                  - access_token
                  - profile
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /auth/logout:
    post:
      operationId: auth.signOut
      summary: Revoke the bearer token and its push token
      tags:
        - auth
      description: "Roles: student, teacher, admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /profile:
    get:
      operationId: profile.get
      summary: Get the caller's profile
      tags:
        - profile
      description: "Roles: student, teacher, admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnProfile"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    put:
      operationId: profile.update
      summary: Change the caller's profile
      tags:
        - profile
      description: "Roles: student, teacher, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                phone:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 40
                    - type: "null"
                language:
                  type: string
                  enum:
                    - pt
                    - en
                notify:
                  type: boolean
                photo:
                  anyOf:
                    - type: string
                      minLength: 1
                      format: byte
                      pattern: ^$|^(?:[0-9a-zA-Z+/]{4})*(?:(?:[0-9a-zA-Z+/]{2}==)|(?:[0-9a-zA-Z+/]{3}=))?$
                      description: A JPEG, PNG or WebP image in base64. null removes the current
                        photo.
                    - type: "null"
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnProfile"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /profile/password:
    put:
      operationId: profile.changePassword
      summary: Change the caller's password and revoke their other sessions
      tags:
        - profile
      description: "Roles: student, teacher, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                current_password:
                  type: string
                  minLength: 1
                  maxLength: 128
                new_password:
                  type: string
                  minLength: 8
                  maxLength: 128
              required:
                - current_password
                - new_password
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users:
    get:
      operationId: users.list
      summary: Search users, 50 a page. Teachers get only their own students
      tags:
        - users
      description: "Roles: teacher, admin."
      parameters:
        - schema:
            anyOf:
              - type: string
                minLength: 1
                maxLength: 120
              - type: "null"
          in: query
          name: q
          required: false
        - schema:
            type: string
            enum:
              - student
              - teacher
              - admin
              - staff
          in: query
          name: role
          required: false
        - schema:
            type: string
          in: query
          name: active
          required: false
        - schema:
            type: string
          in: query
          name: never_signed_in
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Profile"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: users.register
      summary: Register a user with a temporary password
      tags:
        - users
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                email:
                  type: string
                  maxLength: 254
                phone:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 40
                    - type: "null"
                role:
                  type: string
                  enum:
                    - student
                    - teacher
                    - admin
                level:
                  anyOf:
                    - type: string
                      enum:
                        - beginner
                        - intermediate
                        - advanced
                    - type: "null"
                temporary_password:
                  type: string
                  minLength: 8
                  maxLength: 128
              required:
                - name
                - email
                - role
                - temporary_password
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /user-counts:
    get:
      operationId: users.countActive
      summary: Count active users by role
      tags:
        - users
      description: "Roles: admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                propertyNames:
                  type: string
                  enum:
                    - student
                    - teacher
                    - admin
                additionalProperties:
                  type: number
                required:
                  - student
                  - teacher
                  - admin
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}:
    get:
      operationId: users.get
      summary: Get one user. Teachers get only their own students
      tags:
        - users
      description: "Roles: teacher, admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    patch:
      operationId: users.update
      summary: Edit, deactivate or reactivate a user
      tags:
        - users
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 120
                email:
                  type: string
                  maxLength: 254
                phone:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 40
                    - type: "null"
                role:
                  type: string
                  enum:
                    - student
                    - teacher
                    - admin
                level:
                  anyOf:
                    - type: string
                      enum:
                        - beginner
                        - intermediate
                        - advanced
                    - type: "null"
                active:
                  type: boolean
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
                replacement_teacher_id:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/temporary-password:
    post:
      operationId: users.resetPassword
      summary: Issue a temporary password and revoke the user's sessions
      tags:
        - users
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                temporary_password:
                  type: string
                  minLength: 8
                  maxLength: 128
              required:
                - temporary_password
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /users/{id}/events:
    get:
      operationId: users.listEvents
      summary: List an account's history, newest first
      tags:
        - users
      description: "Roles: admin."
      parameters:
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: number
                        kind:
                          type: string
                          enum:
                            - registered
                            - imported
                            - changed
                            - password_reset
                            - password_changed
                            - deactivated
                            - reactivated
                        actor_name:
                          description: null for the admin command.
                          type:
                            - string
                            - "null"
                        changed_fields:
                          type: array
                          items:
                            type: string
                            enum:
                              - name
                              - email
                              - phone
                              - role
                              - level
                        created_at:
                          type: string
                      required:
                        - id
                        - kind
                        - actor_name
                        - changed_fields
                        - created_at
                      additionalProperties: false
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /roster-imports/preview:
    post:
      operationId: rosterImport.preview
      summary: Classify pasted spreadsheet rows without saving them
      tags:
        - rosterImport
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
              required:
                - text
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  rows:
                    type: array
                    items:
                      oneOf:
                        - type: object
                          properties:
                            status:
                              type: string
                              enum:
                                - new
                                - registered
                            line:
                              type: number
                            student:
                              type: object
                              properties:
                                name:
                                  type: string
                                email:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                                level:
                                  anyOf:
                                    - type: string
                                      enum:
                                        - beginner
                                        - intermediate
                                        - advanced
                                    - type: "null"
                                lessons:
                                  type: number
                                expires_on:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - email
                                - phone
                                - level
                                - lessons
                                - expires_on
                              additionalProperties: false
                          required:
                            - status
                            - line
                            - student
                          additionalProperties: false
                        - type: object
                          properties:
                            status:
                              type: string
                              enum:
                                - invalid
                            line:
                              type: number
                            label:
                              type: string
                            issues:
                              type: array
                              items:
                                type: object
                                properties:
                                  field:
                                    type: string
                                  code:
                                    type: string
                                    enum:
                                      - required
                                      - invalid_value
                                      - unknown_field
                                      - too_short
                                      - too_long
                                      - too_small
                                      - too_big
                                      - invalid_number
                                      - invalid_integer
                                      - too_many_decimals
                                      - invalid_characters
                                      - invalid_email
                                      - invalid_phone
                                      - invalid_date
                                      - invalid_time
                                      - invalid_level
                                      - in_past
                                      - before_first_date
                                      - after_last_date
                                      - range_too_long
                                      - beyond_window
                                      - season_overlap
                                      - not_a_teacher
                                      - below_used
                                      - common_password
                                      - wrong_password
                                      - same_password
                                      - invalid_image
                                      - image_too_large
                                      - duplicate_row
                                      - extra_cells
                                  limit:
                                    type: number
                                  value:
                                    type: string
                                required:
                                  - field
                                  - code
                                  - value
                                additionalProperties: false
                          required:
                            - status
                            - line
                            - label
                            - issues
                          additionalProperties: false
                  ignored_columns:
                    type: array
                    items:
                      type: string
                required:
                  - rows
                  - ignored_columns
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /roster-imports:
    post:
      operationId: rosterImport.apply
      summary: Register the new rows as students and grant their lessons
      tags:
        - rosterImport
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
              required:
                - text
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  rows:
                    type: array
                    items:
                      oneOf:
                        - type: object
                          properties:
                            status:
                              type: string
                              enum:
                                - new
                                - registered
                            line:
                              type: number
                            student:
                              type: object
                              properties:
                                name:
                                  type: string
                                email:
                                  type: string
                                phone:
                                  type:
                                    - string
                                    - "null"
                                level:
                                  anyOf:
                                    - type: string
                                      enum:
                                        - beginner
                                        - intermediate
                                        - advanced
                                    - type: "null"
                                lessons:
                                  type: number
                                expires_on:
                                  type:
                                    - string
                                    - "null"
                              required:
                                - name
                                - email
                                - phone
                                - level
                                - lessons
                                - expires_on
                              additionalProperties: false
                          required:
                            - status
                            - line
                            - student
                          additionalProperties: false
                        - type: object
                          properties:
                            status:
                              type: string
                              enum:
                                - invalid
                            line:
                              type: number
                            label:
                              type: string
                            issues:
                              type: array
                              items:
                                type: object
                                properties:
                                  field:
                                    type: string
                                  code:
                                    type: string
                                    enum:
                                      - required
                                      - invalid_value
                                      - unknown_field
                                      - too_short
                                      - too_long
                                      - too_small
                                      - too_big
                                      - invalid_number
                                      - invalid_integer
                                      - too_many_decimals
                                      - invalid_characters
                                      - invalid_email
                                      - invalid_phone
                                      - invalid_date
                                      - invalid_time
                                      - invalid_level
                                      - in_past
                                      - before_first_date
                                      - after_last_date
                                      - range_too_long
                                      - beyond_window
                                      - season_overlap
                                      - not_a_teacher
                                      - below_used
                                      - common_password
                                      - wrong_password
                                      - same_password
                                      - invalid_image
                                      - image_too_large
                                      - duplicate_row
                                      - extra_cells
                                  limit:
                                    type: number
                                  value:
                                    type: string
                                required:
                                  - field
                                  - code
                                  - value
                                additionalProperties: false
                          required:
                            - status
                            - line
                            - label
                            - issues
                          additionalProperties: false
                  ignored_columns:
                    type: array
                    items:
                      type: string
                required:
                  - rows
                  - ignored_columns
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slot-templates:
    get:
      operationId: templates.list
      summary: List the weekly classes that have not ended
      tags:
        - templates
      description: "Roles: admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/SlotTemplate"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: templates.create
      summary: Add a weekly class to one or more weekdays
      tags:
        - templates
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start_time:
                  type: string
                duration_min:
                  type: integer
                  minimum: 30
                  maximum: 240
                teacher_id:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                capacity:
                  type: integer
                  minimum: 1
                  maximum: 30
                first_date:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                last_date:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
                weekdays:
                  minItems: 1
                  maxItems: 7
                  type: array
                  items:
                    type: integer
                    minimum: 0
                    maximum: 6
              required:
                - start_time
                - duration_min
                - capacity
                - weekdays
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/SlotTemplate"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slot-templates/copy:
    post:
      operationId: templates.copyWeekday
      summary: Copy one weekday's classes to other weekdays
      tags:
        - templates
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                source_weekday:
                  type: integer
                  minimum: 0
                  maximum: 6
                weekdays:
                  minItems: 1
                  maxItems: 7
                  type: array
                  items:
                    type: integer
                    minimum: 0
                    maximum: 6
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
              required:
                - source_weekday
                - weekdays
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/SlotTemplate"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slot-templates/{id}:
    patch:
      operationId: templates.update
      summary: Edit or pause a weekly class. With effective_from, returns the new
        season's template
      tags:
        - templates
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start_time:
                  type: string
                duration_min:
                  type: integer
                  minimum: 30
                  maximum: 240
                teacher_id:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                capacity:
                  type: integer
                  minimum: 1
                  maximum: 30
                first_date:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                last_date:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
                weekday:
                  type: integer
                  minimum: 0
                  maximum: 6
                active:
                  type: boolean
                effective_from:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                move_booked:
                  type: boolean
                cancel_booked:
                  type: boolean
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                  weekday:
                    type: number
                  start_time:
                    type: string
                  duration_min:
                    type: number
                  teacher_id:
                    type:
                      - string
                      - "null"
                  teacher_name:
                    type:
                      - string
                      - "null"
                  capacity:
                    type: number
                  active:
                    type: boolean
                  first_date:
                    type:
                      - string
                      - "null"
                  last_date:
                    type:
                      - string
                      - "null"
                  affected:
                    type: array
                    items:
                      $ref: "#/components/schemas/AffectedStudent"
                required:
                  - id
                  - weekday
                  - start_time
                  - duration_min
                  - teacher_id
                  - teacher_name
                  - capacity
                  - active
                  - first_date
                  - last_date
                  - affected
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: templates.delete
      summary: Delete a weekly class, now or from effective_from
      tags:
        - templates
      description: "Roles: admin."
      parameters:
        - schema:
            anyOf:
              - type: string
                format: date
                pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
              - type: "null"
          in: query
          name: effective_from
          required: false
        - schema:
            type: string
            maxLength: 100
          in: query
          name: confirm
          required: false
          description: details.confirm from the confirmation_required response.
        - schema:
            type: string
          in: query
          name: cancel_booked
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  affected:
                    type: array
                    items:
                      $ref: "#/components/schemas/AffectedStudent"
                required:
                  - affected
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slots:
    get:
      operationId: slots.list
      summary: List the slots and closed days of a date or a range
      tags:
        - slots
      description: "Roles: student, teacher, admin."
      parameters:
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: date
          required: true
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: to
          required: false
        - schema:
            type: string
          in: query
          name: unmarked
          required: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Slot"
                  next_cursor:
                    type:
                      - string
                      - "null"
                  closed_days:
                    type: array
                    items:
                      $ref: "#/components/schemas/ClosedDay"
                required:
                  - items
                  - next_cursor
                  - closed_days
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: slots.create
      summary: Add a one-off lesson
      tags:
        - slots
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                start_time:
                  type: string
                duration_min:
                  type: integer
                  minimum: 30
                  maximum: 240
                teacher_id:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                capacity:
                  type: integer
                  minimum: 1
                  maximum: 30
                date:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
              required:
                - start_time
                - duration_min
                - capacity
                - date
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SlotDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slots/{id}:
    get:
      operationId: slots.get
      summary: Get one slot; for staff, with its roster
      tags:
        - slots
      description: "Roles: student, teacher, admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SlotDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slots/{id}/capacity:
    put:
      operationId: slots.setCapacity
      summary: Override one slot's capacity
      tags:
        - slots
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                capacity:
                  type: integer
                  minimum: 1
                  maximum: 30
              required:
                - capacity
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SlotDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slots/{id}/teacher:
    put:
      operationId: slots.setTeacher
      summary: Override one slot's teacher
      tags:
        - slots
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                teacher_id:
                  anyOf:
                    - type: string
                      format: uuid
                      pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                    - type: "null"
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
              required:
                - teacher_id
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SlotDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slots/{id}/cancel:
    post:
      operationId: slots.cancel
      summary: Cancel one lesson and refund its bookings
      tags:
        - slots
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  minLength: 1
                  maxLength: 120
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
              required:
                - reason
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  affected:
                    type: array
                    items:
                      $ref: "#/components/schemas/AffectedStudent"
                required:
                  - affected
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slots/{id}/reset:
    post:
      operationId: slots.reset
      summary: Clear a slot's overrides and cancellation
      tags:
        - slots
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
                move_booked:
                  type: boolean
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  affected:
                    type: array
                    items:
                      $ref: "#/components/schemas/AffectedStudent"
                required:
                  - affected
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /slots/{id}/attendance:
    put:
      operationId: slots.markAttendance
      summary: Mark bookings of a started slot as attended or no-show
      tags:
        - slots
      description: "Roles: teacher, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                booking_ids:
                  minItems: 1
                  maxItems: 30
                  type: array
                  items:
                    type: string
                    format: uuid
                    pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                status:
                  type: string
                  enum:
                    - attended
                    - no_show
                    - booked
                  description: booked clears the mark.
              required:
                - booking_ids
                - status
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SlotDetail"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /closed-days:
    get:
      operationId: closedDays.list
      summary: List closed days from today on
      tags:
        - closedDays
      description: "Roles: admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/ClosedDay"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: closedDays.create
      summary: Close a date or a range and refund its bookings
      tags:
        - closedDays
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                date:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                until:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                reason:
                  type: string
                  minLength: 1
                  maxLength: 120
                confirm:
                  description: details.confirm from the confirmation_required response.
                  type: string
                  maxLength: 100
                cancel_started:
                  type: boolean
              required:
                - date
                - reason
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  affected:
                    type: array
                    items:
                      $ref: "#/components/schemas/AffectedStudent"
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/ClosedDay"
                required:
                  - affected
                  - items
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /closed-days/{id}:
    delete:
      operationId: closedDays.delete
      summary: Reopen a day. No booking is restored
      tags:
        - closedDays
      description: "Roles: admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /bookings:
    get:
      operationId: bookings.list
      summary: List a student's upcoming lessons or history, 50 a page
      tags:
        - bookings
      description: "Roles: student, teacher, admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: student_id
          required: false
        - schema:
            type: string
            enum:
              - upcoming
              - history
          in: query
          name: scope
          required: true
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                        slot_id:
                          type: string
                        student_id:
                          type: string
                        status:
                          type: string
                          enum:
                            - booked
                            - cancelled
                            - attended
                            - no_show
                        booked_by:
                          type: string
                        package_id:
                          type: string
                        package_expires_on:
                          type:
                            - string
                            - "null"
                        created_at:
                          type: string
                        cancelled_at:
                          type:
                            - string
                            - "null"
                        cancelled_by:
                          type:
                            - string
                            - "null"
                        refunded:
                          description: null until the booking is cancelled.
                          type:
                            - boolean
                            - "null"
                        date:
                          type: string
                        start_time:
                          type: string
                        duration_min:
                          type: number
                        teacher_name:
                          type:
                            - string
                            - "null"
                      required:
                        - id
                        - slot_id
                        - student_id
                        - status
                        - booked_by
                        - package_id
                        - package_expires_on
                        - created_at
                        - cancelled_at
                        - cancelled_by
                        - refunded
                        - date
                        - start_time
                        - duration_min
                        - teacher_name
                      additionalProperties: false
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: bookings.create
      summary: Book a slot with one credit. Admins add student_id
      tags:
        - bookings
      description: "Roles: student, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                slot_id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                student_id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
              required:
                - slot_id
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Booking"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /bookings/{id}:
    delete:
      operationId: bookings.cancel
      summary: Cancel a booking. After the deadline, only admins can, and they add
        refund
      tags:
        - bookings
      description: "Roles: student, admin."
      parameters:
        - schema:
            type: string
          in: query
          name: refund
          required: false
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Booking"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /packages:
    get:
      operationId: packages.list
      summary: List a student's packages, oldest first
      tags:
        - packages
      description: "Roles: student, admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: student_id
          required: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Package"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: packages.grant
      summary: Grant a lesson package
      tags:
        - packages
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                student_id:
                  type: string
                  format: uuid
                  pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
                lessons_total:
                  type: integer
                  minimum: 1
                  maximum: 100
                expires_on:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                note:
                  anyOf:
                    - type: string
                      minLength: 1
                      maxLength: 200
                    - type: "null"
              required:
                - student_id
                - lessons_total
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Package"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /packages/{id}:
    patch:
      operationId: packages.correct
      summary: Change a package's total or expiry, or void its remaining lessons
      tags:
        - packages
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                lessons_total:
                  type: integer
                  minimum: 0
                  maximum: 100
                expires_on:
                  anyOf:
                    - type: string
                      format: date
                      pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                    - type: "null"
                void_remaining:
                  description: Sets lessons_total to lessons_used.
                  type: boolean
                note:
                  type: string
                  minLength: 1
                  maxLength: 200
              required:
                - note
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Package"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /credit-movements:
    get:
      operationId: packages.listMovements
      summary: List a student's credit statement, newest first, 50 a page
      tags:
        - packages
      description: "Roles: student, admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: query
          name: student_id
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: number
                        kind:
                          type: string
                          enum:
                            - grant
                            - booking
                            - refund
                            - correction
                            - expiry
                        delta:
                          type: number
                        package_id:
                          type: string
                        actor_name:
                          type:
                            - string
                            - "null"
                        note:
                          type:
                            - string
                            - "null"
                        lesson_date:
                          type:
                            - string
                            - "null"
                        lesson_start_time:
                          type:
                            - string
                            - "null"
                        created_at:
                          type: string
                      required:
                        - id
                        - kind
                        - delta
                        - package_id
                        - actor_name
                        - note
                        - lesson_date
                        - lesson_start_time
                        - created_at
                      additionalProperties: false
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /reports:
    get:
      operationId: reports.list
      summary: List reports, newest first, 20 a page
      tags:
        - reports
      description: "Roles: student, teacher, admin."
      parameters:
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: cursor
          required: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Report"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: reports.create
      summary: Post a report
      tags:
        - reports
      description: "Roles: student, teacher, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                spot:
                  type: string
                  minLength: 1
                  maxLength: 80
                wave_m:
                  anyOf:
                    - type: number
                      minimum: 0
                      maximum: 10
                    - type: "null"
                wind:
                  anyOf:
                    - type: string
                      enum:
                        - offshore
                        - onshore
                        - cross
                        - calm
                    - type: "null"
                rating:
                  type: integer
                  minimum: 1
                  maximum: 5
                text:
                  type: string
                  maxLength: 1000
                photo:
                  anyOf:
                    - type: string
                      minLength: 1
                      format: byte
                      pattern: ^$|^(?:[0-9a-zA-Z+/]{4})*(?:(?:[0-9a-zA-Z+/]{2}==)|(?:[0-9a-zA-Z+/]{3}=))?$
                      description: A JPEG, PNG or WebP image in base64. null removes the current
                        photo.
                    - type: "null"
              required:
                - spot
                - rating
                - text
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /reports/{id}:
    patch:
      operationId: reports.update
      summary: Edit a report. Only its author can
      tags:
        - reports
      description: "Roles: student, teacher, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                spot:
                  type: string
                  minLength: 1
                  maxLength: 80
                wave_m:
                  anyOf:
                    - type: number
                      minimum: 0
                      maximum: 10
                    - type: "null"
                wind:
                  anyOf:
                    - type: string
                      enum:
                        - offshore
                        - onshore
                        - cross
                        - calm
                    - type: "null"
                rating:
                  type: integer
                  minimum: 1
                  maximum: 5
                text:
                  type: string
                  maxLength: 1000
                photo:
                  anyOf:
                    - type: string
                      minLength: 1
                      format: byte
                      pattern: ^$|^(?:[0-9a-zA-Z+/]{4})*(?:(?:[0-9a-zA-Z+/]{2}==)|(?:[0-9a-zA-Z+/]{3}=))?$
                      description: A JPEG, PNG or WebP image in base64. null removes the current
                        photo.
                    - type: "null"
              additionalProperties: false
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Report"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: reports.delete
      summary: Delete a report. Its author and admins can
      tags:
        - reports
      description: "Roles: student, teacher, admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /tides:
    get:
      operationId: tides.list
      summary: List the tides of a date or a range, in time order
      tags:
        - tides
      description: "Roles: student, teacher, admin."
      parameters:
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: date
          required: true
        - schema:
            type: string
            format: date
            pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
          in: query
          name: to
          required: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/TideEntry"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    post:
      operationId: tides.create
      summary: Add a tide entry
      tags:
        - tides
      description: "Roles: admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                date:
                  type: string
                  format: date
                  pattern: ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$
                time:
                  type: string
                height_m:
                  type: number
                  minimum: -2
                  maximum: 5
                kind:
                  type: string
                  enum:
                    - high
                    - low
              required:
                - date
                - time
                - height_m
                - kind
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TideEntry"
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /tides/{id}:
    delete:
      operationId: tides.delete
      summary: Delete a tide entry
      tags:
        - tides
      description: "Roles: admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /notices:
    get:
      operationId: notices.list
      summary: List the caller's 50 most recent notices
      tags:
        - notices
      description: "Roles: student, teacher, admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Notice"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /notices/new:
    get:
      operationId: notices.collect
      summary: List unread notices since this sign-in. Empty without a push token
      tags:
        - notices
      description: "Roles: student, teacher, admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Notice"
                  next_cursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - next_cursor
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /notices/read:
    post:
      operationId: notices.markRead
      summary: Mark the caller's notices as read, through last_id
      tags:
        - notices
      description: "Roles: student, teacher, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                last_id:
                  type: integer
                  minimum: 1
                  maximum: 9007199254740991
              required:
                - last_id
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /push-token:
    put:
      operationId: notices.registerPushToken
      summary: Bind an install's push token to this sign-in
      tags:
        - notices
      description: "Roles: student, teacher, admin."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                token:
                  type: string
                  minLength: 1
                  maxLength: 200
                platform:
                  type: string
                  enum:
                    - ios
                    - android
              required:
                - token
                - platform
              additionalProperties: false
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
    delete:
      operationId: notices.unregisterPushToken
      summary: Remove this sign-in's push token
      tags:
        - notices
      description: "Roles: student, teacher, admin."
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                properties:
                  ok:
                    type: boolean
                    enum:
                      - true
                required:
                  - ok
                additionalProperties: false
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
  /photos/{id}:
    get:
      operationId: photos.get
      summary: Get a photo as image/jpeg
      tags:
        - photos
      description: "Roles: student, teacher, admin."
      parameters:
        - schema:
            type: string
            format: uuid
            pattern: ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$
          in: path
          name: id
          required: true
      security:
        - bearer: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: string
                format: binary
                contentMediaType: image/jpeg
        default:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Error"
