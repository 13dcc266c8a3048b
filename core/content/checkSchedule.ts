import { isDay } from "../dates";
import type { Work } from "../work";
import type { Problem } from "./problems";
import { scheduleOwners } from "./schedules";
import type { Area, CollectionDay } from "./types";

const ROWS_PER_STEP = 2000;
/** One slip in an exporter can spoil every row; the first few say all there is to say. */
const MAX_PROBLEMS = 50;

export function checkSharing(areas: Area[], problems: Problem[]): void {
  const owners = scheduleOwners(areas);
  areas.forEach((area, index) => {
    if (owners.has(area.id)) return;
    const path = `areas[${index}].sameScheduleAs`;
    problems.push({ code: "brokenSharing", path, found: area.sameScheduleAs });
  });
}

/** A plain loop: a schema library takes over ten times as long on a city's 200,000 rows. */
export function* checkCollectionDays(
  rows: unknown[],
  areas: Area[],
  typeIds: Set<string>,
  problems: Problem[],
): Work<void> {
  const areasById = new Map<unknown, Area>(areas.map((area) => [area.id, area]));
  const soundDates = new Set<unknown>();

  function faultOf(row: Partial<CollectionDay> | null): Problem | undefined {
    const area = areasById.get(row?.areaId);
    if (!row || !area) return fieldFault("unknownArea", "areaId", row?.areaId);
    if (area.sameScheduleAs) return fieldFault("sharedAndOwnRows", "areaId", area.id);
    if (!soundDates.has(row.date)) {
      if (!isDay(row.date)) return fieldFault("invalid", "date", row.date);
      soundDates.add(row.date);
    }
    const ids = row.wasteTypeIds;
    if (!Array.isArray(ids)) return fieldFault("invalid", "wasteTypeIds", ids);
    for (let at = 0; at < ids.length; at++) {
      if (!typeIds.has(ids[at]!)) return fieldFault("unknownWasteType", "wasteTypeIds", ids[at]);
    }
    return undefined;
  }

  for (let index = 0; index < rows.length && problems.length < MAX_PROBLEMS; index++) {
    if (index % ROWS_PER_STEP === 0) yield;
    const fault = faultOf(rows[index] as Partial<CollectionDay> | null);
    if (fault) problems.push({ ...fault, path: `collectionDays[${index}].${fault.path}` });
  }
}

function fieldFault(code: Problem["code"], path: string, found: unknown): Problem {
  return found === undefined ? { code: "missing", path } : { code, path, found };
}
