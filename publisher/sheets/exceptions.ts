import type { Area } from "@core/content/types";
import type { Day } from "@core/dates";

import { LIMITS } from "../limits";
import type { Report } from "../report";
import type { Grid } from "../source/grid";
import type { Row } from "../source/row";
import {
  listIgnored,
  openTable,
  reportEntriesAbove,
  unknownColumns,
  type Table,
} from "../source/table";
import { EXCEPTIONS, type FieldOf } from "../source/vocabulary";
import { choiceOf } from "../values/choices";
import { parseDay, parseDays, parseRange } from "../values/days";
import { accept, refuse } from "../values/parsed";
import { nameKey } from "../values/text";
import type { AreaNames } from "./areaNames";
import type { TypeNames } from "./typeNames";

type Field = FieldOf<typeof EXCEPTIONS>;

export interface Exception {
  row: Row<Field>;
  action: "cancel" | "add" | "move";
  days: Day[];
  /** For a move, where each of `days` goes. */
  newDays: Day[];
  /** Absent for every type. */
  typeIds?: Set<string>;
  /** Absent for every area. */
  areaIds?: Set<string>;
}

const EVERY_TYPE = /^(?:全て|すべて|全部|全種類|全品目|all)$/;
const HEADER_OF_A_SCOPE =
  /対象|地区|地域|区域|範囲|町|丁目|品目|種[類別]|ごみ|ゴミ|まで|終了|振替|area|type|until/i;
const BOOKKEEPING = /更新|作成|登録|入力|updated/i;

const parseAction = choiceOf<Exception["action"]>({
  cancel: "休止 中止 休み 運休 取消 取り消し 収集なし 収集休止 cancelled",
  add: "追加 臨時 臨時収集 特別収集",
  move: "振替 振り替え 振替え 振替収集 移動 変更 延期",
});

export interface ExceptionSheet {
  exceptions: Exception[];
  /** False when a row has been reported, so that the calendar is not known. */
  complete: boolean;
}

/** Without `types` or `areas`, whose sheets have been reported, the rest is still checked. */
export function readExceptions(
  grid: Grid | undefined,
  types: TypeNames | undefined,
  areas: AreaNames | undefined,
  report: Report,
): ExceptionSheet {
  if (!grid) return { exceptions: [], complete: true };
  const table = openTable(grid, EXCEPTIONS, report);
  if (!table) return { exceptions: [], complete: false };
  if (table.rows.length > LIMITS.exceptions) {
    report.error("rowCount", { sheet: table.sheet }, { limit: LIMITS.exceptions });
    return { exceptions: [], complete: false };
  }
  reportEntriesAbove(table, (row) => parseAction(row.text("action")).ok);
  checkUnknownColumns(table, types, areas);
  const exceptions = table.rows.flatMap((row) => readException(row, types, areas) ?? []);
  return { exceptions, complete: exceptions.length === table.rows.length };
}

/** A blank means "all", so passing over a misnamed column would widen every exception. */
function checkUnknownColumns(table: Table<Field>, types?: TypeNames, areas?: AreaNames): void {
  const narrows = (cell: string): boolean =>
    // Row numbers may happen to be ids too.
    !/^\d*$/.test(cell) &&
    Boolean(types?.parseGroup(cell).ok || areas?.parseAreas(cell).ok || parseDay(cell).ok);
  const ignored = unknownColumns(table).filter((column) => {
    const isScope = (cell: string): boolean =>
      HEADER_OF_A_SCOPE.test(column.name) ? cell !== "" : narrows(cell);
    const row = table.rows.find((candidate) => isScope(candidate.cell(column)));
    if (!row || BOOKKEEPING.test(column.name)) return true;
    table.report.error("unknownScopeColumn", { ...row.place(column), row: table.headerRow });
    return false;
  });
  listIgnored(table, ignored);
}

function readException(
  row: Row<Field>,
  types: TypeNames | undefined,
  areas: AreaNames | undefined,
): Exception | undefined {
  const action = row.parseRequired("action", parseAction);
  const days = readDays(row);
  const newDays = readNewDays(row, action, days);

  const everyType = !row.text("wasteType") || EVERY_TYPE.test(nameKey(row.text("wasteType")));
  if (everyType && action === "add") row.error("addNeedsType", "wasteType");
  const typeIds = everyType ? undefined : types && row.parse("wasteType", types.parseGroup);
  const typesKnown = everyType ? action !== "add" : typeIds !== undefined;

  const scope = areas && readScope(row, areas);
  if (!action || !days || !newDays || !typesKnown || !scope) return undefined;
  return {
    row,
    action,
    days,
    newDays,
    typeIds: typeIds && new Set(typeIds),
    areaIds: scope.length < areas.all.length ? new Set(scope.map((area) => area.id)) : undefined,
  };
}

function readDays(row: Row<Field>): Day[] | undefined {
  const days = row.parseRequired("date", parseDays);
  if (!days || !row.text("until")) return days;
  return row.parse("until", (text) => {
    const last = parseDay(text);
    if (!last.ok) return last;
    return days.length === 1 ? parseRange(days[0]!, last.value) : refuse("rangeTwice");
  });
}

function readNewDays(row: Row<Field>, action?: Exception["action"], days?: Day[]) {
  if (!row.text("newDate")) {
    if (action !== "move") return [];
    row.error("moveNeedsDate", "newDate");
    return undefined;
  }
  return row.parse("newDate", (text) => {
    if (action && action !== "move") return refuse("newDateWithoutMove");
    const newDays = parseDays(text);
    if (!newDays.ok || !days) return newDays;
    if (newDays.value.length !== days.length) return refuse("moveLengths", { count: days.length });
    const stays = newDays.value.some((day, index) => day === days[index]);
    return stays ? refuse("moveToSameDay") : accept(newDays.value);
  });
}

function readScope(row: Row<Field>, areas: AreaNames): Area[] | undefined {
  const inDistricts = row.parse("district", areas.parseDistricts);
  if (row.text("district") && !inDistricts) return undefined;
  if (!row.text("area")) return inDistricts ?? areas.all;
  return row.parse("area", (text) => areas.parseAreas(text, inDistricts && new Set(inDistricts)));
}
