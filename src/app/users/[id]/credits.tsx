import { countCredits } from "@remada/core/rules/credit-rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MovementCard } from "@/components/credits/movement-card";
import { PackageList } from "@/components/credits/package-list";
import { ListPage } from "@/components/layout/list-page";
import { QueryView } from "@/components/layout/query-view";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { MessagePanel } from "@/components/ui/message-panel";
import { SectionHeading } from "@/components/ui/section-heading";
import { usePackages, useStatement } from "@/hooks/queries/use-credits";
import { useNow } from "@/hooks/use-now";
import { useRouteId } from "@/hooks/use-route-params";

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const studentId = useRouteId();
  const packagesQuery = usePackages(studentId);
  return (
    <ListPage
      title={t("credits.title")}
      subtitle={
        packagesQuery.data && t("credits.balance", { total: countCredits(packagesQuery.data, now) })
      }
      query={useStatement(studentId)}
      renderItem={(movement) => <MovementCard movement={movement} />}
      emptyState={<MessagePanel icon="receipt-outline" title={t("credits.emptyStatement")} />}
    >
      <QueryView query={packagesQuery}>
        {(packages) => <PackageList packages={packages} />}
      </QueryView>
      <SectionHeading title={t("credits.statement")} />
      <RioTimeNote />
    </ListPage>
  );
}
