import { credentialsSchema } from "@remada/core/api/auth";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { EmailField, PasswordField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { Typography } from "@/components/ui/typography";
import { useBeginSession } from "@/hooks/mutations/use-session-actions";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { space } from "@/theme/metrics";

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(credentialsSchema, { login: "", password: "" });
  const signIn = useBeginSession();
  const submitForm = form.handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <FormProvider {...form}>
      <Panel style={styles.panel}>
        <EmailField
          name="login"
          label={t("fields.email")}
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          name="password"
          label={t("auth.password")}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorCallout error={signIn.error} onRetry={submitForm} />
        <Button
          isWrite
          label={t("auth.signIn")}
          isBusy={signIn.isPending}
          onPress={() => submitForm()}
        />
        <Typography variant="detail" color="muted" isCentered>
          {t("auth.noSignUp")}
        </Typography>
      </Panel>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ panel: { padding: space.xl, gap: space.lg } });
