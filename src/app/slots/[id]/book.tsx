import type { ReactNode } from "react";

import { RecordLoader } from "@/components/layout/query-view";
import { StudentPicker } from "@/components/slot/student-picker";
import { useSlot } from "@/hooks/queries/use-schedule";
import { useRouteId } from "@/hooks/use-route-params";

export default function BookForStudentScreen(): ReactNode {
  const query = useSlot(useRouteId());
  return <RecordLoader query={query}>{(slot) => <StudentPicker slot={slot} />}</RecordLoader>;
}
