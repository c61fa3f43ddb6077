import { type ReactNode, useEffect, useEffectEvent } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { EffectConfirmation } from "@/components/feedback/effect-confirmation";
import { ErrorCallout } from "@/components/feedback/error-callout";
import { Page } from "@/components/layout/page";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Sheet } from "@/components/ui/sheet";
import type { Write } from "@/hooks/mutations/use-write";
import type { SchemaForm } from "@/hooks/use-schema-form";

import { DiscardGuard } from "./discard-guard";
import { useServerIssues } from "./use-server-issues";

type FormPageProps<Values, Input, Output> = {
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** The question on the confirmation sheet. Defaults to `title`. */
  confirmationTitle?: string;
  form: SchemaForm<Values>;
  write: Write<Input, Output>;
  toInput: (values: Values) => NoInfer<Input>;
  onSaved: (result: Output) => void;
  /** Other actions, beneath the submit button. */
  secondaryActions?: ReactNode;
  children: ReactNode;
};

export function FormPage<Values, Input, Output>(
  props: FormPageProps<Values, Input, Output>,
): ReactNode {
  const { title, subtitle, submitLabel, confirmationTitle = title, form, write, toInput } = props;
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const error = useServerIssues(form, write.error);
  const { result, confirmationRequest } = write;

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    write.submit(toInput(values));
  });

  // onSaved navigates, so it runs after the render that releases the discard guard.
  const handleSaved = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (result !== undefined) handleSaved(result);
  }, [result]);

  return (
    <FormProvider {...form}>
      <Page title={title} subtitle={subtitle} isRefreshable={false}>
        {props.children}
        {!error && Object.keys(errors).length > 0 && (
          <Callout tone="bad" message={t("errors.invalid_input")} />
        )}
        {!confirmationRequest && <ErrorCallout error={error} onRetry={submitForm} />}
        <Button
          isWrite
          label={submitLabel ?? t("common.save")}
          isBusy={write.isPending || result !== undefined}
          onPress={() => submitForm()}
        />
        {props.secondaryActions}
      </Page>
      <DiscardGuard hasUnsavedInput={isDirty && result === undefined} />
      {confirmationRequest && (
        <Sheet title={confirmationTitle} isBusy={write.isPending} onClose={write.reset}>
          <EffectConfirmation effect={confirmationRequest} write={write} />
        </Sheet>
      )}
    </FormProvider>
  );
}
