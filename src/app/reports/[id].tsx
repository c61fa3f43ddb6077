import type { ReactNode } from "react";

import { RecordLoader } from "@/components/layout/query-view";
import { ReportForm } from "@/components/reports/report-form";
import { useReports } from "@/hooks/queries/use-reports";
import { selectQueryItem } from "@/hooks/queries/use-screen-query";
import { useRouteId } from "@/hooks/use-route-params";

export default function EditReportScreen(): ReactNode {
  const query = selectQueryItem(useReports(), useRouteId());
  return <RecordLoader query={query}>{(report) => <ReportForm report={report} />}</RecordLoader>;
}
