import { newTemplatesSchema } from "@remada/core/api/slot-templates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { ClassFields, NEW_CLASS_DEFAULTS, SeasonPanel } from "@/components/timetable/class-fields";
import { useWeekdayOptions } from "@/components/timetable/weekday-options";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { useRouteWeekday } from "@/hooks/use-route-params";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function AddClassScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(newTemplatesSchema, {
    ...NEW_CLASS_DEFAULTS,
    weekdays: [useRouteWeekday()],
    first_date: null,
    last_date: null,
  });
  const write = useWrite((api) => api.templates.create, "timetable");
  return (
    <FormPage
      title={t("timetable.add")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={() => finishChange(t("timetable.updated"))}
    >
      <Panel>
        <ChoiceField
          isCompact
          name="weekdays"
          label={t("timetable.weekdays")}
          options={useWeekdayOptions()}
        />
        <ClassFields />
      </Panel>
      <SeasonPanel />
    </FormPage>
  );
}
