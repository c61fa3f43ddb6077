import { z } from "zod";

import type { FieldIssue, IssueCode } from "./input/issues";

/** Every error code of the API, with its HTTP status and developer-facing message. */
const ERROR_DEFINITIONS = {
  malformed_request: [400, "The request could not be parsed"],
  unauthenticated: [401, "The bearer token is missing, expired or revoked"],
  invalid_credentials: [401, "Login or password incorrect"],
  account_deactivated: [403, "The account is deactivated"],
  temporary_password_expired: [403, "The temporary password expired unused"],
  forbidden: [403, "The caller is not permitted to do this"],
  not_found: [404, "The resource does not exist"],
  confirmation_required: [409, "Repeat the request with details.confirm to apply it"],
  email_taken: [409, "email belongs to an existing account"],
  last_admin: [409, "The last active admin cannot be deactivated or demoted"],
  student_unavailable: [409, "student_id is not an active student"],
  slot_full: [409, "Slot just filled"],
  slot_closed: [409, "The slot is cancelled or its day is closed"],
  slot_started: [409, "The slot has started"],
  slot_not_started: [409, "The slot has not started"],
  slot_not_in_timetable: [409, "The slot has no template with a future start on its date"],
  booking_too_late: [409, "The slot starts in 1 hour or less"],
  already_booked: [409, "The student already has a booking in the slot"],
  no_credits: [409, "No lesson credits"],
  cancellation_too_late: [409, "The slot starts in less than 2 hours"],
  booking_not_active: [409, "The booking's status does not allow this change"],
  day_already_closed: [409, "Every date in the range is already closed"],
  too_many_templates: [422, "The timetable would exceed details.limit templates"],
  duplicate_tide: [409, "A tide entry with this date and time exists"],
  payload_too_large: [413, "The request body exceeds the route's size limit"],
  unsupported_media_type: [415, "Content-Type must be application/json"],
  invalid_input: [422, "The request has invalid fields"],
  refund_choice_required: [422, "refund is required after the cancellation deadline"],
  capacity_below_booked: [422, "capacity is below booked_count"],
  import_header_missing: [422, "text has no header row with name and email columns"],
  import_duplicate_column: [422, "text has two columns for one field"],
  import_unclosed_quote: [422, "text has an unterminated quoted cell"],
  import_too_many_rows: [422, "text exceeds the row limit"],
  rate_limited: [429, "Rate limit exceeded; retry after details.retry_after_seconds"],
  internal_error: [500, "Internal server error"],
  database_unavailable: [503, "The database is unavailable"],
} as const;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;
export type ErrorDetails = Record<string, unknown>;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.record(z.string(), z.unknown()),
    }),
  })
  .meta({ id: "Error" });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_DEFINITIONS, code);
}

export class DomainError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
    message: string = ERROR_DEFINITIONS[code][1],
  ) {
    super(message);
    this.status = ERROR_DEFINITIONS[code][0];
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

export function createInputError(issues: FieldIssue[]): DomainError {
  const summary = issues.map(({ field, code }) => `${field}: ${code}`).join(", ");
  return new DomainError("invalid_input", { issues }, `Invalid fields (${summary})`);
}

export function createFieldError(field: string, code: IssueCode, limit?: number): DomainError {
  return createInputError([{ field, code, limit }]);
}
