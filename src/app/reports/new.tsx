import type { ReactNode } from "react";

import { ReportForm } from "@/components/reports/report-form";

export default function NewReportScreen(): ReactNode {
  return <ReportForm />;
}
