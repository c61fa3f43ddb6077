import type { ReactNode } from "react";

import { RecordLoader } from "@/components/layout/query-view";
import { UserDetail } from "@/components/users/user-detail";
import { useUser } from "@/hooks/queries/use-users";
import { useRouteId } from "@/hooks/use-route-params";

export default function UserDetailScreen(): ReactNode {
  const query = useUser(useRouteId());
  return <RecordLoader query={query}>{(user) => <UserDetail user={user} />}</RecordLoader>;
}
