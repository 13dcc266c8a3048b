import type { AreaContent, ShownWasteType } from "../content/areaContent";
import { dayParts, firstDayOf, weekdayOf, type Day, type Month } from "../dates";
import type { Language } from "../language";
import { calendarDay } from "./calendarDay";
import { datedName, datedTypes, deadlineOf } from "./collections";
import { formatDay, formatTime } from "./format";
import { monthGrid, periodStart, weekFrom } from "./periods";
import { fitPage, LINE_HEIGHT, REMARK_SCALE, type CellText } from "./printFit";

export interface PrintWords {
  unpublished: string;
  noCollection: string;
  byBooking: string;
  by(time: string): string;
}

const STYLE = `
@page { size: A4; margin: 12mm }
* { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact }
body { margin: 0 1pt; color: #000; background: #fff; font: 9.5pt/${LINE_HEIGHT} sans-serif; overflow-wrap: anywhere }
section + section { break-before: page }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm; margin-bottom: 3mm; font-size: 10pt }
h1 { margin: 0; font-size: 22pt; white-space: nowrap }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid }
th, td { border: 0.6pt solid #444; padding: 1mm }
th { background: #eee; font-size: 10pt }
td { height: var(--row); vertical-align: top }
td > b { font-size: 14pt }
td div { padding-left: 1em; text-indent: -1em; font-weight: bold; text-wrap: balance }
small { display: block; font-size: ${REMARK_SCALE}em; font-weight: normal }
i { display: inline-block; width: 0.75em; height: 0.75em; margin-right: 0.25em; border: 0.4pt solid #000; border-radius: 50% }
ul { columns: 2; margin: 4mm 0 2mm; padding: 0; list-style: none }
li { break-inside: avoid }
.saturday { color: #1d4ed8 } .restday { color: #b91c1c } .blank { background: #f3f3f3 }`;

const escape = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** An A4 page for each month. Types are written out, so it reads the same in black and white. */
export function printPages(
  content: AreaContent,
  months: Month[],
  language: Language,
  words: PrintWords,
): string {
  const place = escape(
    [content.city?.name, content.area?.districtName, content.area?.name].filter(Boolean).join(" "),
  );
  const credit = content.city?.attribution ?? "";
  const legend = datedTypes(content).map((type) => {
    const deadline = deadlineOf(content, type);
    const details = [type.originalName, deadline && words.by(formatTime(deadline))];
    return { type, details: details.filter(Boolean).join(" · ") };
  });

  const nameOf = (type: ShownWasteType): string => datedName(type, words);
  const label = (type: ShownWasteType): string =>
    `<i style="background:${escape(type.colorHex)}"></i>${escape(nameOf(type))}`;

  function cell(date: Day | null): CellText & { html: string } {
    if (!date) return { types: [], remarks: [], html: `<td class="blank"></td>` };
    const { published, types, notes, holiday, paused, changes } = calendarDay(content, date);
    const tone =
      holiday || weekdayOf(date) === 0 ? "restday" : weekdayOf(date) === 6 ? "saturday" : "";
    const remarks = [
      ...(paused ? [words.noCollection] : []),
      ...notes,
      ...changes.map((notice) => `※ ${notice.title}`),
      ...(published ? [] : [words.unpublished]),
    ];
    const html = [
      `<td class="${published ? "" : "blank"}"><b class="${tone}">${dayParts(date).date}</b>`,
      ...types.map((type) => `<div>${label(type)}</div>`),
      ...remarks.map((remark) => `<small>${escape(remark)}</small>`),
      "</td>",
    ].join("");
    return { types: types.map(nameOf), remarks, html };
  }

  function page(month: Month): string {
    const weeks = monthGrid(month).map((week) => week.map(cell));
    const legendLines = legend.map(({ type, details }) => `${nameOf(type)} ${details}`);
    const { typePoints, rowMillimetres } = fitPage(weeks, legendLines, credit);
    const weekdays = weekFrom(periodStart("week", firstDayOf(month))).map(
      (date) => `<th>${formatDay(date, language, "weekday")}</th>`,
    );
    const rows = weeks.map((week) => `<tr>${week.map(({ html }) => html).join("")}</tr>`);
    const keys = legend.map(
      ({ type, details }) => `<li><b>${label(type)}</b> ${escape(details)}</li>`,
    );
    return `<section style="font-size:${typePoints}pt;--row:${rowMillimetres}mm">
<header><h1>${formatDay(firstDayOf(month), language, "month")}</h1><b>${place}</b></header>
<table><thead><tr>${weekdays.join("")}</tr></thead>${rows.join("")}</table>
<ul>${keys.join("")}</ul><small>${escape(credit)}</small></section>`;
  }

  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${place}</title><style>${STYLE}</style></head><body>${months.map(page).join("")}</body></html>`;
}
