import {
  type Confirmation,
  type ConfirmationRequest,
  confirmationRequestSchema,
} from "@remada/core/api/confirmation";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import type { ChangeKind } from "@/lib/query/cache-keys";
import { refreshAfterChange } from "@/lib/query/server-cache";
import type { RequestInput } from "@/services/http-transport";
import { hasErrorCode, isTransientError } from "@/services/request-error";
import type { ApiCall, SchoolApi } from "@/services/school-api";

import { useAdapters } from "../use-adapters";

/** The part of a write that feedback components need. */
export type WriteState = {
  isPending: boolean;
  error: Error | null;
  /** The effect that the server asks the admin to confirm. */
  confirmationRequest: ConfirmationRequest | null;
  confirm: (choices: Confirmation) => void;
  retry: () => void;
  reset: () => void;
};

export type Write<Input, Output> = WriteState & {
  submit: (input: Input) => void;
  input: Input | undefined;
  result: Output | undefined;
};

type Attempt = { fingerprint: string; idempotencyKey: string; successCount: number };

// After any successful write, repeating an earlier request is a new intent and gets a new key.
let successCount = 0;

function getAttempt(previous: Attempt | undefined, input: RequestInput): Attempt {
  const fingerprint = JSON.stringify(input);
  const isRetry = previous?.fingerprint === fingerprint && previous.successCount === successCount;
  return isRetry ? previous : { fingerprint, successCount, idempotencyKey: randomUUID() };
}

function countSuccess(): void {
  successCount += 1;
}

function addConfirmation<Input extends RequestInput>(
  input: Input,
  confirmation: Confirmation,
): Input {
  const part = input.body ? "body" : "query";
  return { ...input, [part]: { ...input[part], ...confirmation } };
}

/** Sends a write with an idempotency key, handles confirmation, and refreshes what `change` outdates. */
export function useWrite<Input extends RequestInput, Output>(
  selectCall: (api: SchoolApi) => ApiCall<Input, Output>,
  change: ChangeKind | null,
  onSuccess?: (result: Output, input: Input) => void,
): Write<Input, Output> {
  const { api } = useAdapters();
  const attempt = useRef<Attempt>(undefined);
  const [confirmationRequest, setConfirmationRequest] = useState<ConfirmationRequest | null>(null);

  const mutation = useMutation({
    mutationFn: (input: Input) => {
      attempt.current = getAttempt(attempt.current, input);
      return selectCall(api)(input, { idempotencyKey: attempt.current.idempotencyKey });
    },
    onSuccess: countSuccess,
    onSettled: (_result, error) => {
      if (hasErrorCode(error, "confirmation_required")) {
        setConfirmationRequest(confirmationRequestSchema.parse(error.details));
        return;
      }
      if (!isTransientError(error)) setConfirmationRequest(null);
      // A rejection such as slot_full means that the screen is out of date too.
      if (change) void refreshAfterChange(change);
    },
  });

  // Callbacks passed to mutate() run for the latest call only, so a double tap runs this once.
  const submit = (input: Input): void => mutation.mutate(input, { onSuccess });
  const input = mutation.variables;

  return {
    submit,
    input,
    result: mutation.data,
    isPending: mutation.isPending,
    error: hasErrorCode(mutation.error, "confirmation_required") ? null : mutation.error,
    confirmationRequest,
    confirm: (choices) => {
      if (input)
        submit(addConfirmation(input, { ...choices, confirm: confirmationRequest?.confirm }));
    },
    retry: () => {
      if (input) submit(input);
    },
    reset: () => {
      setConfirmationRequest(null);
      mutation.reset();
    },
  };
}
