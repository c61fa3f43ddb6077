import { type FieldIssue, type IssueCode, validateInput } from "@remada/core/input/issues";
import {
  type FieldError,
  type FieldValues,
  useController,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ZodType } from "zod";

import { describeIssue } from "@/i18n/error-text";

export type SchemaForm<Output> = UseFormReturn<FieldValues, unknown, Output>;

type FormField<Value> = {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
  registerInput: (input: unknown) => void;
};

/** Stores the issue's code and limit, not its text, so that errors follow a language switch. */
export function toFieldError({ code, limit }: FieldIssue): FieldError {
  return { type: code, message: String(limit ?? "") };
}

/** Creates a form that validates with the request's own schema. Field names are the API's. */
export function useSchemaForm<Output>(
  schema: ZodType<Output>,
  defaultValues: FieldValues,
): SchemaForm<Output> {
  return useForm<FieldValues, unknown, Output>({
    defaultValues,
    resolver: (values) => {
      const { value, issues } = validateInput(schema, values);
      if (!issues) return { values: value, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(issues.map((issue) => [issue.field, toFieldError(issue)])),
      };
    },
  });
}

/** Omits untouched fields, so a form opened on stale data does not undo another person's edit. */
export function pickChangedFields<Output extends object>(
  form: SchemaForm<Output>,
  values: Output,
): Partial<Output> {
  const entries = Object.entries(values).filter(([name]) => form.getFieldState(name).isDirty);
  return Object.fromEntries(entries) as Partial<Output>;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { error } = fieldState;
  return {
    value: field.value as Value,
    error:
      error && describeIssue(t, { code: error.type as IssueCode, limit: Number(error.message) }),
    setValue: field.onChange,
    markTouched: field.onBlur,
    registerInput: field.ref,
  };
}
