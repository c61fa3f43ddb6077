import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { Toggle } from "@/components/ui/toggle";
import { useUpdateProfile } from "@/hooks/mutations/use-update-profile";

export function NotificationsToggle({ isOn }: { isOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const write = useUpdateProfile();
  return (
    <>
      <Toggle
        isWrite
        label={t("notices.title")}
        hint={t("profile.notifyHint")}
        isOn={isOn}
        disabled={write.isPending}
        onChange={(notify) => write.submit({ body: { notify } })}
      />
      <ErrorCallout error={write.error} onRetry={write.retry} />
    </>
  );
}
