import type { ReactNode } from "react";

import { RosterImportPage } from "@/components/roster-import/roster-import-page";

export default function ImportStudentsScreen(): ReactNode {
  return <RosterImportPage />;
}
