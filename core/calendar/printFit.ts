/** A day's printed text: its types, then its smaller remarks. */
export interface CellText {
  types: string[];
  remarks: string[];
}

export interface PageFit {
  typePoints: number;
  rowMillimetres: number;
}

// In millimetres, to match the style in printPages.ts.
const POINT = 0.353;
/** A4 within its margins, less the title and the weekdays, and a little for other fonts. */
const PAGE = { width: 186, height: 240 };
const CELL = { width: 24, dateAndPadding: 9 };
const TALLEST_ROW = 40;

export const LINE_HEIGHT = 1.25;
export const REMARK_SCALE = 0.8;
const TYPE_POINTS = [10, 9, 8, 7, 6, 5, 4];

/**
 * The largest type, and then the tallest rows, at which a month stays on one page. Phones print
 * the page with no chance to measure it, so the heights are estimated.
 */
export function fitPage(weeks: CellText[][], legend: string[], credit: string): PageFit {
  for (const typePoints of TYPE_POINTS) {
    const em = typePoints * POINT;
    const small = em * REMARK_SCALE;
    const rows = weeks.map((cells) =>
      Math.max(
        ...cells.map(
          ({ types, remarks }) =>
            CELL.dateAndPadding +
            heightOf(types, em, CELL.width - em) +
            heightOf(remarks, small, CELL.width),
        ),
      ),
    );
    const below = heightOf(legend, em, PAGE.width / 2 - 4) / 2 + 2 * em;
    const room = PAGE.height - below - heightOf([credit], small, PAGE.width);
    for (let rowMillimetres = TALLEST_ROW; rowMillimetres > CELL.dateAndPadding; rowMillimetres--) {
      if (sum(rows.map((row) => Math.max(row, rowMillimetres))) <= room)
        return { typePoints, rowMillimetres };
    }
  }
  return { typePoints: TYPE_POINTS.at(-1)!, rowMillimetres: CELL.dateAndPadding };
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function heightOf(texts: string[], em: number, width: number): number {
  return sum(texts.map((text) => linesOf(text, width / em))) * em * LINE_HEIGHT;
}

/** Wraps between words, or anywhere in Japanese. A bold Latin letter is about two thirds of an em. */
function linesOf(text: string, lineEms: number): number {
  let [lines, used] = [1, 0];
  for (const piece of text.match(/[!-~]+|./gu) ?? []) {
    const width = piece > "\u00ff" ? 1 : piece.length * 0.66;
    if (used > 0 && used + width > lineEms) [lines, used] = [lines + 1, 0];
    lines += Math.floor(width / lineEms);
    used += width % lineEms;
  }
  return lines;
}
