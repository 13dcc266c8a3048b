import { memo, type ReactElement } from "react";

import { isTodayOver } from "@core/calendar/collections";
import { addDays } from "@core/dates";

import { useContent } from "@/hooks/useContent";
import { useLargeText } from "@/hooks/useLargeText";
import { useText } from "@/hooks/useText";
import { useWallClock } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";

import { ChangeBanner } from "./ChangeBanner";
import { DayCard } from "./DayCard";

export const TodayAndTomorrow = memo(function TodayAndTomorrow(): ReactElement[] {
  const text = useText(calendarText);
  const now = useWallClock();
  const todayIsOver = isTodayOver(useContent(), now);
  const largeText = useLargeText();
  const cards = [
    { testID: "today-card", name: text.today, date: now.day, hero: !todayIsOver },
    { testID: "tomorrow-card", name: text.tomorrow, date: addDays(now.day, 1), hero: todayIsOver },
  ].map((card) => <DayCard key={card.testID} {...card} />);
  if (!largeText) return cards;

  // At large text one card fills the screen, so the one that matters goes before the rest.
  if (todayIsOver) cards.reverse();
  cards.splice(1, 0, <ChangeBanner key="changes" only="unread" />);
  return cards;
});
