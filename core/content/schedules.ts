import type { Day } from "../dates";
import type { Work } from "../work";
import type { Area, CollectionDay, ContentPackage } from "./types";

/** One area's collections: its days in order, each with its type ids in the types' order. */
export type Schedule = Record<Day, string[]>;

/** Every area's schedule, in a form that is small as JSON and is unpacked one area at a time. */
export interface ScheduleIndex {
  dates: Day[];
  /** Each distinct list of type ids that some row has. */
  typeLists: string[][];
  /** All type ids, by `sortOrder`. */
  typeOrder: string[];
  /** Each distinct schedule, as "date,typeList,date,typeList…" positions in the lists above. */
  schedules: string[];
  /** Pairs of an area id and its position in `schedules`. Areas with no rows are absent. */
  areas: [string, number][];
}

type ScheduleSource = Pick<
  ContentPackage,
  "calendarFrom" | "calendarTo" | "areas" | "wasteTypes" | "collectionDays"
>;

const ROWS_PER_STEP = 2000;

/** For each area, the id its rows are filed under. An area whose sharing leads nowhere is absent. */
export function scheduleOwners(areas: Area[]): Map<string, string> {
  const owners = new Map<string, string>();
  const sharers = new Map<string, string[]>();
  for (const { id, sameScheduleAs } of areas) {
    if (!sameScheduleAs) owners.set(id, id);
    else if (sharers.has(sameScheduleAs)) sharers.get(sameScheduleAs)!.push(id);
    else sharers.set(sameScheduleAs, [id]);
  }
  // The loop also visits the entries it adds, which follows chains and never enters a cycle.
  for (const [id, owner] of owners) sharers.get(id)?.forEach((sharer) => owners.set(sharer, owner));
  return owners;
}

export function* indexSchedules(content: ScheduleSource): Work<ScheduleIndex> {
  const dates = new Pool<Day>();
  const typeLists = new Pool<string[]>();
  const rowsByArea = new Map<string, number[]>();

  function addRow({ areaId, date, wasteTypeIds }: CollectionDay): void {
    if (date < content.calendarFrom || date > content.calendarTo) return;
    let rows = rowsByArea.get(areaId);
    if (!rows) rowsByArea.set(areaId, (rows = []));
    const typeKey = wasteTypeIds.length === 1 ? wasteTypeIds[0]! : wasteTypeIds.join("\0");
    rows.push(dates.add(date, date), typeLists.add(typeKey, wasteTypeIds));
  }

  for (let index = 0; index < content.collectionDays.length; index++) {
    if (index % ROWS_PER_STEP === 0) yield;
    addRow(content.collectionDays[index]!);
  }

  const schedules = new Pool<string>();
  const positionByOwner = new Map<string, number>();
  for (const [areaId, rows] of rowsByArea) {
    yield;
    const packed = rows.join(",");
    positionByOwner.set(areaId, schedules.add(packed, packed));
  }

  return {
    dates: dates.values,
    typeLists: typeLists.values,
    typeOrder: inSortOrder(content.wasteTypes).map((type) => type.id),
    schedules: schedules.values,
    areas: [...scheduleOwners(content.areas)].flatMap(([areaId, owner]): [string, number][] => {
      const position = positionByOwner.get(owner);
      return position === undefined ? [] : [[areaId, position]];
    }),
  };
}

/** An area's schedule, or `null` when the package has no rows for it. */
export function scheduleOf(index: ScheduleIndex, areaId: string): Schedule | null {
  const position = index.areas.find(([id]) => id === areaId)?.[1];
  return position === undefined ? null : scheduleAt(index, position);
}

/** Unpacks one of `index.schedules`, merging rows that repeat a date. */
export function scheduleAt(index: ScheduleIndex, position: number): Schedule {
  const numbers = index.schedules[position]!.split(",").map(Number);
  const idsByDate = new Map<Day, string[]>();
  for (let at = 0; at < numbers.length; at += 2) {
    const date = index.dates[numbers[at]!]!;
    idsByDate.set(date, (idsByDate.get(date) ?? []).concat(index.typeLists[numbers[at + 1]!]!));
  }
  const schedule: Schedule = {};
  for (const date of [...idsByDate.keys()].sort()) {
    const ids = idsByDate.get(date)!;
    if (ids.length > 0) schedule[date] = index.typeOrder.filter((id) => ids.includes(id));
  }
  return schedule;
}

export function inSortOrder<Entry extends { sortOrder: number }>(entries: Entry[]): Entry[] {
  return [...entries].sort((a, b) => a.sortOrder - b.sortOrder);
}

/** Keeps one value for each key and answers with its position. */
class Pool<Value> {
  readonly values: Value[] = [];
  private readonly positions = new Map<string, number>();

  add(key: string, value: Value): number {
    let position = this.positions.get(key);
    if (position === undefined) this.positions.set(key, (position = this.values.push(value) - 1));
    return position;
  }
}
