import { useEffect } from "react";

import { openNotice, refreshNoticeSubject } from "@/components/notices/notice-target";
import { useAdapters } from "@/hooks/use-adapters";
import { useCurrentUser } from "@/hooks/use-current-user";
import { refreshAfterChange } from "@/lib/query/server-cache";

/** Refreshes the data that a notice concerns, and opens its screen when it is tapped. */
export function NoticeReceiver(): null {
  const { pushService } = useAdapters();
  const userId = useCurrentUser().id;

  useEffect(
    () =>
      pushService.onReceive(({ notice, wasTapped }) => {
        if (notice.profile_id !== userId) return;
        void refreshAfterChange("notices");
        if (wasTapped) openNotice(notice);
        else refreshNoticeSubject(notice);
      }),
    [pushService, userId],
  );

  return null;
}
