import { closureSchema } from "@remada/core/api/closed-days";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/form/date-field";
import { FormPage } from "@/components/form/form-page";
import { TextField } from "@/components/form/text-field";
import { finishChange } from "@/components/navigation/finish-change";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { useRouteDate } from "@/hooks/use-route-params";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function CloseDaysScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(closureSchema, { date: useRouteDate(), until: null, reason: "" });
  const firstDate: string = useWatch({ control: form.control, name: "date" });
  const write = useWrite((api) => api.closedDays.create, "timetable");
  return (
    <FormPage
      title={t("closedDays.add")}
      confirmationTitle={t("closedDays.confirmTitle")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={(result) =>
        finishChange(t("closedDays.closed", { count: result.items.length }), result)
      }
    >
      <Panel>
        <DateField name="date" label={t("fields.date")} />
        <DateField
          minimumDate={firstDate}
          name="until"
          label={t("closedDays.until")}
          emptyLabel={t("closedDays.oneDay")}
        />
        <TextField name="reason" label={t("fields.reason")} hint={t("closedDays.reasonHint")} />
      </Panel>
    </FormPage>
  );
}
