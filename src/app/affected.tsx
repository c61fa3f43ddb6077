import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "@/components/layout/list-page";
import { AffectedStudentCard } from "@/components/timetable/affected-student-card";
import { MessagePanel } from "@/components/ui/message-panel";
import { toLoadedQuery } from "@/hooks/queries/use-screen-query";
import { useFollowUpStore } from "@/store/follow-up-store";

export default function AffectedStudentsScreen(): ReactNode {
  const { t } = useTranslation();
  const students = useFollowUpStore((state) => state.affectedStudents);
  return (
    <ListPage
      title={t("affected.title")}
      subtitle={t("affected.subtitle")}
      query={toLoadedQuery(students.map((student) => ({ ...student, id: student.booking_id })))}
      renderItem={(student) => <AffectedStudentCard student={student} />}
      emptyState={<MessagePanel icon="people-outline" title={t("affected.empty")} />}
    />
  );
}
