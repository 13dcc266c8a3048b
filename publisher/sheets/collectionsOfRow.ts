import type { Day } from "@core/dates";

import { cached } from "../collections";
import type { Report } from "../report";
import { confirmWeekday, WEEKDAY_KANJI } from "../values/days";
import { accept, type Parsed } from "../values/parsed";
import { parseRules, saysNothing, type Rule } from "../values/rules";
import type { DateRange } from "./city";
import type { ScheduleLayout, ScheduleRow } from "./scheduleLayout";
import type { TypeNames } from "./typeNames";

/** One cell's rules and the types they collect. Cells with the same text share one `rules`. */
export interface Collection {
  typeIds: string[];
  rules: Rule[];
}

/** Reads a row's cells of rules. A cell that has been reported gives `undefined`. */
export function collectionReader(
  { typeColumns, dayField }: ScheduleLayout,
  names: TypeNames,
  range: DateRange | undefined,
  report: Report,
): (row: ScheduleRow) => (Collection | undefined)[] {
  const parsedRules = new Map<string, Parsed<Rule[]>>();
  const parsedTypes = new Map<string, Parsed<string[]>>();
  const parseTypes = (text: string) => cached(parsedTypes, text, () => names.parseGroup(text));
  const parseCell = (text: string) => cached(parsedRules, text, () => parseRules(text));

  /** A weekday column beside the dates may hold 火, (火), 火・祝 or Tue. */
  function confirmStatedWeekday(day: Day, text: string): Parsed<Day> {
    const bare = text.replace(/[()（）]/g, "");
    const rules = parseCell(bare);
    const [rule] = rules.ok ? rules.value : [];
    const kanji = rule?.kind === "weekly" ? WEEKDAY_KANJI[rule.weekdays[0]!] : bare[0];
    return kanji && WEEKDAY_KANJI.includes(kanji) ? confirmWeekday(day, kanji) : accept(day);
  }

  function rulesAt(row: ScheduleRow, at: Parameters<ScheduleRow["parse"]>[0]): Rule[] | undefined {
    const rules = row.parse(at, parseCell);
    const isOutside = (rule: Rule): boolean =>
      rule.kind === "date" && range !== undefined && (rule.day < range.from || rule.day > range.to);
    if (rules?.some(isOutside)) report.warn("datesOutside", { ...row.place(at), found: undefined });
    return rules;
  }

  function datedCollection(row: ScheduleRow, field: "date" | "weekday"): Collection | undefined {
    const typeText = row.text("wasteType");
    // Calendars exported whole have a row for days without a collection too.
    if (!typeText && field === "date" && typeColumns.length === 0) row.warn("noType", "wasteType");
    if (saysNothing(typeText) || (!typeText && field === "date")) return { typeIds: [], rules: [] };
    const typeIds = row.parseRequired("wasteType", parseTypes);
    const rules = row.required(field) ? rulesAt(row, field) : undefined;
    const [rule, another] = rules ?? [];
    if (rule?.kind === "date" && !another) {
      row.parse("weekday", (text) => confirmStatedWeekday(rule.day, text));
    }
    return typeIds && rules && { typeIds, rules };
  }

  return (row) => {
    const cells = typeColumns.flatMap(({ column, typeIds }) => {
      if (row.cell(column)) {
        const rules = rulesAt(row, column);
        return [rules && { typeIds, rules }];
      }
      const isFilled = (other: (typeof typeColumns)[number]): boolean =>
        other.typeIds.includes(typeIds[0]!) && row.cell(other.column) !== "";
      // Cells that were merged in Excel come out of a CSV file empty.
      if (!dayField && !typeColumns.some(isFilled)) row.warn("emptyRule", column);
      return [];
    });
    return dayField ? [...cells, datedCollection(row, dayField)] : cells;
  };
}
