import { ROLES } from "@remada/core/api/endpoint";
import { LEVELS } from "@remada/core/api/profile";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-field";
import { EmailField, TextField } from "@/components/form/text-field";

export function AccountFields(): ReactNode {
  const { t } = useTranslation();
  const isStudent = useWatch({ name: "role" }) === "student";
  return (
    <>
      <TextField name="name" label={t("fields.name")} autoCapitalize="words" autoComplete="off" />
      <EmailField name="email" label={t("users.loginEmail")} autoComplete="off" />
      <TextField
        name="phone"
        label={t("fields.phone")}
        hint={t("users.phoneHint")}
        inputMode="tel"
        autoComplete="off"
      />
      <ChoiceField
        name="role"
        label={t("fields.role")}
        options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      {isStudent && (
        <ChoiceField
          isOptional
          name="level"
          label={t("fields.level")}
          options={LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
        />
      )}
    </>
  );
}
