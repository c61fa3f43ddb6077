import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { WriteSheet } from "@/components/feedback/write-sheet";
import type { Write } from "@/hooks/mutations/use-write";
import type { SchemaForm } from "@/hooks/use-schema-form";

import { useServerIssues } from "./use-server-issues";

type FormSheetProps<Values> = {
  title: string;
  message?: string;
  form: SchemaForm<Values>;
  write: Write<{ params: { id: string }; body: Values }, unknown>;
  recordId: string;
  onClose: () => void;
  children: ReactNode;
};

/** Edits one field of a record. Longer forms use FormPage. */
export function FormSheet<Values>({
  form,
  write,
  recordId,
  ...sheetProps
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const error = useServerIssues(form, write.error);
  const submitForm = form.handleSubmit((body) => write.submit({ params: { id: recordId }, body }));
  return (
    <FormProvider {...form}>
      <WriteSheet
        {...sheetProps}
        submitLabel={t("common.save")}
        write={{ ...write, error }}
        onSubmit={submitForm}
      />
    </FormProvider>
  );
}
