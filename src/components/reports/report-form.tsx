import {
  MAX_REPORT_LENGTH,
  type Report,
  type ReportFields,
  reportFieldsSchema,
  WINDS,
} from "@remada/core/api/reports";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { FormPage } from "@/components/form/form-page";
import { TextField } from "@/components/form/text-field";
import { finishChange } from "@/components/navigation/finish-change";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { useFormatter } from "@/hooks/use-formatter";
import { useSchemaForm } from "@/hooks/use-schema-form";

import { RatingField } from "./rating";
import { ReportPhotoField } from "./report-photo";

function ReportTextField(): ReactNode {
  const { t } = useTranslation();
  const text: string = useWatch({ name: "text" });
  return (
    <TextField
      multiline
      name="text"
      label={t("reports.text")}
      hint={`${text.length}/${MAX_REPORT_LENGTH}`}
    />
  );
}

/** Edits `report`, or posts a new report if there is none. */
export function ReportForm({ report }: { report?: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const form = useSchemaForm(reportFieldsSchema, {
    spot: report?.spot ?? "",
    wave_m: typeof report?.wave_m === "number" ? formatDecimal(report.wave_m, 0) : "",
    wind: report?.wind ?? null,
    rating: report?.rating ?? null,
    text: report?.text ?? "",
  });
  const write = useWrite<{ body: ReportFields }, Report>(
    (api) => (input, options) =>
      report
        ? api.reports.update({ ...input, params: { id: report.id } }, options)
        : api.reports.create(input, options),
    "reports",
  );

  return (
    <FormPage
      title={t(report ? "reports.edit" : "reports.new")}
      submitLabel={t(report ? "common.save" : "reports.post")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={() => finishChange(t(report ? "common.saved" : "reports.posted"))}
    >
      <Panel>
        <TextField name="spot" label={t("reports.spot")} autoCapitalize="words" />
        <TextField name="wave_m" label={t("reports.waveHeight")} inputMode="decimal" />
        <ChoiceField
          isOptional
          name="wind"
          label={t("reports.wind")}
          options={WINDS.map((value) => ({ value, label: t(`reports.winds.${value}`) }))}
        />
        <RatingField />
        <ReportTextField />
        <ReportPhotoField savedUrl={report?.photo_url} />
      </Panel>
    </FormPage>
  );
}
