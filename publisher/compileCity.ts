import type { CollectionDay, ContentPackage } from "@core/content/types";

import { checkExceptions } from "./calendar/checkExceptions";
import { dayNotesFor } from "./calendar/dayNotes";
import { planCalendar } from "./calendar/planCalendar";
import { addReadings } from "./readings";
import type { Report } from "./report";
import { AreaNames } from "./sheets/areaNames";
import { readCity } from "./sheets/city";
import { readExceptions } from "./sheets/exceptions";
import { readFaqs } from "./sheets/faqs";
import { readItems } from "./sheets/items";
import { readNotices } from "./sheets/notices";
import { readSchedule } from "./sheets/schedule";
import { readWasteTypes, type WasteTypeSheet } from "./sheets/wasteTypes";
import type { Source } from "./source/readSource";

/** A package before it is given a version. */
export type CityContent = Omit<ContentPackage, "version" | "generatedAt">;

/**
 * The content that the sheets describe, or `undefined` when the report holds an error. Every
 * sheet is read whatever the others hold, so that one run shows all there is to fix.
 */
export async function compileCity(
  source: Source,
  report: Report,
): Promise<CityContent | undefined> {
  const { city, range, deadlineTime } = readCity(source.city, report);
  const typeSheet = readWasteTypes(source.wasteTypes, deadlineTime, report);
  const types = typeSheet?.names;
  const planned = source.schedule && types && readSchedule(source.schedule, types, range, report);
  const areas = planned?.map(({ area }) => area);
  for (const area of areas ?? []) area.districtName ||= city.name;
  const areaNames = areas && new AreaNames(areas);
  const exceptionSheet = readExceptions(source.exceptions, types, areaNames, report);
  const items = readItems(source.items, types, report);
  const faqs = readFaqs(source.faqs, types, items, report);
  const notices = readNotices(source.notices, city, areaNames, report);
  if (!range || !typeSheet || !planned || !areas) return undefined;

  const wasteTypes = typeSheet.types.map(({ type }) => type);
  const calendar = planCalendar(planned, exceptionSheet, wasteTypes, range, report);
  if (!calendar) return undefined;
  const { exceptions } = exceptionSheet;
  if (planned.every((area) => area.sound)) checkExceptions(exceptions, calendar.outcomes, range);
  if (report.hasErrors) return undefined;

  warnAboutTypes(typeSheet, calendar.collectionDays);
  const derived = await addReadings(areas, items);
  if (derived > 0) report.warn("derivedReadings", {}, { count: derived });
  const areaIds = areas.map((area) => area.id);
  return {
    calendarFrom: range.from,
    calendarTo: range.to,
    city,
    calendarFeeds: true,
    areas,
    wasteTypes,
    collectionDays: calendar.collectionDays,
    items,
    faqs,
    notices,
    dayNotes: dayNotesFor(range, exceptions, calendar.outcomes, areaIds),
  };
}

function warnAboutTypes({ types }: WasteTypeSheet, collectionDays: CollectionDay[]): void {
  const collected = new Set([...new Set(collectionDays.map((row) => row.wasteTypeIds))].flat());
  for (const { type, row } of types) {
    if (!collected.has(type.id)) {
      if ((type.pickup ?? "scheduled") === "scheduled") row.warn("typeWithoutDates", "name");
    } else if (type.pickup === "notCollected") row.warn("notCollectedWithDates", "name");
    else if (!type.deadlineTime) row.warn("noDeadline", "name");
  }
}
