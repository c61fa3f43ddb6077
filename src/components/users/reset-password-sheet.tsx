import type { Profile } from "@remada/core/api/profile";
import { passwordResetSchema } from "@remada/core/api/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/form/form-sheet";
import { useWrite } from "@/hooks/mutations/use-write";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { setIssuedLogin } from "@/store/follow-up-store";

import { generateTemporaryPassword, TemporaryPasswordField } from "./temporary-password-field";

export function ResetPasswordSheet({
  user,
  onClose,
}: {
  user: Profile;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [suggestedPassword] = useState(generateTemporaryPassword);
  const form = useSchemaForm(passwordResetSchema, { temporary_password: suggestedPassword });
  const write = useWrite(
    (api) => api.users.resetPassword,
    "accounts",
    (updatedUser, { body }) => {
      onClose();
      setIssuedLogin({ user: updatedUser, password: body.temporary_password });
    },
  );
  return (
    <FormSheet
      title={t("users.resetPassword")}
      message={t("users.resetPasswordHint", { name: user.name })}
      form={form}
      write={write}
      recordId={user.id}
      onClose={onClose}
    >
      <TemporaryPasswordField />
    </FormSheet>
  );
}
