import type { ReactNode } from "react";

import { RecordGate } from "@/components/layout/query-view";
import { EditTemplateForm } from "@/components/timetable/edit-template-form";
import { selectQueryItem } from "@/hooks/queries/use-screen-query";
import { useTemplates } from "@/hooks/queries/use-timetable";
import { useRouteId } from "@/hooks/use-route-params";

export default function EditClassScreen(): ReactNode {
  const query = selectQueryItem(useTemplates(), useRouteId());
  return (
    <RecordGate query={query}>{(template) => <EditTemplateForm template={template} />}</RecordGate>
  );
}
