import { memo, useDeferredValue, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { calendarTypes, nextCollection } from "@core/calendar/collections";
import { daysBetween } from "@core/dates";

import { useContent } from "@/hooks/useContent";
import { useNextCollectionText } from "@/hooks/useNextCollectionText";
import { useText } from "@/hooks/useText";
import { useWallClock } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";

import { Card } from "../Card";
import { FadeIn } from "../FadeIn";
import { Section } from "../Section";
import { TypeRow } from "../TypeRow";
import { TodayAndTomorrow } from "./TodayAndTomorrow";

const NO_DATE = Number.MAX_VALUE;

export const TodayView = memo(function TodayView(): ReactElement {
  // The two cards are what people came for, so the list below them waits a frame.
  const cardsAreDrawn = useDeferredValue(true, false);
  return (
    <>
      <TodayAndTomorrow />
      {cardsAreDrawn && <NextCollections />}
    </>
  );
});

/** Every scheduled type's next date, soonest first. */
function NextCollections(): ReactElement | null {
  const text = useText(calendarText);
  const content = useContent();
  const now = useWallClock();
  const describeNext = useNextCollectionText();

  const upcoming = calendarTypes(content)
    .map((type) => {
      const next = nextCollection(content, type, now);
      return { type, wait: next.kind === "date" ? daysBetween(now.day, next.date) : NO_DATE };
    })
    .sort((a, b) => a.wait - b.wait);
  if (upcoming.every(({ wait }) => wait === NO_DATE)) return null;

  return (
    <FadeIn>
      <Section title={text.upcoming}>
        <Card testID="next-collections" style={styles.upcoming}>
          {upcoming.map(({ type }) => (
            <TypeRow key={type.id} type={type} size="small" detail={describeNext(type).text} />
          ))}
        </Card>
      </Section>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  upcoming: { paddingVertical: 8 },
});
