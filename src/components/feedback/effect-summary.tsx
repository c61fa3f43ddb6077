import type { ChangeEffect, LessonEffect, LessonOutcome } from "@remada/core/api/confirmation";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "@/components/ui/button";
import { IconLine } from "@/components/ui/icon-line";
import { Column } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { useFormatter } from "@/hooks/use-formatter";

const COLLAPSED_LESSON_COUNT = 4;

function Warning({ text }: { text: string }): ReactNode {
  return <IconLine icon="alert-circle" color="caution" text={text} />;
}

function LessonGroup({
  outcome,
  lessons,
}: {
  outcome: LessonOutcome;
  lessons: LessonEffect[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatLessonStart } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_LESSON_COUNT);
  const bookings = t("counts.bookings", {
    count: lessons.flatMap((lesson) => lesson.students).length,
  });
  return (
    <Column>
      <Warning text={t(`confirm.outcomes.${outcome}`, { count: lessons.length, bookings })} />
      {lessons.slice(0, visibleCount).map((lesson) => (
        <Typography key={lesson.slot_id} variant="caption" color="muted">
          {formatLessonStart(lesson)}: {lesson.students.map((student) => student.name).join(", ")}
        </Typography>
      ))}
      {lessons.length > visibleCount && (
        <TextButton label={t("common.showAll")} onPress={() => setVisibleCount(Infinity)} />
      )}
    </Column>
  );
}

export function EffectSummary({ effect }: { effect: ChangeEffect }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { lessons, conflicts, handover } = effect;
  const outcomes = [...new Set(lessons.map((lesson) => lesson.outcome))];
  const emptyCounts = (["moved_empty_count", "removed_empty_count"] as const).filter(
    (field) => effect[field] > 0,
  );

  return (
    <>
      {emptyCounts.map((field) => (
        <IconLine
          key={field}
          icon="checkmark-circle"
          color="good"
          text={t(`confirm.${field}`, { count: effect[field] })}
        />
      ))}
      {conflicts.map(({ kind, weekday, start_time }, index) => (
        <Warning
          key={index}
          text={t(`confirm.conflicts.${kind}`, {
            weekday: formatWeekday(weekday),
            time: start_time,
          })}
        />
      ))}
      {outcomes.map((outcome) => (
        <LessonGroup
          key={outcome}
          outcome={outcome}
          lessons={lessons.filter((lesson) => lesson.outcome === outcome)}
        />
      ))}
      {handover && (
        <Warning
          text={t("confirm.handover", {
            classes: t("counts.weeklyClasses", { count: handover.template_count }),
            lessons: t("counts.lessons", { count: handover.slot_count }),
          })}
        />
      )}
    </>
  );
}
