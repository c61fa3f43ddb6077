import type { TideEntry } from "@remada/core/api/tides";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteButton } from "@/components/feedback/delete-button";
import { QueryStatus } from "@/components/layout/query-view";
import { IconLine } from "@/components/ui/icon-line";
import { MessagePanel } from "@/components/ui/message-panel";
import { Panel } from "@/components/ui/panel";
import { Column, Row } from "@/components/ui/stack";
import { Typography } from "@/components/ui/typography";
import { useTides } from "@/hooks/queries/use-tides";
import { useFormatter } from "@/hooks/use-formatter";

function TideCard({ entry, isEditable }: { entry: TideEntry; isEditable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMetres } = useFormatter();
  const isHigh = entry.kind === "high";
  return (
    <Panel>
      <Row wraps>
        <Column fills>
          <Typography variant="heading">{entry.time}</Typography>
          <IconLine
            icon={isHigh ? "arrow-up-circle" : "arrow-down-circle"}
            color={isHigh ? "good" : "link"}
            text={t(`tides.kinds.${entry.kind}`)}
          />
        </Column>
        <Typography variant="heading">{formatMetres(entry.height_m, 2)}</Typography>
        {isEditable && (
          <DeleteButton
            label={t("tides.delete", { time: entry.time })}
            recordId={entry.id}
            selectCall={(api) => api.tides.delete}
            change="tides"
          />
        )}
      </Row>
    </Panel>
  );
}

export function TideList({ date, isEditable }: { date: string; isEditable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const query = useTides(date);
  return (
    <>
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <MessagePanel
          icon="water-outline"
          title={t("tides.empty")}
          hint={isEditable ? undefined : t("schedule.emptyHint")}
        />
      )}
      {query.data?.map((entry) => (
        <TideCard key={entry.id} entry={entry} isEditable={isEditable} />
      ))}
    </>
  );
}
