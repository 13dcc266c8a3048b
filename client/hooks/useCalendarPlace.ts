import { useEffect, useState, type Dispatch, type SetStateAction } from "react";

import type { ScreenProps } from "@/navigation/routes";

import { afterPaint } from "./afterPaint";
import { useToday } from "./useWallClock";

export interface CalendarPlace {
  view?: string;
  date?: string;
  /** A tap or a link asked for this very day, not only for its month. */
  isAskedFor?: boolean;
}

/** Notices and alerts link to a date alone. The calendar writes its own dates with their view. */
const linkedPlace = (params: CalendarPlace = {}): CalendarPlace => ({
  ...params,
  isAskedFor: params.date !== undefined && params.view === undefined,
});

/**
 * The calendar's view and date. They are kept in the route, for links, but written there only
 * after they are drawn: a change of route draws every navigator again.
 */
export function useCalendarPlace({
  route,
  navigation,
}: ScreenProps<"Calendar">): [CalendarPlace, Dispatch<SetStateAction<CalendarPlace>>] {
  const linked = linkedPlace(route.params);
  const [place, setPlace] = useState(linked);
  const [seenParams, setSeenParams] = useState(route.params);
  const today = useToday();
  const [seenToday, setSeenToday] = useState(today);
  const isInRoute = place.view === route.params?.view && place.date === route.params?.date;

  if (route.params !== seenParams) {
    setSeenParams(route.params);
    // A link or a tapped alert has moved the calendar.
    if (!isInRoute || linked.isAskedFor) setPlace(linked);
  }

  if (today !== seenToday) {
    setSeenToday(today);
    // Left on a day that has since gone by, Home would open on that day's bins.
    if (place.date && place.date < today) setPlace({ view: place.view });
  }

  useEffect(() => {
    if (!isInRoute)
      return afterPaint(() => navigation.setParams({ view: place.view, date: place.date }));
  }, [isInRoute, place, navigation]);

  return [place, setPlace];
}
