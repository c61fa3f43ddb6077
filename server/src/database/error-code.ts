import { DrizzleQueryError } from "drizzle-orm";

// Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown).
const UNAVAILABLE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|08|53|57)/;
// pg reports these conditions with no code.
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

function unwrapDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE or Node.js code of `error`. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = unwrapDriverError(error);
  return cause instanceof Error && "code" in cause ? String(cause.code) : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapDriverError(error);
  if (!(cause instanceof Error)) return false;
  return (
    UNAVAILABLE_CODE.test(getErrorCode(cause) ?? "") || UNAVAILABLE_MESSAGE.test(cause.message)
  );
}

/** Describes `error` for a terminal, without the query parameters that Drizzle's message holds. */
export function describeStartupError(error: unknown): string {
  const cause = unwrapDriverError(error);
  return (cause instanceof Error && cause.message) || (getErrorCode(cause) ?? String(cause));
}
