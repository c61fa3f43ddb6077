import { registrationSchema } from "@remada/core/api/users";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormPage } from "@/components/form/form-page";
import { goBack } from "@/components/navigation/go-back";
import { Panel } from "@/components/ui/panel";
import { AccountFields } from "@/components/users/account-fields";
import {
  generateTemporaryPassword,
  TemporaryPasswordField,
} from "@/components/users/temporary-password-field";
import { useWrite } from "@/hooks/mutations/use-write";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { setIssuedLogin } from "@/store/follow-up-store";

export default function RegisterUserScreen(): ReactNode {
  const { t } = useTranslation();
  const { role = "student" } = useLocalSearchParams();
  const [suggestedPassword] = useState(generateTemporaryPassword);
  const form = useSchemaForm(registrationSchema, {
    name: "",
    email: "",
    phone: "",
    role,
    level: null,
    temporary_password: suggestedPassword,
  });
  const write = useWrite(
    (api) => api.users.register,
    "accounts",
    (user, { body }) => setIssuedLogin({ user, password: body.temporary_password }),
  );
  return (
    <FormPage
      title={t("users.register")}
      form={form}
      write={write}
      toInput={(body) => ({ body })}
      onSaved={goBack}
    >
      <Panel>
        <AccountFields />
        <TemporaryPasswordField />
      </Panel>
    </FormPage>
  );
}
