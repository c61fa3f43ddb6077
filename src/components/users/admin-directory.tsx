import type { UserFilter } from "@remada/core/api/users";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconButton } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip";
import { HorizontalScroller } from "@/components/ui/horizontal-scroller";
import { MessagePanel } from "@/components/ui/message-panel";
import { useActiveCounts } from "@/hooks/queries/use-users";

import { UserSearchPage } from "./user-search-page";

const FILTERS = {
  students: { role: "student", active: true },
  teachers: { role: "teacher", active: true },
  admins: { role: "admin", active: true },
  inactive: { active: false },
  neverSignedIn: { never_signed_in: true, active: true },
  everyone: {},
} satisfies Record<string, UserFilter>;

type FilterName = keyof typeof FILTERS;

export function AdminDirectory(): ReactNode {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState<FilterName>("students");
  const counts = useActiveCounts().data;
  const importProps = {
    isWrite: true,
    label: t("rosterImport.title"),
    onPress: () => router.navigate("/users/import"),
  };
  const filterOptions = (Object.keys(FILTERS) as FilterName[]).map((value) => ({
    value,
    label: t(`users.filters.${value}`),
  }));

  return (
    <UserSearchPage
      title={t("tabs.students")}
      subtitle={counts && t("users.activeStudents", { count: counts.student })}
      actions={
        <>
          <IconButton icon="document-text-outline" {...importProps} />
          <IconButton
            isWrite
            isAccent
            icon="add"
            label={t("users.register")}
            onPress={() => router.navigate("/users/new")}
          />
        </>
      }
      filter={FILTERS[filterName]}
      emptyState={
        filterName === "students" && (
          <MessagePanel
            icon="people-outline"
            title={t("users.empty")}
            hint={t("users.emptyAdminHint")}
          >
            <Button {...importProps} />
          </MessagePanel>
        )
      }
    >
      <HorizontalScroller>
        <ChipGroup
          label={t("users.filter")}
          options={filterOptions}
          selection={filterName}
          onSelect={setFilterName}
        />
      </HorizontalScroller>
    </UserSearchPage>
  );
}
