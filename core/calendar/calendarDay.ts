import type { AreaContent, ShownWasteType } from "../content/areaContent";
import type { Notice } from "../content/types";
import type { Day } from "../dates";

/** All that the package says about one date in one area. */
export interface CalendarDay {
  date: Day;
  /** When false, an empty `types` means "not known", never "no collection". */
  published: boolean;
  types: ShownWasteType[];
  notes: string[];
  holiday: boolean;
  /** Whether a note other than a holiday's name explains the day. */
  explained: boolean;
  /** Explained, and with no collection: a break such as the year end. */
  paused: boolean;
  /** The schedule-change notices that name this date. */
  changes: Notice[];
}

export function isPublished(content: AreaContent, date: Day): boolean {
  return content.schedule !== null && date >= content.calendarFrom && date <= content.calendarTo;
}

export function typesOn(content: AreaContent, date: Day): ShownWasteType[] {
  const ids = content.schedule?.[date];
  return ids ? content.wasteTypes.filter((type) => ids.includes(type.id)) : [];
}

export function calendarDay(content: AreaContent, date: Day): CalendarDay {
  const notes = content.dayNotes.filter((note) => note.date === date);
  const published = isPublished(content, date);
  const types = typesOn(content, date);
  const explained = notes.some((note) => !note.holiday && note.text);
  return {
    date,
    published,
    types,
    notes: [...new Set(notes.map((note) => note.text).filter(Boolean))],
    holiday: notes.some((note) => note.holiday),
    explained,
    paused: published && explained && types.length === 0,
    changes: content.notices.filter(
      (notice) => notice.category === "scheduleChange" && notice.affectedDates?.includes(date),
    ),
  };
}
