import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SectionHeading } from "@/components/ui/section-heading";
import { useTemplates } from "@/hooks/queries/use-timetable";
import { useActiveCounts } from "@/hooks/queries/use-users";

/** Guides the admin until the school has a timetable and a student. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const counts = useActiveCounts().data;
  const templates = useTemplates().data;
  if (!counts || !templates || (templates.length > 0 && counts.student > 0)) return null;

  const steps = [
    { name: "teachers", isDone: counts.teacher > 0, href: "/users/new?role=teacher" },
    { name: "timetable", isDone: templates.length > 0, href: "/timetable" },
    { name: "students", isDone: counts.student > 0, href: "/students" },
  ] as const;
  return (
    <>
      <SectionHeading title={t("firstSteps.title")} />
      {steps.map(({ name, isDone, href }) => (
        <Card
          key={name}
          hasChevron
          leading={
            <Icon
              name={isDone ? "checkmark-circle" : "ellipse-outline"}
              color={isDone ? "good" : "link"}
            />
          }
          title={t(`firstSteps.${name}`)}
          subtitle={isDone ? t("common.done") : t(`firstSteps.${name}Hint`)}
          onPress={() => router.navigate(href)}
        />
      ))}
    </>
  );
}
