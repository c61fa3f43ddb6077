import type { ImportReport, ImportRow } from "@remada/core/api/roster-import";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { DiscardGuard } from "@/components/form/discard-guard";
import { ListPage } from "@/components/layout/list-page";
import { goBack } from "@/components/navigation/go-back";
import { Button } from "@/components/ui/button";
import { FieldFrame, Input, InputBox } from "@/components/ui/field";
import { MessagePanel } from "@/components/ui/message-panel";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { toLoadedQuery } from "@/hooks/queries/use-screen-query";

import { ImportRowCard } from "./import-row-card";
import { countRows, ImportSummary } from "./import-summary";

/** Lists invalid rows first. After the import, only they are left to act on. */
function listVisibleRows(
  report: ImportReport | undefined,
  isImported: boolean,
): (ImportRow & { id: number })[] {
  const rows = report?.rows.map((row) => ({ ...row, id: row.line })) ?? [];
  const invalidRows = rows.filter((row) => row.status === "invalid");
  return isImported
    ? invalidRows
    : [...invalidRows, ...rows.filter((row) => row.status !== "invalid")];
}

export function RosterImportPage(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const preview = useWrite((api) => api.rosterImport.preview, null);
  const rosterImport = useWrite((api) => api.rosterImport.apply, "accounts");
  const isImported = rosterImport.result !== undefined;
  const report = rosterImport.result ?? preview.result;
  const newCount = report ? countRows(report, "new") : 0;
  const nextWrite = report ? rosterImport : preview;

  function changeText(newText: string): void {
    setText(newText);
    preview.reset();
    rosterImport.reset();
  }

  function submitText(): void {
    Keyboard.dismiss();
    nextWrite.submit({ body: { text } });
  }

  return (
    <ListPage
      title={t("rosterImport.title")}
      query={toLoadedQuery(listVisibleRows(report, isImported))}
      renderItem={(row) => <ImportRowCard row={row} />}
    >
      <Panel>
        <FieldFrame label={t("rosterImport.rows")} hint={t("rosterImport.instructions")}>
          <InputBox>
            <Input
              multiline
              aria-label={t("rosterImport.rows")}
              value={text}
              onChangeText={changeText}
              readOnly={rosterImport.isPending}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </InputBox>
        </FieldFrame>
      </Panel>
      {report && <ImportSummary report={report} />}
      <ErrorCallout error={nextWrite.error} onRetry={submitText} />
      {isImported ? (
        <MessagePanel
          icon="checkmark-circle-outline"
          title={t("rosterImport.imported", { count: newCount })}
          hint={t("rosterImport.importedHint")}
        >
          <Button label={t("common.done")} onPress={goBack} />
        </MessagePanel>
      ) : (
        <Button
          isWrite
          label={report ? t("rosterImport.submit", { count: newCount }) : t("rosterImport.preview")}
          disabled={report ? newCount === 0 : text.trim() === ""}
          isBusy={nextWrite.isPending}
          onPress={submitText}
        />
      )}
      <DiscardGuard hasUnsavedInput={text !== "" && !isImported} />
    </ListPage>
  );
}
