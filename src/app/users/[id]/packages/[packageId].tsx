import type { ReactNode } from "react";

import { PackageCorrectionForm } from "@/components/credits/package-correction-form";
import { RecordLoader } from "@/components/layout/query-view";
import { usePackages } from "@/hooks/queries/use-credits";
import { selectQueryItem } from "@/hooks/queries/use-screen-query";
import { useRouteId } from "@/hooks/use-route-params";

export default function CorrectPackageScreen(): ReactNode {
  const query = selectQueryItem(usePackages(useRouteId()), useRouteId("packageId"));
  return (
    <RecordLoader query={query}>
      {(lessonPackage) => <PackageCorrectionForm lessonPackage={lessonPackage} />}
    </RecordLoader>
  );
}
