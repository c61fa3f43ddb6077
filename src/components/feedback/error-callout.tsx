import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { describeError } from "@/i18n/error-text";
import { isTransientError } from "@/services/request-error";

type ErrorCalloutProps = { error: Error | null; onRetry: () => void };

export function ErrorCallout({ error, onRetry }: ErrorCalloutProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const action = isTransientError(error) && (
    <TextButton isWrite label={t("common.retry")} onPress={() => onRetry()} />
  );
  return <Callout tone="bad" message={describeError(t, error)} action={action} />;
}
