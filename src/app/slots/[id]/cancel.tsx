import { slotCancellationSchema } from "@remada/core/api/slots";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormPage } from "@/components/form/form-page";
import { TextField } from "@/components/form/text-field";
import { finishChange } from "@/components/navigation/finish-change";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { useSlot } from "@/hooks/queries/use-schedule";
import { useFormatter } from "@/hooks/use-formatter";
import { useRouteId } from "@/hooks/use-route-params";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function CancelLessonScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLessonStart } = useFormatter();
  const id = useRouteId();
  const slot = useSlot(id).data;
  const form = useSchemaForm(slotCancellationSchema, { reason: "" });
  const write = useWrite((api) => api.slots.cancel, "bookings");
  return (
    <FormPage
      title={t("slot.cancel")}
      subtitle={slot && formatLessonStart(slot)}
      submitLabel={t("slot.cancel")}
      form={form}
      write={write}
      toInput={(body) => ({ params: { id }, body })}
      onSaved={(result) => finishChange(t("slot.cancelled"), result)}
    >
      <Panel>
        <TextField name="reason" label={t("fields.reason")} hint={t("closedDays.reasonHint")} />
      </Panel>
    </FormPage>
  );
}
