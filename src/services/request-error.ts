import type { ErrorCode, ErrorDetails } from "@remada/core/errors";
import { type FieldIssue, fieldIssueSchema } from "@remada/core/input/issues";

export type RequestErrorCode =
  ErrorCode | "unreachable" | "timeout" | "invalid_response" | "session_changed";

const TRANSIENT_CODES: RequestErrorCode[] = [
  "unreachable",
  "timeout",
  "invalid_response",
  "internal_error",
  "database_unavailable",
];

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(`Request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** After a transient error a write may or may not have happened, and a retry may succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}

export function getFieldIssues(error: unknown): FieldIssue[] {
  if (!hasErrorCode(error, "invalid_input")) return [];
  return fieldIssueSchema.array().safeParse(error.details.issues).data ?? [];
}
