import type { ReactElement } from "react";

import type { Month } from "@core/dates";

import { useLargeText } from "@/hooks/useLargeText";
import { useText } from "@/hooks/useText";
import { calendarText } from "@/locales/calendar";
import { CALENDAR_VIEWS, type CalendarView } from "@/navigation/routes";

import { SegmentedControl } from "../SegmentedControl";
import { CalendarBanners } from "./CalendarBanners";
import { CalendarHeader } from "./CalendarHeader";
import { ChangeBanner } from "./ChangeBanner";

interface CalendarTopProps {
  view: CalendarView;
  /** The month that Print starts on. */
  month: Month;
  onView: (view: CalendarView) => void;
}

/** What stands above each of the three views. */
export function CalendarTop({ view, month, onView }: CalendarTopProps): ReactElement {
  const text = useText(calendarText);
  const largeText = useLargeText();
  return (
    <>
      <CalendarHeader month={month} />
      <SegmentedControl
        label={text.viewsLabel}
        segments={CALENDAR_VIEWS.map((value) => ({
          value,
          label: text.views[value],
          testID: `view-${value}`,
        }))}
        value={view}
        onChange={onView}
      />
      <CalendarBanners />
      <ChangeBanner only={largeText && view === "today" ? "imminent" : undefined} />
    </>
  );
}
