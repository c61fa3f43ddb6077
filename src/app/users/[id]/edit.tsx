import type { ReactNode } from "react";

import { RecordLoader } from "@/components/layout/query-view";
import { EditUserForm } from "@/components/users/edit-user-form";
import { useUser } from "@/hooks/queries/use-users";
import { useRouteId } from "@/hooks/use-route-params";

export default function EditUserScreen(): ReactNode {
  const query = useUser(useRouteId());
  return <RecordLoader query={query}>{(user) => <EditUserForm user={user} />}</RecordLoader>;
}
