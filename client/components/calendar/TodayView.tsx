import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { calendarTypes, isTodayOver, nextCollection } from "@core/calendar/collections";
import { addDays, daysBetween } from "@core/dates";

import { useContent } from "@/hooks/useContent";
import { useNextCollectionText } from "@/hooks/useNextCollectionText";
import { useText } from "@/hooks/useText";
import { useWallClock } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";

import { Card } from "../Card";
import { Section } from "../Section";
import { TypeRow } from "../TypeRow";
import { DayCard } from "./DayCard";

export function TodayView(): ReactElement {
  const text = useText(calendarText);
  const content = useContent();
  const now = useWallClock();
  const describeNext = useNextCollectionText();
  const todayIsOver = isTodayOver(content, now);

  const upcoming = calendarTypes(content)
    .map((type) => {
      const next = nextCollection(content, type, now);
      return {
        type,
        wait: next.kind === "date" ? daysBetween(now.day, next.date) : Number.MAX_VALUE,
      };
    })
    .sort((a, b) => a.wait - b.wait);

  return (
    <>
      <DayCard testID="today-card" name={text.today} date={now.day} hero={!todayIsOver} />
      <DayCard
        testID="tomorrow-card"
        name={text.tomorrow}
        date={addDays(now.day, 1)}
        hero={todayIsOver}
      />
      {upcoming.some(({ wait }) => wait < Number.MAX_VALUE) && (
        <Section title={text.upcoming}>
          <Card testID="next-collections" style={styles.upcoming}>
            {upcoming.map(({ type }) => (
              <TypeRow key={type.id} type={type} size="small" detail={describeNext(type).text} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  upcoming: { paddingVertical: 8 },
});
