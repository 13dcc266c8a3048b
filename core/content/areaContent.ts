import type { Language } from "../language";
import type { Work } from "../work";
import { localize } from "./localize";
import {
  indexSchedules,
  inSortOrder,
  scheduleOf,
  type Schedule,
  type ScheduleIndex,
} from "./schedules";
import type { Area, ContentPackage, DayNote, Notice, PackageHeader, WasteType } from "./types";

interface CalendarParts extends PackageHeader {
  /** In `sortOrder`. */
  wasteTypes: ShownWasteType[];
  /** Newest first. */
  notices: Notice[];
  dayNotes: DayNote[];
  /** How many faulty records the package lost on arrival. */
  skippedCount: number;
}

/** A package without its items and FAQs, and with its rows packed. */
export interface CityContent extends CalendarParts {
  areas: Area[];
  scheduleIndex: ScheduleIndex;
}

/** What one area's residents see. Its size does not depend on the size of the city. */
export interface AreaContent extends CalendarParts {
  /** `null` when none is chosen, or the package lacks the chosen one. */
  area: Area | null;
  /** `null` when the package has no rows for the area. */
  schedule: Schedule | null;
}

export interface ShownWasteType extends WasteType {
  /** Set when `name` is a translation: bags and signs use the original. */
  originalName?: string;
}

export function* cityContentOf(content: ContentPackage, skippedCount = 0): Work<CityContent> {
  const { collectionDays: _rows, items: _items, faqs: _faqs, ...rest } = content;
  return {
    ...rest,
    wasteTypes: inSortOrder(content.wasteTypes),
    notices: [...content.notices].sort(
      (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
    ),
    dayNotes: content.dayNotes ?? [],
    skippedCount,
    scheduleIndex: yield* indexSchedules(content),
  };
}

export function areaContentOf(city: CityContent, areaId: string | null): AreaContent {
  const { areas, scheduleIndex, ...rest } = city;
  const area = areas.find(({ id }) => id === areaId) ?? null;
  const forArea = <Entry extends { areaIds?: string[] }>(entries: Entry[]): Entry[] =>
    entries
      .filter(({ areaIds }) => !areaIds?.length || (area !== null && areaIds.includes(area.id)))
      .map((entry) => ({ ...entry, areaIds: undefined }));
  return {
    ...rest,
    area,
    schedule: area && scheduleOf(scheduleIndex, area.id),
    notices: forArea(city.notices),
    dayNotes: forArea(city.dayNotes),
  };
}

export function localizeAreaContent(content: AreaContent, language: Language): AreaContent {
  return {
    ...content,
    city: content.city && localize(content.city, language),
    area: content.area && localize(content.area, language),
    wasteTypes: content.wasteTypes.map((type) => {
      const shown = localize(type, language);
      return shown.name === type.name ? shown : { ...shown, originalName: type.name };
    }),
    notices: content.notices.map((notice) => localize(notice, language)),
    dayNotes: content.dayNotes.map((note) => localize(note, language)),
  };
}
