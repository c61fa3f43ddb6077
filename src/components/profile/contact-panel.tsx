import { type Profile, profileChangesSchema } from "@remada/core/api/profile";
import { formatPhone } from "@remada/core/input/phone";
import { type ReactNode, useEffect } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { showToast } from "@/components/ui/toast";
import { useUpdateProfile } from "@/hooks/mutations/use-update-profile";
import { useSchemaForm } from "@/hooks/use-schema-form";

function toFormValues({ name, phone }: Profile): Record<string, string> {
  return { name, phone: formatPhone(phone ?? "") };
}

export function ContactPanel({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(profileChangesSchema, toFormValues(profile));
  const { reset: resetForm, formState } = form;
  const write = useUpdateProfile((savedProfile) => {
    resetForm(toFormValues(savedProfile));
    showToast(t("common.saved"));
  });
  const submitForm = form.handleSubmit((body) => write.submit({ body }));

  // This tab stays mounted, so untouched fields follow changes made elsewhere.
  useEffect(
    () => resetForm(toFormValues(profile), { keepDirtyValues: true }),
    [resetForm, profile],
  );

  return (
    <FormProvider {...form}>
      <Panel>
        <TextField
          name="name"
          label={t("fields.name")}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField name="phone" label={t("fields.phone")} inputMode="tel" autoComplete="tel" />
        <ErrorCallout error={write.error} onRetry={submitForm} />
        {Object.keys(formState.dirtyFields).length > 0 && (
          <Button
            isWrite
            label={t("common.save")}
            isBusy={write.isPending}
            onPress={() => submitForm()}
          />
        )}
      </Panel>
    </FormProvider>
  );
}
