import { getBookingWindow, getWeekday, listDates } from "@remada/core/rio-time";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ControlSurface } from "@/components/ui/control-surface";
import { DatePrompt } from "@/components/ui/date-prompt";
import { HorizontalScroller } from "@/components/ui/horizontal-scroller";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Dot } from "@/components/ui/status-pill";
import { Typography } from "@/components/ui/typography";
import { useFormatter } from "@/hooks/use-formatter";
import { useNow, useToday } from "@/hooks/use-now";
import { radius, space } from "@/theme/metrics";

type DayButtonProps = {
  date: string;
  isSelected: boolean;
  isClosed: boolean;
  hasLesson: boolean;
  onPress: () => void;
};

function DayButton({ date, isSelected, isClosed, hasLesson, onPress }: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatShortWeekday } = useFormatter();
  const isToday = useToday() === date;
  const textStyle = isClosed && styles.closedText;
  const label = [
    formatDay(date),
    isClosed && t("schedule.closedDay"),
    hasLesson && t("slot.yourLesson"),
  ];
  return (
    <ControlSurface
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(", ")}
      isAccent={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      <Typography variant="caption" color={isSelected ? "ink" : "muted"} style={textStyle}>
        {isToday ? t("common.today") : formatShortWeekday(getWeekday(date))}
      </Typography>
      <Typography variant="heading" color={isSelected ? "ink" : "text"} style={textStyle}>
        {Number(date.slice(8))}
      </Typography>
      <View style={styles.marker}>{hasLesson && <Dot color={isSelected ? "ink" : "text"} />}</View>
    </ControlSurface>
  );
}

type DayStripProps = {
  selectedDate: string;
  onSelect: (date: string) => void;
  closedDates?: string[];
  lessonDates?: string[];
  /** Adds a calendar button for dates outside the window. */
  calendar?: { maximumDate?: string };
};

export function DayStrip({
  selectedDate,
  onSelect,
  closedDates = [],
  lessonDates = [],
  calendar,
}: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const window = getBookingWindow(useNow());
  const windowDates = listDates(window.date, window.to);
  const dates = windowDates.includes(selectedDate) ? windowDates : [selectedDate, ...windowDates];

  return (
    <>
      <HorizontalScroller>
        {calendar && (
          <ControlSurface
            aria-label={t("schedule.otherDate")}
            onPress={() => setIsPicking(true)}
            style={styles.day}
          >
            <Icon name="calendar-outline" size={22} />
          </ControlSurface>
        )}
        <Row role="radiogroup" aria-label={t("fields.date")} gap="sm">
          {dates.map((date) => (
            <DayButton
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isClosed={closedDates.includes(date)}
              hasLesson={lessonDates.includes(date)}
              onPress={() => onSelect(date)}
            />
          ))}
        </Row>
      </HorizontalScroller>
      {isPicking && (
        <DatePrompt
          {...calendar}
          label={t("schedule.otherDate")}
          value={selectedDate}
          onSelect={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: "column",
    gap: 0,
    minWidth: 52,
    padding: space.sm,
    borderRadius: radius.panel,
  },
  closedText: { textDecorationLine: "line-through" },
  marker: { height: 10, justifyContent: "flex-end" },
});
