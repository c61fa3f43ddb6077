import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListPage } from "@/components/layout/list-page";
import { RioTimeNote } from "@/components/schedule/rio-time-note";
import { Card } from "@/components/ui/card";
import { useAccountEvents, useUser } from "@/hooks/queries/use-users";
import { useFormatter } from "@/hooks/use-formatter";
import { useRouteId } from "@/hooks/use-route-params";
import { joinDetails } from "@/i18n/formatters";

export default function AccountHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const userId = useRouteId();
  return (
    <ListPage
      title={t("users.history")}
      subtitle={useUser(userId).data?.name}
      query={useAccountEvents(userId)}
      renderItem={({ kind, changed_fields, created_at, actor_name }) => (
        <Card
          title={t(`users.events.${kind}`, {
            fields: changed_fields.map((field) => t(`fields.${field}`)).join(", "),
          })}
          subtitle={joinDetails(formatInstant(created_at), actor_name ?? t("users.serverCommand"))}
        />
      )}
    >
      <RioTimeNote />
    </ListPage>
  );
}
