import type { Lesson, LessonScope } from "@remada/core/api/bookings";

import { type PagedQuery, usePagedQuery } from "./use-screen-query";

export function useLessons(studentId: string, scope: LessonScope): PagedQuery<Lesson> {
  return usePagedQuery(["lessons", studentId, scope], (api, cursor) =>
    api.bookings.list({ query: { student_id: studentId, scope, cursor } }),
  );
}
