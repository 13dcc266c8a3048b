import type { WallClock } from "../clock";
import type { AreaContent, ShownWasteType } from "../content/areaContent";
import type { WasteType } from "../content/types";
import { addDays, type Day, type Time } from "../dates";
import { isPublished, typesOn } from "./calendarDay";

/** When a type next goes out in the resident's area, or why no date can be given. */
export type NextCollection =
  | { kind: "date"; date: Day; byBooking: boolean }
  | { kind: "onRequest" | "notCollected" | "unpublished" };

/** Whether a type goes out on its day with nothing to arrange first. */
export function isScheduled({ pickup = "scheduled" }: WasteType): boolean {
  return pickup === "scheduled";
}

/** A type's name where it stands on a date, which for some types holds only with a booking. */
export function datedName({ name, pickup }: WasteType, words: { byBooking: string }): string {
  return pickup === "onRequest" ? `${name} (${words.byBooking})` : name;
}

/** The types that have a date in this area. */
export function datedTypes(content: AreaContent): ShownWasteType[] {
  const ids = new Set(Object.values(content.schedule ?? {}).flat());
  return content.wasteTypes.filter((type) => ids.has(type.id));
}

/** The types that have a deadline, a next date and an alert switch. */
export function calendarTypes(content: AreaContent): ShownWasteType[] {
  const dated = datedTypes(content);
  return content.wasteTypes.filter((type) => isScheduled(type) || dated.includes(type));
}

export function deadlineOf(content: AreaContent, type: WasteType): Time | null {
  return content.area?.deadlineTime || type.deadlineTime || null;
}

export function isPastDeadline(content: AreaContent, type: WasteType, time: Time): boolean {
  const deadline = deadlineOf(content, type);
  return deadline !== null && time > deadline;
}

/** Whether tomorrow now matters more: today's deadlines, or on a free day tomorrow's, have gone by. */
export function isTodayOver(content: AreaContent, now: WallClock): boolean {
  const today = typesOn(content, now.day);
  const types = today.length > 0 ? today : typesOn(content, addDays(now.day, 1));
  return types.length > 0 && types.every((type) => isPastDeadline(content, type, now.time));
}

/**
 * The first collection on or after `start`, by default of any type that needs no booking. Before the
 * published range there is no answer: an earlier one may exist that the package does not hold.
 */
export function firstCollectionFrom(
  content: AreaContent,
  start: Day,
  types: WasteType[] = content.wasteTypes.filter(({ pickup }) => pickup !== "onRequest"),
): Day | null {
  if (!isPublished(content, start)) return null;
  for (const date in content.schedule) {
    const ids = content.schedule[date]!;
    if (date >= start && types.some(({ id }) => ids.includes(id))) return date;
  }
  return null;
}

/** Today until the deadline passes, then the following date. */
export function nextCollection(
  content: AreaContent,
  type: WasteType,
  now: WallClock,
): NextCollection {
  const start = isPastDeadline(content, type, now.time) ? addDays(now.day, 1) : now.day;
  const date = firstCollectionFrom(content, start, [type]);
  if (date) return { kind: "date", date, byBooking: type.pickup === "onRequest" };
  return { kind: !type.pickup || type.pickup === "scheduled" ? "unpublished" : type.pickup };
}
