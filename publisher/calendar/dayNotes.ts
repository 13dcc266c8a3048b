import type { DayNote } from "@core/content/types";
import { eachDay, type Day } from "@core/dates";
import holidayJp from "@holiday-jp/holiday_jp";

import { cached } from "../collections";
import type { DateRange } from "../sheets/city";
import type { Exception } from "../sheets/exceptions";
import { inEnglish } from "../source/row";
import type { AreaOutcome } from "./planCalendar";

const HOLIDAYS: Partial<Record<Day, { name: string; name_en: string }>> = holidayJp.holidays;

/** Japan's public holidays and the exceptions' notes, by date. */
export function dayNotesFor(
  range: DateRange,
  exceptions: Exception[],
  outcomes: AreaOutcome[],
  allAreaIds: string[],
): DayNote[] {
  const audiences = new Map<Day, Map<string, Set<string>>>();
  const tell = ({ row }: Exception, day: Day, areaIds: Iterable<string>): void => {
    const texts = JSON.stringify([row.text("note"), row.english("note")]);
    const ofDay = cached(audiences, day, () => new Map<string, Set<string>>());
    const audience = cached(ofDay, texts, () => new Set());
    for (const id of areaIds) audience.add(id);
  };

  for (const exception of exceptions.filter(({ row }) => row.text("note"))) {
    if (exception.action === "cancel" && !exception.typeIds) {
      // A break is news on each of its days, with or without a collection.
      for (const day of exception.days) tell(exception, day, exception.areaIds ?? allAreaIds);
      continue;
    }
    // "Moved from 1 January" would mislead an area in which nothing moved.
    for (const { changed, areaIds } of outcomes) {
      changed.get(exception)?.forEach((day) => tell(exception, day, areaIds));
    }
  }

  return eachDay(range.from, range.to).flatMap((date) => {
    const notes = [...(audiences.get(date) ?? [])].map(([texts, audience]): DayNote => {
      const [text, english] = JSON.parse(texts) as [string, string];
      const areaIds =
        audience.size < allAreaIds.length ? allAreaIds.filter((id) => audience.has(id)) : undefined;
      return { date, text, areaIds, translations: inEnglish({ text: english }) };
    });
    const holiday = HOLIDAYS[date];
    if (!holiday) return notes;
    const translations = inEnglish({ text: holiday.name_en });
    return [{ date, text: holiday.name, holiday: true, translations }, ...notes];
  });
}
