import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Typography } from "@/components/ui/typography";
import type { WriteState } from "@/hooks/mutations/use-write";

import { EffectConfirmation } from "./effect-confirmation";
import { ErrorCallout } from "./error-callout";

type WriteSheetProps = {
  title: string;
  message?: string;
  submitLabel: string;
  canSubmit?: boolean;
  write: WriteState;
  onSubmit: () => void;
  onClose: () => void;
  children?: ReactNode;
};

/** A sheet for one write. If the server asks for confirmation, the effect replaces its content. */
export function WriteSheet({
  title,
  message,
  submitLabel,
  canSubmit = true,
  write,
  onSubmit,
  onClose,
  children,
}: WriteSheetProps): ReactNode {
  return (
    <Sheet title={title} isBusy={write.isPending} onClose={onClose}>
      {write.confirmationRequest ? (
        <EffectConfirmation effect={write.confirmationRequest} write={write} />
      ) : (
        <>
          {message ? <Typography color="muted">{message}</Typography> : null}
          {children}
          <ErrorCallout error={write.error} onRetry={onSubmit} />
          <Button
            isWrite
            label={submitLabel}
            disabled={!canSubmit}
            isBusy={write.isPending}
            onPress={() => onSubmit()}
          />
        </>
      )}
    </Sheet>
  );
}
