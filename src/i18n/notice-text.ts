import type { AffectedStudent } from "@remada/core/api/confirmation";
import type { Notice, NoticeContent } from "@remada/core/api/notices";
import type { Language } from "@remada/core/api/profile";

import type { NoticeText } from "@/lib/push/notification-center";

import { formatters, joinDetails } from "./formatters";
import { i18n } from "./i18n";

function describeContent(content: NoticeContent): string {
  const { t } = i18n;
  if (content.kind === "package_granted")
    return t("credits.granted", { count: content.lesson_count });
  if (content.kind === "report_posted") return joinDetails(content.spot, content.author_name);

  const lesson = formatters[i18n.language as Language].formatLessonStart(content);
  switch (content.kind) {
    case "booking_created":
    case "class_cancelled":
      return lesson;
    case "booking_cancelled":
      return joinDetails(lesson, t(content.refunded ? "booking.refunded" : "booking.notRefunded"));
    case "day_closed":
    case "lesson_cancelled":
      return joinDetails(lesson, content.reason, t("booking.refunded"));
    case "lesson_moved":
      return t("notices.movedBody", {
        lesson,
        time: content.new_start_time,
        minutes: content.new_duration_min,
      });
    case "student_booked":
    case "student_cancelled":
      return joinDetails(content.student_name, lesson);
  }
}

/** Describes a notice in the app's current language. */
export function describeNotice({ content }: Notice): NoticeText {
  return { title: i18n.t(`notices.titles.${content.kind}`), body: describeContent(content) };
}

/** Composes the message that an admin sends to a student, in the student's language. */
export function composeStudentMessage(student: AffectedStudent): string {
  const { name, language, moved_to, reason } = student;
  const t = i18n.getFixedT(language);
  const lesson = formatters[language].formatLessonStart(student);
  if (moved_to)
    return t("affected.movedMessage", {
      name,
      lesson,
      time: moved_to.start_time,
      minutes: moved_to.duration_min,
    });
  const message = t("affected.cancelledMessage", { name, lesson });
  return reason ? `${message}\n${t("fields.reason")}: ${reason}` : message;
}
