import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { DateField } from "@/components/form/date-field";
import { FieldPair } from "@/components/form/field-pair";
import { IntegerField, TimeField } from "@/components/form/text-field";
import { QueryView } from "@/components/layout/query-view";
import { Panel } from "@/components/ui/panel";
import { useTeachers } from "@/hooks/queries/use-users";

export const NEW_CLASS_DEFAULTS = {
  start_time: "",
  duration_min: "90",
  capacity: "6",
  teacher_id: null,
};

export function TeacherField(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useTeachers()}>
      {(teachers) => (
        <ChoiceField
          name="teacher_id"
          label={t("roles.teacher")}
          options={[
            ...teachers.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t("slot.noTeacher") },
          ]}
        />
      )}
    </QueryView>
  );
}

/** The fields that a weekly class and a one-off lesson share. */
export function ClassFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TimeField name="start_time" label={t("fields.start_time")} />
      <FieldPair>
        <IntegerField name="duration_min" label={t("fields.duration_min")} />
        <IntegerField name="capacity" label={t("fields.capacity")} />
      </FieldPair>
      <TeacherField />
    </>
  );
}

export function SeasonPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <DateField
        name="first_date"
        label={t("timetable.firstDate")}
        emptyLabel={t("timetable.noLimit")}
      />
      <DateField
        name="last_date"
        label={t("timetable.lastDate")}
        emptyLabel={t("timetable.noLimit")}
      />
    </Panel>
  );
}
