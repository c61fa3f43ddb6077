import type { Lesson, LessonScope } from "@remada/core/api/bookings";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CreditsChip } from "@/components/credits/credits-chip";
import { CancelLessonSheet } from "@/components/lessons/cancel-lesson-sheet";
import { LessonsPage } from "@/components/lessons/lessons-page";
import { Button } from "@/components/ui/button";
import { useCurrentUser } from "@/hooks/use-current-user";

export default function MyLessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const [lessonToCancel, setLessonToCancel] = useState<Lesson | null>(null);

  function openLesson(lesson: Lesson, scope: LessonScope): void {
    if (scope === "upcoming") setLessonToCancel(lesson);
    else router.navigate(`/slots/${lesson.slot_id}`);
  }

  return (
    <>
      <LessonsPage
        title={t("lessons.title")}
        actions={<CreditsChip />}
        studentId={useCurrentUser().id}
        onOpen={openLesson}
        emptyAction={<Button label={t("lessons.findSlot")} onPress={() => router.navigate("/")} />}
      />
      {lessonToCancel && (
        <CancelLessonSheet lesson={lessonToCancel} onClose={() => setLessonToCancel(null)} />
      )}
    </>
  );
}
