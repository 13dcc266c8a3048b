import type { Area } from "@core/content/types";

import { inEnglish } from "../source/row";
import { accept, refuse, type Parser } from "../values/parsed";
import { narrowDigits, oneLine, plain } from "../values/text";
import { parseTime } from "../values/times";
import type { ScheduleLayout, ScheduleRow } from "./scheduleLayout";

const WHOLE_TOWN = /^(?:全域|全て|すべて|全部|[-ー])$/;
const NUMBERS = /^[\d一二三四五六七八九十]+(?:\s*[;,、・~-]\s*[\d一二三四五六七八九十]+)*/;
const EXCEL_DATE = /^(?:\d{4}[-/]\d\d?[-/]\d\d?|\d\d?月\d\d?日)$/;

const tidy = (name: string): string => narrowDigits(oneLine(name));

/** Reads `1;2;4` in a 丁目 column as `1・2・4丁目`. */
const addressPart =
  (unit: string): Parser<string> =>
  (text) => {
    const written = plain(text);
    // Excel turns a typed 1-3 into the third of January.
    if (EXCEL_DATE.test(written)) return refuse("becameDate");
    if (WHOLE_TOWN.test(written)) return accept("");
    const numbers = NUMBERS.exec(written)?.[0];
    if (!numbers) return accept(` ${tidy(text)}`);
    const rest = written.slice(numbers.length).trim();
    const listed = numbers
      .replace(/\s/g, "")
      .replace(/[;,、]/g, "・")
      .replace(/~/g, "〜");
    return accept(`${listed}${/^(?:丁|番|号|区|条)/.test(rest) ? "" : unit}${oneLine(rest)}`);
  };

const parseChome = addressPart("丁目");
const parseBlock = addressPart("番地");

/** The area that a row is about, still without an id. `undefined` when the row names none. */
export function areaOfRow(row: ScheduleRow, layout: ScheduleLayout): Omit<Area, "id"> | undefined {
  const town = tidy(row.required(layout.areaField));
  if (!town) return undefined;
  const address = (row.parse("chome", parseChome) ?? "") + (row.parse("block", parseBlock) ?? "");
  const { districtField } = layout;
  return {
    districtName: districtField ? tidy(row.text(districtField)) : "",
    districtReading: row.text("districtReading") || undefined,
    name: town + address,
    reading: row.text("reading"),
    deadlineTime: row.parse("deadlineTime", parseTime),
    translations: inEnglish({
      name: englishName(row.english(layout.areaField), address),
      districtName: districtField ? row.english(districtField) : "",
    }),
  };
}

/** Without its 丁目, two areas of one town would look alike in English. */
function englishName(town: string, address: string): string {
  if (!town || !address || /\d/.test(town)) return town;
  return `${town} ${address.trim().replace(/・/g, ", ").replace("丁目", "-chome ").trim()}`;
}
