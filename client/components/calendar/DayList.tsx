import { useState, type ReactElement } from "react";

import { calendarDay } from "@core/calendar/calendarDay";
import { datedName } from "@core/calendar/collections";
import { formatDay } from "@core/calendar/format";
import { dayParts, type Day } from "@core/dates";

import { useContent } from "@/hooks/useContent";
import { useLargeText } from "@/hooks/useLargeText";
import { useLanguage, useText } from "@/hooks/useText";
import { makeStyles } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useWallClock";
import { calendarText, describeDay, emptyDayText } from "@/locales/calendar";
import { collectionText } from "@/locales/collection";

import { AppText } from "../AppText";
import { Card } from "../Card";
import { Box } from "../elements";
import { Touchable } from "../Touchable";
import { TypeChip } from "../TypeChip";
import { dayColor } from "./dayColor";
import { DayChanges, DayTypes } from "./DayContents";

/** A row for each day: the week, and the month when text is too large for a grid. */
export function DayList({ dates }: { dates: Day[] }): ReactElement {
  const styles = useStyles();
  const [openDate, setOpenDate] = useState<Day | null>(null);
  return (
    <Box style={styles.list}>
      {dates.map((date) => (
        // A row kept for the next week would take the click that ends a swipe by mouse.
        <DayRow
          key={date}
          date={date}
          open={date === openDate}
          onPress={() => setOpenDate(date === openDate ? null : date)}
        />
      ))}
    </Box>
  );
}

function DayRow({
  date,
  open,
  onPress,
}: {
  date: Day;
  open: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const text = useText(calendarText);
  const words = useText(collectionText);
  const language = useLanguage();
  const stacked = useLargeText();
  const isToday = useToday() === date;
  const day = calendarDay(useContent(), date);
  const color = day.published ? dayColor(date, day.holiday) : "muted";

  return (
    <Card style={[styles.card, !day.published && styles.unpublished, isToday && styles.today]}>
      <Touchable
        testID={`day-${date}`}
        aria-label={describeDay(day, language, isToday ? text.today : undefined)}
        aria-expanded={open}
        style={!stacked && styles.row}
        onPress={onPress}
      >
        <Box style={stacked ? styles.stackedDate : styles.date}>
          {isToday && (
            <AppText variant="tiny" color="accent">
              {text.today}
            </AppText>
          )}
          <AppText variant="tag" color={color}>
            {formatDay(date, language, "weekday")}
          </AppText>
          <AppText variant="section" color={color}>
            {dayParts(date).date}
          </AppText>
        </Box>
        <Box style={[styles.summary, !stacked && styles.besideDate]}>
          {day.types.map((type) => (
            <TypeChip key={type.id} type={{ ...type, name: datedName(type, words) }} />
          ))}
          {day.types.length === 0 && (
            <AppText variant="note" color="secondary">
              {emptyDayText(day, language)}
            </AppText>
          )}
          {day.notes.length > 0 && (
            <AppText
              variant="tag"
              color={day.explained ? "warning" : "danger"}
              style={styles.notes}
            >
              {day.notes.join(" · ")}
            </AppText>
          )}
        </Box>
      </Touchable>
      {open && <DayTypes day={day} />}
      <DayChanges day={day} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { gap: 8 },
  card: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  unpublished: { backgroundColor: colors.page },
  today: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  date: { minWidth: 40, alignItems: "center" },
  stackedDate: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  summary: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  besideDate: { flex: 1 },
  notes: { width: "100%" },
}));
