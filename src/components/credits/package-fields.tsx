import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "@/components/form/date-field";
import { IntegerField, TextField } from "@/components/form/text-field";
import { Panel } from "@/components/ui/panel";

export function PackageFields({ showsOnlyNote }: { showsOnlyNote?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      {!showsOnlyNote && <IntegerField name="lessons_total" label={t("fields.lessons")} />}
      {!showsOnlyNote && (
        <DateField
          name="expires_on"
          label={t("fields.expires_on")}
          emptyLabel={t("credits.noExpiry")}
        />
      )}
      <TextField name="note" label={t("fields.note")} hint={t("credits.noteHint")} />
    </Panel>
  );
}
