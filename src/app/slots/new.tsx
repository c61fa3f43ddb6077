import { newSlotSchema } from "@remada/core/api/slots";
import { getBookingWindow } from "@remada/core/rio-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/form/date-field";
import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { ClassFields, NEW_CLASS_DEFAULTS } from "@/components/timetable/class-fields";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { useNow } from "@/hooks/use-now";
import { useRouteDate } from "@/hooks/use-route-params";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function OneOffLessonScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(newSlotSchema, { ...NEW_CLASS_DEFAULTS, date: useRouteDate() });
  const write = useWrite((api) => api.slots.create, "slots");
  return (
    <FormPage
      title={t("slot.oneOff")}
      subtitle={t("slot.oneOffHint")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={() => finishChange(t("common.saved"))}
    >
      <Panel>
        <DateField
          name="date"
          label={t("fields.date")}
          maximumDate={getBookingWindow(useNow()).to}
        />
        <ClassFields />
      </Panel>
    </FormPage>
  );
}
