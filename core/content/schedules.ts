import type { Day } from "../dates";
import type { Work } from "../work";
import type { Area, ContentPackage } from "./types";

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

/** A list of type ids in a tree of them, which finds a row's list without building a key. */
interface TypeListNode {
  position?: string;
  longer: Map<string, TypeListNode>;
}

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
  const { collectionDays, calendarFrom, calendarTo } = content;
  const dates: Day[] = [];
  const typeLists: string[][] = [];
  // Positions are kept as text, which joins faster than numbers.
  const datePositions = new Map<Day, string>();
  const emptyList: TypeListNode = { longer: new Map() };
  const rowsByArea = new Map<string, string[]>();

  function addRows(start: number, end: number): void {
    let lastAreaId: string | undefined;
    let rows: string[] = [];
    for (let index = start; index < end; index++) {
      const { areaId, date, wasteTypeIds } = collectionDays[index]!;
      let datePosition = datePositions.get(date);
      if (datePosition === undefined) {
        if (date < calendarFrom || date > calendarTo) continue;
        datePositions.set(date, (datePosition = String(dates.push(date) - 1)));
      }
      let list = emptyList;
      for (let at = 0; at < wasteTypeIds.length; at++) {
        list = list.longer.get(wasteTypeIds[at]!) ?? lengthen(list, wasteTypeIds[at]!);
      }
      list.position ??= String(typeLists.push(wasteTypeIds) - 1);
      // An area's rows usually stand together.
      if (areaId !== lastAreaId) {
        lastAreaId = areaId;
        rows = rowsByArea.get(areaId) ?? [];
        rowsByArea.set(areaId, rows);
      }
      rows.push(datePosition, list.position);
    }
  }

  for (let start = 0; start < collectionDays.length; start += ROWS_PER_STEP) {
    yield;
    addRows(start, Math.min(start + ROWS_PER_STEP, collectionDays.length));
  }

  const schedules = new Map<string, number>();
  const positionByOwner = new Map<string, number>();
  for (const [areaId, rows] of rowsByArea) {
    yield;
    const packed = rows.join(",");
    if (!schedules.has(packed)) schedules.set(packed, schedules.size);
    positionByOwner.set(areaId, schedules.get(packed)!);
  }

  return {
    dates,
    typeLists,
    typeOrder: inSortOrder(content.wasteTypes).map((type) => type.id),
    schedules: [...schedules.keys()],
    areas: [...scheduleOwners(content.areas)].flatMap(([areaId, owner]): [string, number][] => {
      const position = positionByOwner.get(owner);
      return position === undefined ? [] : [[areaId, position]];
    }),
  };
}

function lengthen(list: TypeListNode, typeId: string): TypeListNode {
  const longer: TypeListNode = { longer: new Map() };
  list.longer.set(typeId, longer);
  return longer;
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
