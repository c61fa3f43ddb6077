import type { Notice } from "@remada/core/api/notices";
import { useEffect } from "react";

import { serverCache } from "@/lib/query/server-cache";

import { useAdapters } from "../use-adapters";

/** Marks `notices` as read. They keep their unread mark until the list is next fetched. */
export function useMarkNoticesRead(notices: Notice[] | undefined): void {
  const { api } = useAdapters();
  const newestUnreadId = notices?.find((notice) => !notice.read)?.id;

  useEffect(() => {
    if (newestUnreadId === undefined) return;
    api.notices
      .markRead({ body: { last_id: newestUnreadId } })
      .then(() => serverCache.invalidateQueries({ queryKey: ["notices"], refetchType: "none" }))
      // On failure the notices stay unread, and the next visit marks them.
      .catch(() => {});
  }, [api, newestUnreadId]);
}
