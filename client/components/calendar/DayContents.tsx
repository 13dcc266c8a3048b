import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { CalendarDay } from "@core/calendar/calendarDay";
import { deadlineOf, firstCollectionFrom, isPastDeadline } from "@core/calendar/collections";
import { formatDay, formatTime } from "@core/calendar/format";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useLanguage, useText } from "@/hooks/useText";
import { useWallClock } from "@/hooks/useWallClock";
import { calendarText, emptyDayText } from "@/locales/calendar";
import { collectionText } from "@/locales/collection";

import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Box } from "../elements";
import { TypeRow } from "../TypeRow";

interface DayTypesProps {
  day: CalendarDay;
  large?: boolean;
  rowStyle?: StyleProp<ViewStyle>;
}

/** A day's types with their deadlines. A free day names the next collection instead. */
export function DayTypes({ day, large, rowStyle }: DayTypesProps): ReactElement {
  const text = useText(calendarText);
  const words = useText(collectionText);
  const language = useLanguage();
  const content = useContent();
  const now = useWallClock();

  if (day.types.length === 0) {
    const next = day.date >= now.day && firstCollectionFrom(content, day.date);
    return (
      <Box style={rowStyle}>
        <AppText variant={large ? "section" : "row"}>{emptyDayText(day, language)}</AppText>
        {next && (
          <AppText variant="note" color="secondary">
            {words.nextCollectionIs(formatDay(next, language))}
          </AppText>
        )}
      </Box>
    );
  }

  return (
    <Box style={styles.rows}>
      {day.types.map((type) => {
        const deadline = deadlineOf(content, type);
        const passed = day.date === now.day && isPastDeadline(content, type, now.time);
        const details = [
          deadline && (passed ? text.passed : words.by)(formatTime(deadline)),
          type.pickup === "onRequest" && words.byBooking,
        ];
        return (
          <TypeRow
            key={type.id}
            type={type}
            size={large ? "large" : passed ? "small" : "medium"}
            detail={details.filter(Boolean).join(" · ")}
            detailColor={passed ? "warning" : large ? "accent" : "secondary"}
            style={rowStyle}
          />
        );
      })}
    </Box>
  );
}

/** A link to each notice that changes this day. */
export function DayChanges({ day }: { day: CalendarDay }): ReactElement[] {
  const navigation = useAppNavigation();
  return day.changes.map(({ id, title }) => (
    <Banner key={id} text={title} onPress={() => navigation.navigate("Notice", { noticeId: id })} />
  ));
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
});
