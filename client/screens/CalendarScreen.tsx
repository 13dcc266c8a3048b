import { useCallback, useEffect, useMemo, useRef, type ReactElement } from "react";
import type { ScrollView, View } from "react-native";

import { addDays, daysBetween, isDay, monthOf, type Day } from "@core/dates";

import { CalendarTop } from "@/components/calendar/CalendarTop";
import { PeriodView } from "@/components/calendar/PeriodView";
import { scrollToCard } from "@/components/calendar/scrollToCard";
import { TodayView } from "@/components/calendar/TodayView";
import { ScrollScreen } from "@/components/ScrollScreen";
import { useCalendarPlace } from "@/hooks/useCalendarPlace";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useToday } from "@/hooks/useWallClock";
import { CALENDAR_VIEWS, type CalendarView, type ScreenProps } from "@/navigation/routes";

/** A link can name any year, and a week in the year 9999 has days that cannot be written. */
const FARTHEST_DAYS = 36_500;

const isWithinReach = (date: unknown, today: Day): date is Day =>
  isDay(date) && Math.abs(daysBetween(today, date)) < FARTHEST_DAYS;

export function CalendarScreen(props: ScreenProps<"Calendar">): ReactElement {
  const today = useToday();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const [place, setPlace] = useCalendarPlace(props);
  const date = isWithinReach(place.date, today) ? place.date : today;
  const isNear = date === today || date === addDays(today, 1);
  const view = CALENDAR_VIEWS.find((name) => name === place.view) ?? (isNear ? "today" : "month");

  const showDate = useCallback(
    (chosen: Day | undefined) => setPlace({ view, date: chosen }),
    [setPlace, view],
  );

  const selectDay = useCallback(
    (chosen: Day) => setPlace({ view, date: chosen, isAskedFor: true }),
    [setPlace, view],
  );

  // Made anew for each place, so that a second tap on the same day scrolls again.
  const revealDay = useMemo(() => {
    if (!place.isAskedFor) return undefined;
    return (card: View) => scroller.current && scrollToCard(scroller.current, card, animated);
  }, [place, animated]);

  useEffect(() => {
    // Left where an earlier link scrolled it, Home could open on tomorrow's card.
    if (view === "today" && place.isAskedFor) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [view, place]);

  function showView(chosen: CalendarView): void {
    // Week and Month keep each other's place. Passing through Today returns both to now.
    setPlace({ view: chosen, date: view === "today" ? undefined : place.date });
  }

  return (
    // Each day starts from the top, also when it begins while another tab is open.
    <ScrollScreen key={today} ref={scroller} refreshable>
      <CalendarTop view={view} month={monthOf(view === "today" ? today : date)} onView={showView} />
      {view === "today" ? (
        <TodayView />
      ) : (
        <PeriodView
          unit={view}
          date={date}
          onDate={showDate}
          onSelect={selectDay}
          revealDay={revealDay}
        />
      )}
    </ScrollScreen>
  );
}
