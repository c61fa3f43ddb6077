import type { Lesson, LessonScope } from "@remada/core/api/bookings";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "@/components/layout/list-page";
import type { PageHeadingProps } from "@/components/layout/page-heading";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { StartTime } from "@/components/slot/start-time";
import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip";
import { MessagePanel } from "@/components/ui/message-panel";
import { useLessons } from "@/hooks/queries/use-lessons";
import { useFormatter } from "@/hooks/use-formatter";
import { useToday } from "@/hooks/use-now";

import { BookingStatusPill } from "./booking-status-pill";

const SCOPES = ["upcoming", "history"] as const;

function LessonCard({ lesson, onPress }: { lesson: Lesson; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatFullDate } = useFormatter();
  const isThisYear = useToday().slice(0, 4) === lesson.date.slice(0, 4);
  return (
    <Card
      leading={<StartTime lesson={lesson} />}
      title={isThisYear ? formatDay(lesson.date) : formatFullDate(lesson.date)}
      subtitle={lesson.refunded === false ? t("booking.notRefunded") : lesson.teacher_name}
      trailing={<BookingStatusPill status={lesson.status} />}
      onPress={onPress}
    />
  );
}

type LessonsPageProps = PageHeadingProps & {
  studentId: string;
  onOpen: (lesson: Lesson, scope: LessonScope) => void;
  emptyAction?: ReactNode;
  children?: ReactNode;
};

/** A student's upcoming lessons and history, for the student and for staff. */
export function LessonsPage({
  studentId,
  onOpen,
  emptyAction,
  children,
  ...headingProps
}: LessonsPageProps): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<LessonScope>("upcoming");
  const query = useLessons(studentId, scope);
  return (
    <ListPage
      {...headingProps}
      query={query}
      renderItem={(lesson) => (
        <LessonCard
          lesson={lesson}
          onPress={lesson.status === "cancelled" ? undefined : () => onOpen(lesson, scope)}
        />
      )}
      emptyState={
        <MessagePanel icon="ticket-outline" title={t("lessons.empty")}>
          {emptyAction}
        </MessagePanel>
      }
    >
      {children}
      <ChipGroup
        label={t("tabs.lessons")}
        options={SCOPES.map((value) => ({ value, label: t(`lessons.${value}`) }))}
        selection={scope}
        onSelect={setScope}
      />
      <RioTimeNote />
    </ListPage>
  );
}
