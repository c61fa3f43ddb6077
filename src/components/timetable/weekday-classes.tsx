import type { SlotTemplate } from "@remada/core/api/slot-templates";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StartTime } from "@/components/slot/start-time";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { MessagePanel } from "@/components/ui/message-panel";
import { Row } from "@/components/ui/stack";
import { StatusPill } from "@/components/ui/status-pill";
import { useFormatter } from "@/hooks/use-formatter";
import { joinDetails } from "@/i18n/formatters";

function TemplateCard({ template }: { template: SlotTemplate }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { first_date, last_date } = template;
  return (
    <Card
      hasChevron
      leading={<StartTime lesson={template} />}
      title={template.teacher_name ?? t("slot.noTeacher")}
      subtitle={joinDetails(
        t("counts.places", { count: template.capacity }),
        first_date && t("timetable.from", { date: formatFullDate(first_date) }),
        last_date && t("timetable.until", { date: formatFullDate(last_date) }),
      )}
      trailing={!template.active && <StatusPill tone="caution" label={t("timetable.paused")} />}
      onPress={() => router.navigate(`/timetable/${template.id}`)}
    />
  );
}

export function WeekdayClasses({
  weekday,
  templates,
}: {
  weekday: number;
  templates: SlotTemplate[];
}): ReactNode {
  const { t } = useTranslation();
  const classes = templates.filter((template) => template.weekday === weekday);
  if (classes.length === 0)
    return (
      <MessagePanel
        icon="calendar-outline"
        title={t("timetable.empty")}
        hint={t("timetable.emptyHint")}
      />
    );
  return (
    <>
      {classes.map((template) => (
        <TemplateCard key={template.id} template={template} />
      ))}
      <Row>
        <Chip
          isWrite
          icon="copy-outline"
          label={t("timetable.copyDay")}
          onPress={() => router.navigate(`/timetable/copy?weekday=${weekday}`)}
        />
      </Row>
    </>
  );
}
