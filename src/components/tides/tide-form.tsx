import { newTideSchema, TIDE_KINDS } from "@remada/core/api/tides";
import type { ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { ChoiceField } from "@/components/form/choice-field";
import { DiscardGuard } from "@/components/form/discard-guard";
import { FieldPair } from "@/components/form/field-pair";
import { FieldAccessory, TextField, TimeField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { showToast } from "@/components/ui/toast";
import { useWrite } from "@/hooks/mutations/use-write";
import { useSchemaForm } from "@/hooks/use-schema-form";

const entrySchema = newTideSchema.omit({ date: true });

/** Stays open after each entry, ready for the next one. */
export function TideForm({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(entrySchema, { time: "", height_m: "", kind: "high" });
  const [time, height]: [string, string] = useWatch({
    control: form.control,
    name: ["time", "height_m"],
  });
  const write = useWrite(
    (api) => api.tides.create,
    "tides",
    (entry) => {
      showToast(t("tides.added", { time: entry.time }));
      form.reset(
        { time: "", height_m: "", kind: entry.kind === "high" ? "low" : "high" },
        { keepFieldsRef: true },
      );
      form.setFocus("time");
    },
  );
  const submitForm = form.handleSubmit((entry) => write.submit({ body: { ...entry, date } }));

  // iOS's decimal keypad has no minus key.
  function toggleSign(): void {
    form.setValue("height_m", height.startsWith("-") ? height.slice(1) : `-${height}`);
  }

  return (
    <FormProvider {...form}>
      <Panel>
        <ChoiceField
          name="kind"
          label={t("tides.kind")}
          options={TIDE_KINDS.map((value) => ({ value, label: t(`tides.kinds.${value}`) }))}
        />
        <FieldPair>
          <TimeField name="time" label={t("tides.time")} />
          <TextField
            name="height_m"
            label={t("tides.height")}
            inputMode="decimal"
            accessory={
              <FieldAccessory
                icon="remove-circle-outline"
                label={t("tides.toggleSign")}
                onPress={toggleSign}
              />
            }
          />
        </FieldPair>
        <ErrorCallout error={write.error} onRetry={submitForm} />
        <Button
          isWrite
          label={t("tides.add")}
          isBusy={write.isPending}
          onPress={() => submitForm()}
        />
      </Panel>
      <DiscardGuard hasUnsavedInput={time !== "" || height !== ""} />
    </FormProvider>
  );
}
