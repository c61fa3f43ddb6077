import type { Profile } from "@remada/core/api/profile";
import type { UserFilter } from "@remada/core/api/users";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "@/components/layout/list-page";
import type { PageHeadingProps } from "@/components/layout/page-heading";
import { MessagePanel } from "@/components/ui/message-panel";
import { SearchField } from "@/components/ui/search-field";
import { useUsers } from "@/hooks/queries/use-users";

import { UserCard } from "./user-card";

type UserSearchPageProps = PageHeadingProps & {
  filter: UserFilter;
  onSelect?: (user: Profile) => void;
  /** Shown when the list is empty and nothing was searched. */
  emptyState?: ReactNode;
  children?: ReactNode;
};

function openUser(user: Profile): void {
  router.navigate(`/users/${user.id}`);
}

export function UserSearchPage({
  filter,
  onSelect = openUser,
  emptyState,
  children,
  ...headingProps
}: UserSearchPageProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const query = useUsers(filter, searchText);
  const noMatch = (
    <MessagePanel icon="search-outline" title={t("users.noMatch")} hint={t("users.noMatchHint")} />
  );
  return (
    <ListPage
      {...headingProps}
      query={query}
      renderItem={(user) => <UserCard user={user} onPress={() => onSelect(user)} />}
      emptyState={searchText === "" && emptyState ? emptyState : noMatch}
    >
      <SearchField label={t("users.search")} value={searchText} onChange={setSearchText} />
      {children}
    </ListPage>
  );
}
