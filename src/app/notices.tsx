import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "@/components/layout/list-page";
import { NoticeCard } from "@/components/notices/notice-card";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { MessagePanel } from "@/components/ui/message-panel";
import { useMarkNoticesRead } from "@/hooks/mutations/use-mark-notices-read";
import { useNotices } from "@/hooks/queries/use-notices";

export default function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotices();
  useMarkNoticesRead(query.data);
  return (
    <ListPage
      title={t("notices.title")}
      query={query}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      emptyState={
        <MessagePanel
          icon="notifications-outline"
          title={t("notices.empty")}
          hint={t("notices.emptyHint")}
        />
      }
    >
      <RioTimeNote />
    </ListPage>
  );
}
