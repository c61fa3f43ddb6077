import type { ReactNode } from "react";

import { RecordGate } from "@/components/layout/query-view";
import { StudentPicker } from "@/components/slot/student-picker";
import { useSlot } from "@/hooks/queries/use-schedule";
import { useRouteId } from "@/hooks/use-route-params";

export default function BookForStudentScreen(): ReactNode {
  const query = useSlot(useRouteId());
  return <RecordGate query={query}>{(slot) => <StudentPicker slot={slot} />}</RecordGate>;
}
