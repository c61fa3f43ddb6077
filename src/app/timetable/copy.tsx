import { weekdayCopySchema } from "@remada/core/api/slot-templates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { useWeekdayOptions } from "@/components/timetable/weekday-options";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { useFormatter } from "@/hooks/use-formatter";
import { useRouteWeekday } from "@/hooks/use-route-params";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function CopyDayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const sourceWeekday = useRouteWeekday();
  const options = useWeekdayOptions().filter(({ value }) => value !== sourceWeekday);
  const form = useSchemaForm(weekdayCopySchema, { source_weekday: sourceWeekday, weekdays: [] });
  const write = useWrite((api) => api.templates.copyWeekday, "timetable");
  return (
    <FormPage
      title={t("timetable.copyDay")}
      subtitle={formatWeekday(sourceWeekday)}
      submitLabel={t("common.copy")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={() => finishChange(t("timetable.updated"))}
    >
      <Panel>
        <ChoiceField isCompact name="weekdays" label={t("timetable.copyTo")} options={options} />
      </Panel>
    </FormPage>
  );
}
