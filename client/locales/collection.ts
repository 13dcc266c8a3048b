import type { Catalogue } from "@core/language";

const en = {
  noCollection: "No collection",
  unpublished: "Schedule not yet published",
  onRequest: "Book in advance",
  notCollected: "Not collected by the city",
  byBooking: "by booking only",
  by: (time: string) => `by ${time}`,
  putOutBy: (time: string) => `Put out by ${time}`,
  nextCollection: "Next collection",
  nextCollectionIs: (when: string) => `Next collection: ${when}`,
  inDays: (days: number): string => ["today", "tomorrow"][days] ?? `in ${days} days`,
  listSeparator: ", ",
};

const ja: typeof en = {
  noCollection: "収集なし",
  unpublished: "収集日程は未公表です",
  onRequest: "事前の申込みが必要です",
  notCollected: "市では収集しません",
  byBooking: "申込制",
  by: (time) => `${time}まで`,
  putOutBy: (time) => `${time}までに出してください`,
  nextCollection: "次の収集日",
  nextCollectionIs: (when) => `次の収集は ${when}`,
  inDays: (days) => ["今日", "明日"][days] ?? `${days}日後`,
  listSeparator: "、",
};

/** Words about collections that every tab uses. */
export const collectionText: Catalogue<typeof en> = { en, ja };
