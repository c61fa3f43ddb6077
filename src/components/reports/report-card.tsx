import type { Report } from "@remada/core/api/reports";
import { canDeleteReport, canEditReport } from "@remada/core/rules/report-rules";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "@/components/feedback/delete-button";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconLine } from "@/components/ui/icon-line";
import { Column, Row } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useFormatter } from "@/hooks/use-formatter";
import { joinDetails } from "@/i18n/formatters";

import { RatingStars } from "./rating";
import { ReportPhoto } from "./report-photo";

function ReportBody({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatMetres } = useFormatter();
  const { wave_m, wind, text, photo_url } = report;
  return (
    <Column gap="sm">
      <Typography variant="heading">{report.spot}</Typography>
      <Row wraps>
        <RatingStars rating={report.rating} />
        {wave_m !== null && (
          <IconLine icon="water-outline" variant="badge" text={formatMetres(wave_m, 1)} />
        )}
        {wind && <IconLine icon="flag-outline" variant="badge" text={t(`reports.winds.${wind}`)} />}
      </Row>
      {text ? <Typography variant="detail">{text}</Typography> : null}
      {photo_url ? <ReportPhoto url={photo_url} /> : null}
    </Column>
  );
}

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const user = useCurrentUser();
  return (
    <Card
      leading={<Avatar name={report.author_name} photoUrl={report.author_photo_url} />}
      title={report.author_name}
      subtitle={joinDetails(
        t(`roles.${report.author_role}`),
        formatInstant(report.created_at),
        report.edited_at && t("reports.edited"),
      )}
      trailing={
        canDeleteReport(user, report) && (
          <Row gap="xs">
            {canEditReport(user, report) && (
              <IconButton
                isWrite
                icon="create-outline"
                label={t("reports.edit")}
                onPress={() => router.navigate(`/reports/${report.id}`)}
              />
            )}
            <DeleteButton
              label={t("reports.delete")}
              message={t("reports.deleteHint")}
              recordId={report.id}
              selectCall={(api) => api.reports.delete}
              change="reports"
            />
          </Row>
        )
      }
      footer={<ReportBody report={report} />}
    />
  );
}
