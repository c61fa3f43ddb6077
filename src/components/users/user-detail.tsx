import type { Profile } from "@remada/core/api/profile";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { LessonsPage } from "@/components/lessons/lessons-page";
import { SectionHeading } from "@/components/ui/section-heading";
import { joinDetails } from "@/i18n/formatters";

import { UserStatusPill } from "./user-card";
import { UserOverview } from "./user-overview";

export function UserDetail({ user }: { user: Profile }): ReactNode {
  const { t } = useTranslation();
  const headingProps = {
    title: user.name,
    subtitle: joinDetails(t(`roles.${user.role}`), user.level && t(`levels.${user.level}`)),
    actions: <UserStatusPill user={user} />,
  };
  const overview = <UserOverview user={user} />;
  if (user.role !== "student") return <Page {...headingProps}>{overview}</Page>;
  return (
    <LessonsPage
      {...headingProps}
      studentId={user.id}
      onOpen={(lesson) => router.navigate(`/slots/${lesson.slot_id}`)}
    >
      {overview}
      <SectionHeading title={t("tabs.lessons")} />
    </LessonsPage>
  );
}
