import type { Area } from "@core/content/types";

import { cached, groupBy } from "../collections";
import { LIMITS } from "../limits";
import type { Place, Report } from "../report";
import type { Grid } from "../source/grid";
import { openTable } from "../source/table";
import { SCHEDULE } from "../source/vocabulary";
import { nameKey } from "../values/text";
import { areaOfRow } from "./areaOfRow";
import { checkAreaIsWhole, checkAreasApart, checkIdIsOnEveryRow } from "./checkAreas";
import type { DateRange } from "./city";
import { collectionReader, type Collection } from "./collectionsOfRow";
import { givenId, idFromNames, IdRegister } from "./ids";
import { readLayout, type ScheduleLayout, type ScheduleRow } from "./scheduleLayout";
import type { TypeNames } from "./typeNames";

export interface PlannedArea {
  area: Area;
  /** The cell that names it. */
  place: Place;
  collections: Collection[];
  /** False when one of its cells has been reported, so that its calendar is not known. */
  sound: boolean;
}

/** `undefined` when the sheet cannot be used. */
export function readSchedule(
  grid: Grid,
  names: TypeNames,
  range: DateRange | undefined,
  report: Report,
): PlannedArea[] | undefined {
  const table = openTable(grid, SCHEDULE, report);
  const layout = table && readLayout(table, names);
  if (!table || !layout) return undefined;

  const groups = groupRows(table.rows, layout);
  if (groups.length === 0 || groups.length > LIMITS.areas) {
    report.error("rowCount", { sheet: table.sheet }, { limit: LIMITS.areas });
    return undefined;
  }

  const readCollections = collectionReader(layout, names, range, report);
  const ids = new IdRegister();
  const planned: PlannedArea[] = [];
  for (const { rows, ownId } of groups) {
    const row = rows[0]!;
    const area = areaOfRow(row, layout);
    const cells = rows.flatMap(readCollections);
    if (!area) continue;
    const fullName = [area.districtName, area.name];
    const id = ownId ? ids.claim(row, layout.areaField, ...fullName) : idFromNames(...fullName);
    if (!id) continue;
    const deadlines = rows.filter(
      (other) => other.text("deadlineTime") !== row.text("deadlineTime"),
    );
    deadlines[0]?.error("deadlinesDiffer", "deadlineTime", { other: row.number });
    checkAreaIsWhole(rows, layout);
    if (layout.districtField && !area.districtName) row.warn("noDistrict", layout.districtField);
    planned.push({
      area: { id, ...area },
      place: row.place(layout.areaField),
      collections: cells.filter((cell) => cell !== undefined),
      sound: layout.complete && !cells.includes(undefined),
    });
  }
  checkAreasApart(planned, report);
  return planned;
}

/** The rows of each area: one, or all that name it where each collection has a row. */
function groupRows(rows: ScheduleRow[], layout: ScheduleLayout) {
  if (!layout.dayField) return rows.map((row) => ({ rows: [row], ownId: true }));
  const fields = [layout.districtField, layout.areaField, "chome", "block"] as const;
  const keys = new Map<string, string>();
  const nameOf = (row: ScheduleRow): string => {
    const typed = fields.map((field) => (field ? row.text(field) : "")).join("\0");
    return cached(keys, typed, () => nameKey(typed));
  };
  const byName = groupBy(rows, nameOf);
  // In open data the id column often numbers the rows, not the areas.
  const ownId = byName.size === rows.length || new Set(rows.map(givenId)).size < rows.length;
  if (ownId) byName.forEach(checkIdIsOnEveryRow);
  const groups = ownId ? groupBy(rows, (row) => `${givenId(row)}\0${nameOf(row)}`) : byName;
  return [...groups.values()].map((group) => ({ rows: group, ownId }));
}
