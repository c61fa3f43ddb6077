import {
  formatTemporaryPassword,
  TEMPORARY_PASSWORD_BYTE_COUNT,
} from "@remada/core/rules/temporary-password";
import { getRandomValues } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/form/text-field";

export function generateTemporaryPassword(): string {
  return formatTemporaryPassword(getRandomValues(new Uint8Array(TEMPORARY_PASSWORD_BYTE_COUNT)));
}

export function TemporaryPasswordField(): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      name="temporary_password"
      label={t("users.temporaryPassword")}
      hint={t("users.temporaryPasswordHint")}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
