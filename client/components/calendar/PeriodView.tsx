import { memo, type ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

import { formatDay } from "@core/calendar/format";
import { adjacentPeriod, periodStart, weekFrom, type PeriodUnit } from "@core/calendar/periods";
import { addDays, eachDay, lastDayOf, monthOf, type Day } from "@core/dates";

import { useContent } from "@/hooks/useContent";
import { useLargeText, useMonthGridFits } from "@/hooks/useLargeText";
import { useSwipe } from "@/hooks/useSwipe";
import { useLanguage, useText } from "@/hooks/useText";
import { useToday } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";

import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { Box } from "../elements";
import { IconButton } from "../IconButton";
import { DayList } from "./DayList";
import { MonthView } from "./MonthView";
import { SelectedDay, type SelectedDayProps } from "./SelectedDay";

interface PeriodViewProps {
  unit: PeriodUnit;
  date: Day;
  /** `undefined` follows today. */
  onDate: (date: Day | undefined) => void;
  /** A day of the month grid was tapped. */
  onSelect: (date: Day) => void;
  /** Set when a tap or a link asked for the date itself. */
  revealDay: SelectedDayProps["reveal"];
}

// Browsers would otherwise take a sideways drag as scrolling or as selecting text.
const SWIPEABLE = Platform.select({
  web: { touchAction: "pan-y pinch-zoom", userSelect: "none" } as ViewStyle,
});

/** The week or the month around a date, with arrows and swipes that stop at the published range. */
export const PeriodView = memo(function PeriodView({
  unit,
  date,
  onDate,
  onSelect,
  revealDay,
}: PeriodViewProps): ReactElement {
  const text = useText(calendarText);
  const language = useLanguage();
  const content = useContent();
  const today = useToday();
  const largeText = useLargeText();
  const gridFits = useMonthGridFits();

  const start = periodStart(unit, date);
  const current = periodStart(unit, today);
  const neighbours = {
    [-1]: adjacentPeriod(content, unit, date, -1),
    1: adjacentPeriod(content, unit, date, 1),
  };
  const title =
    unit === "month"
      ? formatDay(start, language, "month")
      : [start, addDays(start, 6)]
          .map((day) => formatDay(day, language, "monthAndDate"))
          .join(largeText ? " –\n" : " – ");

  function move(step: -1 | 1): void {
    const target = neighbours[step];
    if (target) onDate(target === current ? undefined : target);
  }
  const swipe = useSwipe(move);

  return (
    <View testID="period" style={[styles.period, SWIPEABLE]} {...swipe}>
      <Box style={styles.bar}>
        <IconButton
          testID="previous-period"
          icon="chevron-left"
          label={text.previous[unit]}
          disabled={!neighbours[-1]}
          onPress={() => move(-1)}
        />
        <Box style={styles.middle}>
          <AppText variant="section" heading={2} aria-live="polite" style={styles.title}>
            {title}
          </AppText>
          {start !== current && (
            <Chip
              label={text.today}
              aria-label={text.backToToday}
              onPress={() => onDate(undefined)}
            />
          )}
        </Box>
        <IconButton
          testID="next-period"
          icon="chevron-right"
          label={text.next[unit]}
          disabled={!neighbours[1]}
          onPress={() => move(1)}
        />
      </Box>
      {unit === "week" && <DayList dates={weekFrom(start)} />}
      {unit === "month" && gridFits && (
        <MonthView selected={date} onSelect={onSelect} revealDay={revealDay} />
      )}
      {unit === "month" && !gridFits && (
        <>
          {/* The day that a link asked for could be many screens down the list. */}
          {(date !== start || revealDay) && <SelectedDay date={date} reveal={revealDay} />}
          <DayList dates={eachDay(start, lastDayOf(monthOf(start)))} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  period: { gap: 12 },
  bar: { flexDirection: "row", alignItems: "flex-start", gap: 4 },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    columnGap: 8,
  },
  title: { textAlign: "center" },
});
