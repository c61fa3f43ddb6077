import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "@/components/layout/list-page";
import { ReportCard } from "@/components/reports/report-card";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { Button, IconButton } from "@/components/ui/button";
import { MessagePanel } from "@/components/ui/message-panel";
import { useReports } from "@/hooks/queries/use-reports";

export default function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const openForm = (): void => router.navigate("/reports/new");
  return (
    <ListPage
      title={t("tabs.reports")}
      subtitle={t("reports.subtitle")}
      actions={
        <IconButton isWrite isAccent icon="add" label={t("reports.new")} onPress={openForm} />
      }
      query={useReports()}
      renderItem={(report) => <ReportCard report={report} />}
      emptyState={
        <MessagePanel icon="chatbubbles-outline" title={t("reports.empty")}>
          <Button isWrite label={t("reports.write")} onPress={openForm} />
        </MessagePanel>
      }
    >
      <RioTimeNote />
    </ListPage>
  );
}
