import type { ReactNode } from "react";

import { RecordLoader } from "@/components/layout/query-view";
import { SlotDetail } from "@/components/slot/slot-detail";
import { useSlot } from "@/hooks/queries/use-schedule";
import { useRouteId } from "@/hooks/use-route-params";

export default function SlotDetailScreen(): ReactNode {
  const query = useSlot(useRouteId());
  return (
    <RecordLoader query={query}>{(slot) => <SlotDetail slot={slot} query={query} />}</RecordLoader>
  );
}
