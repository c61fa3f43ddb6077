import { type SlotTemplate, templateChangesSchema } from "@remada/core/api/slot-templates";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/form/date-field";
import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { Toggle } from "@/components/ui/toggle";
import { useWrite } from "@/hooks/mutations/use-write";
import { useFormatter } from "@/hooks/use-formatter";
import { pickChangedFields, useFormField, useSchemaForm } from "@/hooks/use-schema-form";
import { joinDetails } from "@/i18n/formatters";

import { ClassFields, SeasonPanel } from "./class-fields";

function PauseToggle(): ReactNode {
  const { t } = useTranslation();
  const { value: isActive, setValue } = useFormField<boolean>("active");
  return (
    <Toggle
      label={t("timetable.pause")}
      hint={t("timetable.pauseHint")}
      isOn={!isActive}
      onChange={(isPaused) => setValue(!isPaused)}
    />
  );
}

export function EditTemplateForm({ template }: { template: SlotTemplate }): ReactNode {
  const { t } = useTranslation();
  const { id, start_time, teacher_id, active, first_date, last_date } = template;
  const weekday = useFormatter().formatWeekday(template.weekday);
  const write = useWrite((api) => api.templates.update, "timetable");
  const form = useSchemaForm(templateChangesSchema, {
    start_time,
    duration_min: String(template.duration_min),
    capacity: String(template.capacity),
    teacher_id,
    active,
    first_date,
    last_date,
    effective_from: null,
  });
  const newTime = write.input?.body.start_time;

  return (
    <FormPage
      title={t("timetable.edit")}
      subtitle={joinDetails(weekday, start_time)}
      confirmationTitle={
        newTime
          ? t("timetable.moveTitle", { weekday, oldTime: start_time, newTime })
          : t("timetable.changeTitle")
      }
      form={form}
      write={write}
      toInput={(values) => ({ params: { id }, body: pickChangedFields(form, values) })}
      onSaved={(result) => finishChange(t("timetable.updated"), result)}
      secondaryActions={
        <Button
          isWrite
          variant="danger"
          label={t("timetable.delete")}
          onPress={() => router.replace(`/timetable/${id}/delete`)}
        />
      }
    >
      <Panel>
        <ClassFields />
      </Panel>
      <PauseToggle />
      <SeasonPanel />
      <Panel>
        <DateField
          name="effective_from"
          label={t("timetable.applyFrom")}
          hint={t("timetable.applyFromHint")}
          emptyLabel={t("timetable.immediately")}
        />
      </Panel>
    </FormPage>
  );
}
