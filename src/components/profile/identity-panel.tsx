import type { Profile } from "@remada/core/api/profile";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorCallout } from "@/components/feedback/error-callout";
import { PhotoButtons } from "@/components/photos/photo-buttons";
import { Avatar } from "@/components/ui/avatar";
import { Callout } from "@/components/ui/callout";
import { FieldFrame } from "@/components/ui/field";
import { Panel } from "@/components/ui/panel";
import { Column, Row } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { useUpdateProfile } from "@/hooks/mutations/use-update-profile";

export function IdentityPanel({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const write = useUpdateProfile();
  return (
    <Panel>
      <Row>
        <Avatar isLarge name={profile.name} photoUrl={profile.photo_url} />
        <Column fills>
          <FieldFrame label={t("users.loginEmail")} hint={t("profile.loginHint")}>
            <Typography selectable>{profile.email}</Typography>
          </FieldFrame>
        </Column>
      </Row>
      <PhotoButtons
        isWrite
        disabled={write.isPending}
        hasPhoto={profile.photo_url !== null}
        onChange={(photo) => write.submit({ body: { photo } })}
      />
      {write.isPending && <Callout tone="muted" icon="cloud-upload" message={t("photos.saving")} />}
      <ErrorCallout error={write.error} onRetry={write.retry} />
    </Panel>
  );
}
