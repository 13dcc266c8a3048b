import type { City, Notice, NoticeCategory } from "@core/content/types";

import type { Report } from "../report";
import type { Grid } from "../source/grid";
import { inEnglish } from "../source/row";
import { openSimpleTable, reportEntriesAbove } from "../source/table";
import { NOTICES } from "../source/vocabulary";
import { choiceOf } from "../values/choices";
import { parseDays } from "../values/days";
import { formatUtcOffset, parseMoment } from "../values/times";
import type { AreaNames } from "./areaNames";
import { IdRegister } from "./ids";

const parseCategory = choiceOf<NoticeCategory>({
  scheduleChange: "収集日の変更 収集日変更 日程変更 収集変更 変更",
  event: "イベント 行事 催し",
  general: "お知らせ おしらせ 一般 その他",
});

export function readNotices(
  grid: Grid | undefined,
  { utcOffsetMinutes }: City,
  areas: AreaNames | undefined,
  report: Report,
): Notice[] {
  const table = openSimpleTable(grid, NOTICES, report);
  if (!table) return [];
  reportEntriesAbove(
    table,
    (row) =>
      parseMoment(row.text("date")).ok && row.text("title") !== "" && row.text("body") !== "",
  );
  const offset = utcOffsetMinutes === undefined ? "" : formatUtcOffset(utcOffsetMinutes);
  const ids = new IdRegister();
  return table.rows.flatMap((row): Notice[] => {
    const moment = row.parseRequired("date", parseMoment);
    const [title, body] = [row.required("title"), row.required("body")];
    const affectedDates = row.parse("affectedDates", parseDays)?.sort() ?? null;
    const category = row.parse("category", parseCategory);
    const audience = areas && row.parse("areas", (text) => areas.parseAreas(text));
    const id = moment && title && ids.claim(row, "title", moment.day, title);
    if (!moment || !id) return [];
    const forSome = audience && audience.length < areas.all.length;
    return [
      {
        id,
        publishedAt: `${moment.day}T${moment.time}:00${offset}`,
        category: category ?? (affectedDates ? "scheduleChange" : "general"),
        title,
        body,
        affectedDates,
        areaIds: forSome ? audience.map((area) => area.id) : undefined,
        translations: inEnglish({ title: row.english("title"), body: row.english("body") }),
      },
    ];
  });
}
