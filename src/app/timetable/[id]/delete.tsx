import { templateDeletionSchema } from "@remada/core/api/slot-templates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/form/date-field";
import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { selectQueryItem } from "@/hooks/queries/use-screen-query";
import { useTemplates } from "@/hooks/queries/use-timetable";
import { useFormatter } from "@/hooks/use-formatter";
import { useRouteId } from "@/hooks/use-route-params";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { joinDetails } from "@/i18n/formatters";

export default function DeleteClassScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const id = useRouteId();
  const template = selectQueryItem(useTemplates(), id).data;
  const form = useSchemaForm(templateDeletionSchema, { effective_from: null });
  const write = useWrite((api) => api.templates.delete, "timetable");
  return (
    <FormPage
      title={t("timetable.delete")}
      subtitle={template && joinDetails(formatWeekday(template.weekday), template.start_time)}
      submitLabel={t("timetable.delete")}
      form={form}
      write={write}
      toInput={(query) => ({ params: { id }, query })}
      onSaved={(result) => finishChange(t("timetable.updated"), result)}
    >
      <Panel>
        <DateField
          name="effective_from"
          label={t("timetable.deleteFrom")}
          hint={t("timetable.deleteHint")}
          emptyLabel={t("timetable.immediately")}
        />
      </Panel>
    </FormPage>
  );
}
