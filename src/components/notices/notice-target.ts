import type { Notice } from "@remada/core/api/notices";
import { router } from "expo-router";

import { refreshAfterChange } from "@/lib/query/server-cache";

export function refreshNoticeSubject({ content }: Notice): void {
  void refreshAfterChange(content.kind === "report_posted" ? "reports" : "bookings");
}

export function openNotice(notice: Notice): void {
  const { content, profile_id } = notice;
  refreshNoticeSubject(notice);
  if (content.kind === "report_posted") {
    if (router.canDismiss()) router.dismissAll();
    router.navigate("/reports");
  } else if (content.kind === "package_granted") {
    router.navigate(`/users/${profile_id}/credits`);
  } else {
    router.navigate(`/slots/${content.slot_id}`);
  }
}
