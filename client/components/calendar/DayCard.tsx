import { memo, type ReactElement } from "react";

import { calendarDay } from "@core/calendar/calendarDay";
import { formatDay } from "@core/calendar/format";
import type { Day } from "@core/dates";

import { RADIUS } from "@/constants/layout";
import { useContent } from "@/hooks/useContent";
import { useLargeText } from "@/hooks/useLargeText";
import { useLanguage } from "@/hooks/useText";
import { makeStyles } from "@/hooks/useTheme";
import { describeDay } from "@/locales/calendar";

import { AppText } from "../AppText";
import { Card } from "../Card";
import { Box } from "../elements";
import { dayColor } from "./dayColor";
import { DayChanges, DayTypes } from "./DayContents";

interface DayCardProps {
  date: Day;
  /** "Today" or "Tomorrow". Without it, the date is the title. */
  name?: string;
  /** The card that matters most now. */
  hero?: boolean;
  testID: string;
}

export const DayCard = memo(function DayCard({
  date,
  name,
  hero,
  testID,
}: DayCardProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const largeText = useLargeText();
  const day = calendarDay(useContent(), date);
  const dateText = formatDay(date, language);
  const dateColor = hero ? "onHero" : dayColor(date, day.holiday);

  return (
    <Card testID={testID} style={[styles.card, hero && styles.hero]}>
      <Box accessible role="heading" aria-level={2} aria-label={describeDay(day, language, name)}>
        <Box style={styles.titles}>
          <AppText
            variant={hero && !largeText ? "tabTitle" : "section"}
            color={name && !hero ? "text" : dateColor}
          >
            {name ?? dateText}
          </AppText>
          {name && (
            <AppText variant={hero ? "row" : "label"} color={dateColor}>
              {dateText}
            </AppText>
          )}
        </Box>
        {day.notes.length > 0 && (
          <AppText variant="label" color={hero ? "onHero" : "secondary"}>
            {day.notes.join(" · ")}
          </AppText>
        )}
      </Box>
      <DayTypes day={day} large={hero} rowStyle={hero && styles.heroRow} />
      <DayChanges day={day} />
    </Card>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { gap: 12 },
  hero: {
    borderRadius: RADIUS.hero,
    borderColor: colors.hero,
    backgroundColor: colors.hero,
    boxShadow: "0 8px 16px rgba(21, 128, 61, 0.2)",
  },
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  heroRow: {
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
}));
