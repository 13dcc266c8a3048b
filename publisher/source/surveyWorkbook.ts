import { posix } from "node:path";

import { strFromU8, unzipSync } from "fflate";

import { LIMITS, MEGABYTE } from "../limits";
import { accept, refuse, type Parsed } from "../values/parsed";

interface Cell {
  row: number;
  column: number;
}

/** What read-excel-file does not tell about a tab. Either would read as "not collected". */
export interface SheetSurvey {
  merges: { first: Cell; last: Cell }[];
  /** Formulas that show an error such as #N/A, or were saved without their result. */
  failures: { cell: Cell; text: string }[];
}

const CELL = /<(?:\w+:)?c ([^<>]*[^/<>])>(.*?)<\/(?:\w+:)?c>/gs;

/** One survey for each tab, in order. A workbook past a limit is refused before it is parsed. */
export function surveyWorkbook(bytes: Uint8Array): Parsed<SheetSurvey[]> {
  let unpacked = 0;
  const withinLimit = (): boolean => unpacked <= LIMITS.unpackedMegabytes * MEGABYTE;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      return withinLimit() && /\.(xml|rels)$/.test(name);
    },
  });
  if (!withinLimit()) return refuse("unpackedTooLarge", { limit: LIMITS.unpackedMegabytes });

  const xmlAt = (path: string): string => strFromU8(parts[path]!);
  const paths = new Map(
    tags(xmlAt("xl/_rels/workbook.xml.rels"), "Relationship")
      .filter((tag) => attribute(tag, "Type").endsWith("/worksheet"))
      .map((tag) => [attribute(tag, "Id"), posix.resolve("/xl", attribute(tag, "Target"))]),
  );
  const surveys: SheetSurvey[] = [];
  for (const tag of tags(xmlAt("xl/workbook.xml"), "sheet")) {
    const path = paths.get(attribute(tag, "\\w+:id"));
    if (!path) continue;
    const survey = surveySheet(xmlAt(path.slice(1)));
    if (!survey.ok) return survey;
    surveys.push(survey.value);
  }
  return accept(surveys);
}

function surveySheet(xml: string): Parsed<SheetSurvey> {
  const failures: SheetSurvey["failures"] = [];
  let [height, width] = [0, 0];
  for (const [, attributes, content] of xml.matchAll(CELL)) {
    const cell = cellAt(attribute(attributes!, "r"));
    height = Math.max(height, cell.row + 1);
    width = Math.max(width, cell.column + 1);
    if (!/<(?:\w+:)?f[ />]/.test(content!) && !attributes!.includes('t="e"')) continue;
    const result = /<(?:\w+:)?v>([^<]*)/.exec(content!)?.[1];
    const kind = attribute(attributes!, "t");
    if (kind === "e" || (!result && kind !== "str"))
      failures.push({ cell, text: result || "#N/A" });
  }
  if (height > LIMITS.rows || width > LIMITS.columns || height * width > LIMITS.cells) {
    return refuse("sheetTooLarge", { rows: LIMITS.rows, columns: LIMITS.columns });
  }
  const merges = tags(xml, "mergeCell").map((tag) => {
    const [first = "", last = first] = attribute(tag, "ref").split(":");
    return { first: cellAt(first), last: cellAt(last) };
  });
  return accept({ merges, failures });
}

const tags = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\s(?:"[^"]*"|[^">])*>`, "g")) ?? [];

const attribute = (tag: string, name: string): string =>
  new RegExp(`(?:^|\\s)${name}=["']([^"']*)`).exec(tag)?.[1] ?? "";

function cellAt(address: string): Cell {
  const letters = address.replace(/\d+$/, "");
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(address.slice(letters.length)) - 1, column: column - 1 };
}
