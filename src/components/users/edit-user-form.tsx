import type { Profile } from "@remada/core/api/profile";
import { accountFieldsSchema } from "@remada/core/api/users";
import { formatPhone } from "@remada/core/input/phone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { WriteSheet } from "@/components/feedback/write-sheet";
import { FormPage } from "@/components/form/form-page";
import { finishChange } from "@/components/navigation/finish-change";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { useWrite } from "@/hooks/mutations/use-write";
import { pickChangedFields, useSchemaForm } from "@/hooks/use-schema-form";

import { AccountFields } from "./account-fields";

type ActivationChange = "deactivate" | "reactivate";
type ActivationSheetProps = { user: Profile; change: ActivationChange; onClose: () => void };

function ActivationSheet({ user, change, onClose }: ActivationSheetProps): ReactNode {
  const { t } = useTranslation();
  const write = useWrite(
    (api) => api.users.update,
    "accounts",
    () => {
      onClose();
      finishChange(t("common.saved"));
    },
  );
  return (
    <WriteSheet
      title={t(`users.${change}.title`, { name: user.name })}
      message={t(`users.${change}.message`)}
      submitLabel={t(`users.${change}.action`)}
      write={write}
      onSubmit={() =>
        write.submit({ params: { id: user.id }, body: { active: change === "reactivate" } })
      }
      onClose={onClose}
    />
  );
}

export function EditUserForm({ user }: { user: Profile }): ReactNode {
  const { t } = useTranslation();
  const { id, name, email, phone, role, level } = user;
  const form = useSchemaForm(accountFieldsSchema, {
    name,
    email,
    phone: formatPhone(phone ?? ""),
    role,
    level,
  });
  const write = useWrite((api) => api.users.update, "accounts");
  const [pendingChange, setPendingChange] = useState<ActivationChange | null>(null);
  const availableChange = user.active ? "deactivate" : "reactivate";

  return (
    <FormPage
      title={t("users.edit")}
      subtitle={name}
      confirmationTitle={t("users.changeRoleTitle", { name })}
      form={form}
      write={write}
      toInput={(values) => ({ params: { id }, body: pickChangedFields(form, values) })}
      onSaved={() => finishChange(t("common.saved"))}
      secondaryActions={
        <Button
          isWrite
          variant={user.active ? "danger" : "secondary"}
          label={t(`users.${availableChange}.action`)}
          onPress={() => setPendingChange(availableChange)}
        />
      }
    >
      <Panel>
        <AccountFields />
      </Panel>
      {pendingChange && (
        <ActivationSheet
          user={user}
          change={pendingChange}
          onClose={() => setPendingChange(null)}
        />
      )}
    </FormPage>
  );
}
