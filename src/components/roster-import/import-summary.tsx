import type { ImportReport, ImportRow } from "@remada/core/api/roster-import";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui/callout";
import { Row } from "@/components/ui/stack";
import { StatusPill } from "@/components/ui/status-pill";

import { IMPORT_TONES } from "./import-row-card";

const STATUSES = ["new", "registered", "invalid"] as const;

export function countRows(report: ImportReport, status: ImportRow["status"]): number {
  return report.rows.filter((row) => row.status === status).length;
}

export function ImportSummary({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="sm" wraps>
        {STATUSES.map((status) => (
          <StatusPill
            key={status}
            tone={IMPORT_TONES[status]}
            label={`${t(`rosterImport.status.${status}`)}: ${countRows(report, status)}`}
          />
        ))}
      </Row>
      {countRows(report, "invalid") > 0 && (
        <Callout tone="caution" message={t("rosterImport.invalidHint")} />
      )}
      {report.ignored_columns.length > 0 && (
        <Callout
          tone="caution"
          message={t("rosterImport.ignoredColumns", { columns: report.ignored_columns.join(", ") })}
        />
      )}
    </>
  );
}
