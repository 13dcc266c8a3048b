import type { Catalogue } from "@core/language";

const en = {
  categories: { scheduleChange: "Schedule change", event: "Event", general: "General" },
  unread: "Unread",
  affectedDates: "Affected dates",
  none: "No notices",
  noneHint: "Schedule changes and events will appear here.",
};

const ja: typeof en = {
  categories: { scheduleChange: "収集日の変更", event: "イベント", general: "一般" },
  unread: "未読",
  affectedDates: "対象の日",
  none: "お知らせはありません",
  noneHint: "収集日の変更やイベントは、ここに表示されます。",
};

export const noticesText: Catalogue<typeof en> = { en, ja };
