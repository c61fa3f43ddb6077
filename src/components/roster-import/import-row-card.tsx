import type { ImportedStudent, ImportRow } from "@remada/core/api/roster-import";
import { formatPhone } from "@remada/core/input/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { StatusPill } from "@/components/ui/status-pill";
import { Typography } from "@/components/ui/typography";
import { useFormatter } from "@/hooks/use-formatter";
import { describeIssue } from "@/i18n/error-text";
import { joinDetails } from "@/i18n/formatters";
import type { Tone } from "@/theme/palette";

export const IMPORT_TONES: Record<ImportRow["status"], Tone> = {
  new: "good",
  registered: "muted",
  invalid: "bad",
};

function StudentDetails({ student }: { student: ImportedStudent }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { email, phone, level, lessons, expires_on } = student;
  return (
    <Typography variant="detail">
      {joinDetails(
        email,
        phone && formatPhone(phone),
        level && t(`levels.${level}`),
        t("counts.lessons", { count: lessons }),
        expires_on && t("credits.validThrough", { date: formatFullDate(expires_on) }),
      )}
    </Typography>
  );
}

export function ImportRowCard({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation();
  const isInvalid = row.status === "invalid";
  const issues = isInvalid ? row.issues : [];
  const issueLines = issues.map((issue) => (
    <Typography key={issue.field} variant="detail" color="bad">
      {joinDetails(t(`fields.${issue.field as keyof ImportedStudent | "row"}`), issue.value)}:{" "}
      {describeIssue(t, issue)}
    </Typography>
  ));
  return (
    <Card
      title={isInvalid ? row.label : row.student.name}
      subtitle={t("rosterImport.line", { line: row.line })}
      trailing={
        <StatusPill
          tone={IMPORT_TONES[row.status]}
          label={t(`rosterImport.status.${row.status}`)}
        />
      }
      footer={isInvalid ? issueLines : <StudentDetails student={row.student} />}
    />
  );
}
