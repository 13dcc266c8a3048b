import type { AreaContent, ShownWasteType } from "../content/areaContent";
import { dayParts, firstDayOf, weekdayOf, type Day, type Month } from "../dates";
import type { Language } from "../language";
import { calendarDay } from "./calendarDay";
import { datedTypes, deadlineOf } from "./collections";
import { formatDay, formatTime } from "./format";
import { monthGrid, periodStart, weekFrom } from "./periods";

export interface PrintWords {
  unpublished: string;
  byBooking: string;
  by(time: string): string;
}

/** Past this many lines in one cell, a month needs smaller type to stay on its page. */
const ROOMY_LINES = 5;

const STYLE = `
@page { size: A4; margin: 12mm }
* { box-sizing: border-box; print-color-adjust: exact; -webkit-print-color-adjust: exact }
body { margin: 0 1pt; color: #000; background: #fff; font: 9.5pt/1.3 sans-serif; overflow-wrap: anywhere }
section + section { break-before: page }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 8mm; margin-bottom: 3mm }
h1 { margin: 0; font-size: 22pt; white-space: nowrap }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid }
th, td { border: 0.6pt solid #444; padding: 1mm }
th { background: #eee }
td { height: 31mm; vertical-align: top }
td > b { font-size: 14pt }
td div { margin-top: 0.8mm; font-weight: bold }
small { display: block; font-size: 7.5pt; font-weight: normal }
i { display: inline-block; width: 2.4mm; height: 2.4mm; margin-right: 1mm; border: 0.4pt solid #000; border-radius: 50% }
ul { columns: 2; margin: 4mm 0 2mm; padding: 0; list-style: none }
li { break-inside: avoid }
.dense td div { margin-top: 0; font-size: 6.5pt; line-height: 1.15 }
.dense td i { width: 1.6mm; height: 1.6mm }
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
  const label = (type: ShownWasteType): string =>
    `<i style="background:${escape(type.colorHex)}"></i>${escape(type.name)}`;

  const legend = datedTypes(content).map((type) => {
    const deadline = deadlineOf(content, type);
    const details = [
      type.originalName,
      deadline && words.by(formatTime(deadline)),
      type.pickup === "onRequest" && words.byBooking,
    ];
    return `<li><b>${label(type)}</b> ${escape(details.filter(Boolean).join(" · "))}</li>`;
  });

  function cell(date: Day | null): string {
    if (!date) return `<td class="blank"></td>`;
    const { published, types, notes, holiday, explained, changes } = calendarDay(content, date);
    const tone =
      holiday || weekdayOf(date) === 0 ? "restday" : weekdayOf(date) === 6 ? "saturday" : "";
    const remarks = [
      ...notes,
      // A note already says what the notice would, and a cell has little room.
      ...(explained ? [] : changes.map((notice) => `※ ${notice.title}`)),
      ...(published ? [] : [words.unpublished]),
    ];
    return [
      `<td class="${published ? "" : "blank"}"><b class="${tone}">${dayParts(date).date}</b>`,
      ...types.map((type) => `<div>${label(type)}</div>`),
      ...remarks.map((remark) => `<small>${escape(remark)}</small>`),
      "</td>",
    ].join("");
  }

  function page(month: Month): string {
    const weeks = monthGrid(month);
    const isDense = weeks
      .flat()
      .some((date) => date && (content.schedule?.[date]?.length ?? 0) > ROOMY_LINES);
    const weekdays = weekFrom(periodStart("week", firstDayOf(month))).map(
      (date) => `<th>${formatDay(date, language, "weekday")}</th>`,
    );
    return `<section class="${isDense ? "dense" : ""}">
<header><h1>${formatDay(firstDayOf(month), language, "month")}</h1><b>${place}</b></header>
<table><tr>${weekdays.join("")}</tr>${weeks.map((week) => `<tr>${week.map(cell).join("")}</tr>`).join("")}</table>
<ul>${legend.join("")}</ul><small>${escape(content.city?.attribution ?? "")}</small></section>`;
  }

  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><title>${place}</title><style>${STYLE}</style></head><body>${months.map(page).join("")}</body></html>`;
}
