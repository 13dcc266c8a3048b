import { unique } from "../collections";
import type { Column } from "../source/headers";
import { describeColumn, type Row } from "../source/row";
import { listIgnored, reportEntriesAbove, unknownColumns, type Table } from "../source/table";
import type { FieldOf, SCHEDULE } from "../source/vocabulary";
import { parseRules, type Rule } from "../values/rules";
import { plain } from "../values/text";
import type { TypeNames } from "./typeNames";

export type ScheduleField = FieldOf<typeof SCHEDULE>;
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
/** Columns about the record itself, whose dates and weekdays are not collections. */
const BOOKKEEPING = /(?:更新|確認|作成|登録|改[定訂]|公開)(?:年月)?日|updated|modified|created/i;
const REMARKS = /備考|メモ|注記|^notes?$|^remarks?$/i;
const PART_OF_A_RULE =
  /[月火水木金土日]曜|[毎隔]週|[偶奇]数[月週]|\d ?[週回]目|^第 ?\d[\d第・,、 ]*週?$/;
/** What starts as a rule and is not read as one: 月2回, 毎月中旬, A週, 水(午前), 4/1, 4月1日. */
const START_OF_A_RULE =
  /^(?:[週月年]に? ?\d ?回|[毎隔]月|[A-D]週|[月火水木金土日][(・]|\d\d?(?:\/\d\d?(?![\d/])|月\d\d?日))/;
const WORD_OF_A_CHANGE = /休止|中止|収集なし|振り?替/;
const HEADER_OF_A_RULE = /週|曜|回目|収集日|収集月|頻度/;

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
    const example = ruleIn(table, column, names);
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

function rulesIn(text: string): Rule[] {
  const rules = parseRules(text);
  return rules.ok ? rules.value : [];
}

const isRule = (text: string): boolean => rulesIn(text).length > 0;

/** Unlike the one date beside a title. */
const recurs = (text: string): boolean =>
  rulesIn(text).some((rule, index) => rule.kind !== "date" || index > 0);

const isPartOfARule = (text: string): boolean =>
  PART_OF_A_RULE.test(text) || START_OF_A_RULE.test(text);

/**
 * A cell which shows that ignoring this column would lose collections or, as with a column of
 * weeks beside one of weekdays, publish too many.
 */
function ruleIn(table: ScheduleTable, column: ScheduleColumn, names: TypeNames) {
  if (column.english || BOOKKEEPING.test(column.name)) return undefined;
  if (REMARKS.test(column.name)) {
    for (const row of table.rows) {
      const remark = plain(row.cell(column));
      if (isPartOfARule(remark) || WORD_OF_A_CHANGE.test(remark)) row.warn("ruleInRemark", column);
    }
    return undefined;
  }
  const cells = unique(table.rows.map((row) => row.cell(column))).filter(Boolean);
  const rule = cells.find((cell) => isRule(cell) || isPartOfARule(plain(cell)));
  if (rule) return rule;
  const suspect = HEADER_OF_A_RULE.test(column.name) || names.isMentionedIn(column.name);
  return suspect ? cells.find((cell) => /^\d[\d\s,、・;/月日]*$/.test(plain(cell))) : undefined;
}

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
