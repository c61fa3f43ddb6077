import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessagePanel } from "@/components/ui/message-panel";
import { AdminDirectory } from "@/components/users/admin-directory";
import { UserSearchPage } from "@/components/users/user-search-page";
import { useCurrentUser } from "@/hooks/use-current-user";

export default function StudentsScreen(): ReactNode {
  const { t } = useTranslation();
  if (useCurrentUser().role === "admin") return <AdminDirectory />;
  return (
    <UserSearchPage
      title={t("tabs.students")}
      subtitle={t("users.teacherScope")}
      filter={{}}
      emptyState={
        <MessagePanel
          icon="people-outline"
          title={t("users.empty")}
          hint={t("users.emptyTeacherHint")}
        />
      }
    />
  );
}
