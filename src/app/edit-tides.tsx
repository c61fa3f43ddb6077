import { addDays } from "@remada/core/rio-time";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/layout/page";
import { TideForm } from "@/components/tides/tide-form";
import { TideList } from "@/components/tides/tide-list";
import { IconButton } from "@/components/ui/button";
import { useFormatter } from "@/hooks/use-formatter";
import { useRouteDate } from "@/hooks/use-route-params";

export default function EditTidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const [date, setDate] = useState(useRouteDate());
  const dayButtons = (
    <>
      <IconButton
        icon="chevron-back"
        label={t("tides.previousDay")}
        onPress={() => setDate(addDays(date, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t("tides.nextDay")}
        onPress={() => setDate(addDays(date, 1))}
      />
    </>
  );
  return (
    <Page title={t("tides.edit")} subtitle={formatFullDate(date)} actions={dayButtons}>
      <TideForm date={date} />
      <TideList isEditable date={date} />
    </Page>
  );
}
