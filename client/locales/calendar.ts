import type { CalendarDay } from "@core/calendar/calendarDay";
import { datedName } from "@core/calendar/collections";
import { formatDay } from "@core/calendar/format";
import type { Catalogue, Language } from "@core/language";

import { collectionText } from "./collection";

const en = {
  viewsLabel: "Calendar view",
  views: { today: "Today and tomorrow", week: "Week", month: "Month" },
  today: "Today",
  tomorrow: "Tomorrow",
  backToToday: "Back to today",
  previous: { week: "Previous week", month: "Previous month" },
  next: { week: "Next week", month: "Next month" },
  upcoming: "Next collections",
  passed: (time: string) => `${time} deadline has passed`,
  more: (count: number) => `+${count} more`,
  changed: "Schedule change",
  cellPaused: "None",
  cellBooking: "(book)",
  legend: "Pick out a type's days",
  noneThisMonth: "None this month",
  expired: "The calendar has ended. Please update",
  expiredHint: "Tap to check for the city's new calendar.",
  outdated: "These days may be out of date",
  outdatedHint: {
    notSaved: "The city's update could not be saved. Free some storage space, then tap here.",
    rejected: "The city's update could not be used. Tap to check again.",
  },
  cityClock: (when: string) => `Showing the city's day. It is ${when} there.`,
  sentence: (parts: string[]) => `${parts.join(", ")}.`,
};

const ja: typeof en = {
  viewsLabel: "カレンダーの表示",
  views: { today: "今日・明日", week: "週", month: "月" },
  today: "今日",
  tomorrow: "明日",
  backToToday: "今日に戻る",
  previous: { week: "前の週", month: "前の月" },
  next: { week: "次の週", month: "次の月" },
  upcoming: "次の収集日",
  passed: (time) => `${time}を過ぎました`,
  more: (count) => `ほか${count}件`,
  changed: "収集日の変更",
  cellPaused: "休止",
  cellBooking: "申込制",
  legend: "種類を選んで収集日を表示",
  noneThisMonth: "この月の収集はありません",
  expired: "カレンダーの掲載期間が終わりました。更新してください",
  expiredHint: "タップすると新しいカレンダーを確認します。",
  outdated: "収集日が最新でない可能性があります",
  outdatedHint: {
    notSaved: "市の更新を保存できませんでした。空き容量を増やしてからタップしてください。",
    rejected: "市の更新を使用できませんでした。タップするともう一度確認します。",
  },
  cityClock: (when) => `市の日付で表示しています。現地は${when}です。`,
  sentence: (parts) => `${parts.join("、")}。`,
};

export const calendarText: Catalogue<typeof en> = { en, ja };

/** Why a day lists no type. */
export function emptyDayText({ published }: CalendarDay, language: Language): string {
  return collectionText[language][published ? "noCollection" : "unpublished"];
}

/** A day as one sentence, for screen readers. */
export function describeDay(day: CalendarDay, language: Language, lead?: string): string {
  const text = calendarText[language];
  const types = day.types.map((type) => datedName(type, collectionText[language]));
  return text.sentence([
    ...(lead ? [lead] : []),
    formatDay(day.date, language, "spoken"),
    ...(types.length > 0 ? types : [emptyDayText(day, language)]),
    ...day.notes,
    ...(day.changes.length > 0 ? [text.changed] : []),
  ]);
}
