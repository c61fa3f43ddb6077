import { useEffect } from "react";

import { type SchemaForm, toFieldError } from "@/hooks/use-schema-form";
import { getFieldIssues } from "@/services/request-error";

/** Shows the server's field issues beside their fields. Returns `error` unless a field shows it. */
export function useServerIssues<Output>(
  form: SchemaForm<Output>,
  error: Error | null,
): Error | null {
  const { setError, getValues } = form;
  useEffect(() => {
    for (const issue of getFieldIssues(error))
      setError(issue.field, toFieldError(issue), { shouldFocus: true });
  }, [error, setError]);
  return getFieldIssues(error).some(({ field }) => field in getValues()) ? null : error;
}
