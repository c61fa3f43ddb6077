import type { ReactNode } from "react";

import { RecordLoader } from "@/components/layout/query-view";
import { EditTemplateForm } from "@/components/timetable/edit-template-form";
import { selectQueryItem } from "@/hooks/queries/use-screen-query";
import { useTemplates } from "@/hooks/queries/use-timetable";
import { useRouteId } from "@/hooks/use-route-params";

export default function EditClassScreen(): ReactNode {
  const query = selectQueryItem(useTemplates(), useRouteId());
  return (
    <RecordLoader query={query}>
      {(template) => <EditTemplateForm template={template} />}
    </RecordLoader>
  );
}
