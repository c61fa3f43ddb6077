import { capacityChangeSchema, type Slot, substitutionSchema } from "@remada/core/api/slots";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { WriteSheet } from "@/components/feedback/write-sheet";
import { FormSheet } from "@/components/form/form-sheet";
import { IntegerField } from "@/components/form/text-field";
import { TeacherField } from "@/components/timetable/class-fields";
import { useWrite } from "@/hooks/mutations/use-write";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { setAffectedStudents } from "@/store/follow-up-store";

type OverrideSheetProps = { slot: Slot; onClose: () => void };

export function CapacitySheet({ slot, onClose }: OverrideSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(capacityChangeSchema, { capacity: String(slot.capacity) });
  const write = useWrite((api) => api.slots.setCapacity, "slots", onClose);
  return (
    <FormSheet
      title={t("slot.editCapacity")}
      form={form}
      write={write}
      recordId={slot.id}
      onClose={onClose}
    >
      <IntegerField name="capacity" label={t("fields.capacity")} hint={t("slot.onlyThisLesson")} />
    </FormSheet>
  );
}

export function SubstituteSheet({ slot, onClose }: OverrideSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(substitutionSchema, { teacher_id: slot.teacher_id });
  const write = useWrite((api) => api.slots.setTeacher, "slots", onClose);
  return (
    <FormSheet
      title={t("slot.substitute")}
      message={t("slot.onlyThisLesson")}
      form={form}
      write={write}
      recordId={slot.id}
      onClose={onClose}
    >
      <TeacherField />
    </FormSheet>
  );
}

export function ResetSlotSheet({ slot, onClose }: OverrideSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite(
    (api) => api.slots.reset,
    "slots",
    ({ affected }) => {
      onClose();
      setAffectedStudents(affected);
      if (affected.length > 0) router.navigate("/affected");
    },
  );
  return (
    <WriteSheet
      title={t("slot.reset")}
      message={t("slot.resetHint")}
      submitLabel={t("slot.confirmReset")}
      write={write}
      onSubmit={() => write.submit({ params: { id: slot.id }, body: {} })}
      onClose={onClose}
    />
  );
}
