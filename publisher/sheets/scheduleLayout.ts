import type { Column } from "../source/headers";
import { describeColumn, type Row } from "../source/row";
import { listIgnored, reportEntriesAbove, unknownColumns, type Table } from "../source/table";
import type { FieldOf, SCHEDULE } from "../source/vocabulary";
import { isRule, rulesIn } from "../values/rules";
import { plain } from "../values/text";
import { strayRuleIn } from "./strayRules";
import type { TypeNames } from "./typeNames";

type ScheduleField = FieldOf<typeof SCHEDULE>;
export type ScheduleRow = Row<ScheduleField>;
type ScheduleTable = Table<ScheduleField>;
type ScheduleColumn = Column<ScheduleField>;

/** Which columns of a schedule sheet say what. */
export interface ScheduleLayout {
  areaField: "area" | "zone";
  districtField?: "district" | "zone";
  /** The columns of rules, each with the types it is for. */
  typeColumns: { column: ScheduleColumn; typeIds: string[] }[];
  /** Where the day stands, when the sheet has a row for each collection. */
  dayField?: "date" | "weekday";
  /** The columns that are not read. */
  ignored: ScheduleColumn[];
  /** False when a column has been reported, so that areas may lack collections they do have. */
  complete: boolean;
}

/** What may follow a type's name in a header: 可燃ごみの収集曜日, 可燃ごみ(2). */
const HEADER_TAIL = /[_\sの]*\(?(?:(?:収集|回収)?曜日|(?:収集|回収)日|の日)?[_\s]*\d?\)?$/;

/** `undefined` when the sheet is laid out in a way that is not read. */
export function readLayout(table: ScheduleTable, names: TypeNames): ScheduleLayout | undefined {
  const has = (field: ScheduleField): boolean => table.columnsOf.has(field);
  const place = { sheet: table.sheet, row: table.headerRow };
  if (!has("area") && !has("zone")) {
    table.report.error("unknownLayout", place);
    return undefined;
  }
  const dayField = has("wasteType") ? (["date", "weekday"] as const).find(has) : undefined;
  if (dayField && hasSwappedHeaders(table, dayField)) return undefined;

  const typeColumns: ScheduleLayout["typeColumns"] = [];
  for (const column of table.columns.filter(({ field, english }) => !field && !english)) {
    const typeIds = typesInHeader(column, names);
    if (typeIds) typeColumns.push({ column, typeIds });
  }

  const unused = dayField ? [] : (["date", "weekday", "wasteType"] as const);
  const others = [...unknownColumns(table), ...unused.flatMap((f) => table.columnsOf.get(f) ?? [])];
  const ignored: ScheduleColumn[] = [];
  let complete = true;
  for (const column of others) {
    if (typeColumns.some((entry) => entry.column === column)) continue;
    const example = strayRuleIn(table, column, names);
    if (example === undefined) ignored.push(column);
    else {
      complete = false;
      const at = { ...place, column: describeColumn(column), found: example };
      table.report.error("rulesWithoutType", at);
    }
  }
  if (complete && !dayField && typeColumns.length === 0) {
    table.report.error("unknownLayout", place);
    return undefined;
  }

  const districtField = has("district")
    ? "district"
    : has("area") && has("zone")
      ? "zone"
      : undefined;
  if (has("district") && has("area")) ignored.push(...(table.columnsOf.get("zone") ?? []));
  listIgnored(table, ignored);
  reportEntriesAbove(table, (row) =>
    dayField
      ? names.parseGroup(row.text("wasteType")).ok && isRule(row.text(dayField))
      : typeColumns.some(({ column }) => recurs(row.cell(column))),
  );
  return {
    areaField: has("area") ? "area" : "zone",
    districtField,
    typeColumns,
    dayField,
    ignored,
    complete,
  };
}

function typesInHeader({ header, name }: ScheduleColumn, names: TypeNames): string[] | undefined {
  const spellings = [header, name].flatMap((text) => [text, plain(text).replace(HEADER_TAIL, "")]);
  for (const spelling of spellings) {
    const types = names.parseGroup(spelling.replace(/\n/g, ""));
    if (types.ok) return types.value;
  }
  return undefined;
}

/** Unlike the one date beside a title. */
const recurs = (text: string): boolean =>
  rulesIn(text).some((rule, index) => rule.kind !== "date" || index > 0);

/** Reports it once, since every row would otherwise fail twice. */
function hasSwappedHeaders(table: ScheduleTable, dayField: ScheduleField): boolean {
  const sample = table.rows.slice(0, 100);
  const holdsDays = (field: ScheduleField): boolean =>
    sample.filter((row) => isRule(row.text(field))).length > sample.length / 2;
  if (holdsDays(dayField) || !holdsDays("wasteType")) return false;
  const { column, found } = sample[0]!.place(dayField);
  table.report.error(
    "swappedHeaders",
    { sheet: table.sheet, row: table.headerRow, column, found },
    { other: sample[0]!.place("wasteType").column! },
  );
  return true;
}
