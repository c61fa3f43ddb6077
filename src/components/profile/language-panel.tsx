import type { Language } from "@remada/core/api/profile";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, type ChipOption } from "@/components/ui/chip";
import { FieldFrame } from "@/components/ui/field";
import { Panel } from "@/components/ui/panel";
import { useUpdateProfile } from "@/hooks/mutations/use-update-profile";
import { chooseLanguage, useLanguage } from "@/store/language-store";

// Each language is named in itself, so a reader can find theirs whichever one is active.
const LANGUAGE_OPTIONS: ChipOption<Language>[] = [
  { value: "pt", label: "Português" },
  { value: "en", label: "English" },
];

export function LanguagePanel(): ReactNode {
  const { t } = useTranslation();
  const write = useUpdateProfile();

  function switchLanguage(language: Language): void {
    void chooseLanguage(language);
    // The phone's choice outranks the profile's, so the switch holds even if this write fails.
    write.submit({ body: { language } });
  }

  return (
    <Panel>
      <FieldFrame label={t("profile.language")}>
        <ChipGroup
          label={t("profile.language")}
          options={LANGUAGE_OPTIONS}
          selection={useLanguage()}
          onSelect={switchLanguage}
        />
      </FieldFrame>
    </Panel>
  );
}
