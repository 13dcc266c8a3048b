import { attribute, elements, tags } from "./workbookXml";

/** How a cell looks, where that changes what it means. */
export interface CellStyle {
  /** A number shown as a date of a Japanese era, which the workbook reader takes for a number. */
  eraDate: boolean;
  struck: boolean;
}

const STRIKE = /<(?:\w+:)?strike(?:\s+val=["'](?:1|true)["'])?\s*\/?>/;
/** Quoted and escaped text, and codes such as [$-411]. */
const NOT_A_FORMAT_CODE = /&quot;.*?&quot;|"[^"]*"|\[[^\]]*\]|\\./g;
const ERA_YEAR_AND_DAY = /\b(?:g*e+|r+)\b.*d/i;

/** Whether a font, or any part of a text, is struck through. */
export const hasStrike = (xml: string): boolean => STRIKE.test(xml);

/** The styles in styles.xml, by the number that cells know them by. */
export function readCellStyles(xml: string): CellStyle[] {
  const fonts = elements(elements(xml, "fonts")[0] ?? "", "font");
  const eraFormats = new Set(
    tags(elements(xml, "numFmts")[0] ?? "", "numFmt")
      .filter((tag) => isEraFormat(attribute(tag, "formatCode")))
      .map((tag) => attribute(tag, "numFmtId")),
  );
  return elements(elements(xml, "cellXfs")[0] ?? "", "xf").map((style) => ({
    eraDate: eraFormats.has(attribute(style, "numFmtId")),
    struck: hasStrike(fonts[Number(attribute(style, "fontId"))] ?? ""),
  }));
}

const isEraFormat = (code: string): boolean =>
  ERA_YEAR_AND_DAY.test(code.replace(NOT_A_FORMAT_CODE, " "));
