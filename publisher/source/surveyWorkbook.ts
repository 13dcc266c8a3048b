import { posix } from "node:path";

import { DAY_MS } from "@core/dates";
import { strFromU8, unzipSync } from "fflate";

import { LIMITS, MEGABYTE } from "../limits";
import { accept, refuse, type Parsed } from "../values/parsed";
import { sheetTooLarge, type Cell } from "./grid";
import { hasStrike, readCellStyles, type CellStyle } from "./workbookStyles";
import { attribute, elements, tags } from "./workbookXml";

/** What an editor sees in a tab and read-excel-file does not tell. */
export interface SheetSurvey {
  merges: { first: Cell; last: Cell }[];
  /** Dates of a Japanese era, and formulas that show an error or were saved without a result. */
  misread: { cell: Cell; value: string | Date }[];
  struck: Cell[];
  /** What the reader's dates lack, in milliseconds. */
  dateShift: number;
}

/** What the tabs of a workbook share. */
interface Shared {
  styles: CellStyle[];
  /** For each shared text, whether part of it is struck through. */
  struckTexts: boolean[];
  dayZero: number;
  dateShift: number;
}

/** The days from which Excel counts dates, as epoch milliseconds. */
export const DAY_ZERO = { usual: Date.UTC(1899, 11, 30), oldMac: Date.UTC(1904, 0, 1) };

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

  const xmlAt = (path: string): string => strFromU8(parts[path] ?? new Uint8Array());
  const [workbook, texts] = [xmlAt("xl/workbook.xml"), xmlAt("xl/sharedStrings.xml")];
  const from1904 = attribute(workbook, "date1904");
  const shared: Shared = {
    styles: readCellStyles(xmlAt("xl/styles.xml")),
    struckTexts: hasStrike(texts) ? elements(texts, "si").map(hasStrike) : [],
    dayZero: ["1", "true"].includes(from1904) ? DAY_ZERO.oldMac : DAY_ZERO.usual,
    // LibreOffice writes "true", and the reader knows only Excel's "1".
    dateShift: from1904 === "true" ? DAY_ZERO.oldMac - DAY_ZERO.usual : 0,
  };
  const paths = new Map(
    tags(xmlAt("xl/_rels/workbook.xml.rels"), "Relationship")
      .filter((tag) => attribute(tag, "Type").endsWith("/worksheet"))
      .map((tag) => [attribute(tag, "Id"), posix.resolve("/xl", attribute(tag, "Target"))]),
  );
  const surveys: SheetSurvey[] = [];
  for (const tag of tags(workbook, "sheet")) {
    const path = paths.get(attribute(tag, "\\w+:id"));
    if (!path) continue;
    const survey = surveySheet(xmlAt(path.slice(1)), shared);
    if (!survey.ok) return survey;
    surveys.push(survey.value);
  }
  return accept(surveys);
}

function surveySheet(xml: string, shared: Shared): Parsed<SheetSurvey> {
  const { styles, struckTexts, dayZero, dateShift } = shared;
  const misread: SheetSurvey["misread"] = [];
  const struck: Cell[] = [];
  let [height, width] = [0, 0];
  for (const [, attributes = "", content = ""] of xml.matchAll(CELL)) {
    const cell = cellAt(attribute(attributes, "r"));
    height = Math.max(height, cell.row + 1);
    width = Math.max(width, cell.column + 1);
    if (height > LIMITS.rows || width > LIMITS.columns || height * width > LIMITS.cells) {
      return sheetTooLarge();
    }

    const kind = attribute(attributes, "t") || "n";
    const style = styles[Number(attribute(attributes, "s"))];
    const stored = /<(?:\w+:)?v>([^<]*)/.exec(content)?.[1];
    if (kind === "e" || (!stored && kind !== "str" && /<(?:\w+:)?f[ />]/.test(content))) {
      misread.push({ cell, value: stored || "#N/A" });
    } else if (kind === "n" && stored && style?.eraDate) {
      misread.push({ cell, value: new Date(dayZero + Number(stored) * DAY_MS) });
    }
    if (style?.struck || (kind === "s" ? struckTexts[Number(stored)] : hasStrike(content))) {
      struck.push(cell);
    }
  }
  const merges = tags(xml, "mergeCell").map((tag) => {
    const [first = "", last = first] = attribute(tag, "ref").split(":");
    return { first: cellAt(first), last: cellAt(last) };
  });
  return accept({ merges, misread, struck, dateShift });
}

function cellAt(address: string): Cell {
  const letters = address.replace(/\d+$/, "");
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(address.slice(letters.length)) - 1, column: column - 1 };
}
