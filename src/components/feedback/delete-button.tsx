import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/button";
import { useWrite } from "@/hooks/mutations/use-write";
import type { ChangeKind } from "@/lib/query/cache-keys";
import type { ApiCall, SchoolApi } from "@/services/school-api";

import { WriteSheet } from "./write-sheet";

type DeleteButtonProps = {
  label: string;
  message?: string;
  submitLabel?: string;
  recordId: string;
  selectCall: (api: SchoolApi) => ApiCall<{ params: { id: string } }, unknown>;
  change: ChangeKind;
};

/** A trash button that asks before it deletes one record. */
export function DeleteButton({
  label,
  message,
  submitLabel,
  recordId,
  selectCall,
  change,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  // An id and not a flag: FlashList reuses this component for other records.
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const write = useWrite(selectCall, change, () => setIdToDelete(null));

  function openSheet(): void {
    write.reset();
    setIdToDelete(recordId);
  }

  return (
    <>
      <IconButton isWrite icon="trash-outline" label={label} onPress={openSheet} />
      {idToDelete === recordId && (
        <WriteSheet
          title={label}
          message={message}
          submitLabel={submitLabel ?? t("common.delete")}
          write={write}
          onSubmit={() => write.submit({ params: { id: recordId } })}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}
