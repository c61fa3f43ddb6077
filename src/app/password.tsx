import { passwordChangeSchema } from "@remada/core/api/profile";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormPage } from "@/components/form/form-page";
import { PasswordField } from "@/components/form/text-field";
import { finishChange } from "@/components/navigation/finish-change";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { useSchemaForm } from "@/hooks/use-schema-form";

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, { current_password: "", new_password: "" });
  const write = useWrite((api) => api.profile.changePassword, "accounts");
  return (
    <FormPage
      title={t("auth.changePassword")}
      subtitle={t("auth.signsOthersOut")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={() => finishChange(t("auth.passwordChanged"))}
    >
      <Panel>
        <PasswordField
          name="current_password"
          label={t("auth.currentPassword")}
          autoComplete="current-password"
        />
        <PasswordField
          name="new_password"
          label={t("auth.newPassword")}
          hint={t("auth.newPasswordHint")}
          autoComplete="new-password"
        />
      </Panel>
    </FormPage>
  );
}
