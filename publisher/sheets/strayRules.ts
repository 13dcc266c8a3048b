import { unique } from "../collections";
import type { Column } from "../source/headers";
import type { Table } from "../source/table";
import { isRule } from "../values/rules";
import { plain } from "../values/text";
import type { TypeNames } from "./typeNames";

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

const isPartOfARule = (text: string): boolean =>
  PART_OF_A_RULE.test(text) || START_OF_A_RULE.test(text);

/**
 * A cell which shows that ignoring this column would lose collections or, as with a column of
 * weeks beside one of weekdays, publish too many. A column of remarks is only warned of.
 */
export function strayRuleIn<Field extends string>(
  table: Table<Field>,
  column: Column<Field>,
  names: TypeNames,
): string | undefined {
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
