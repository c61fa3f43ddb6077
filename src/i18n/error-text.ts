import type { FieldIssue } from "@remada/core/input/issues";
import type { BookingBlocker } from "@remada/core/rules/booking-rules";
import type { TFunction } from "i18next";

import { getFieldIssues, RequestError } from "@/services/request-error";

export function describeIssue(t: TFunction, { code, limit }: Omit<FieldIssue, "field">): string {
  return t(`issues.${code}`, { limit });
}

/** "Slot just filled" is for a lost race. A slot that was already full says so. */
export function describeBlocker(t: TFunction, blocker: BookingBlocker): string {
  return t(blocker === "slot_full" ? "booking.full" : `errors.${blocker}`);
}

export function describeError(t: TFunction, error: Error): string {
  if (!(error instanceof RequestError)) return t("errors.internal_error");
  const [issue] = getFieldIssues(error);
  if (issue) return describeIssue(t, issue);

  const { code, details } = error;
  switch (code) {
    case "capacity_below_booked":
      return t("errors.capacity_below_booked", { count: Number(details.booked_count) });
    case "rate_limited":
      return t("errors.rate_limited", {
        count: Math.ceil(Number(details.retry_after_seconds) / 60),
      });
    case "email_taken":
      return t(details.active ? "errors.email_taken" : "errors.emailTakenByInactive", {
        name: details.name,
      });
    default:
      return t(`errors.${code}`, { replace: details });
  }
}
