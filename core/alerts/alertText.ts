import type { Catalogue } from "../language";

const en = {
  channelName: "Collection alerts",
  // An alert can be delivered or read after midnight, so its title names the date.
  title: (date: string) => `Collection on ${date}`,
  lastTitle: (date: string) => `${date}: open the app to keep alerts coming`,
  dayBefore: (types: string[]) => `Tomorrow: ${types.join(", ")}`,
  sameDay: (types: string[]) => `Today: ${types.join(", ")}`,
};

const ja: typeof en = {
  channelName: "収集日の通知",
  title: (date) => `${date}のごみ収集`,
  lastTitle: (date) => `${date} 通知を続けるにはアプリを開いてください`,
  dayBefore: (types) => `明日：${types.join("、")}`,
  sameDay: (types) => `今日：${types.join("、")}`,
};

export const alertText: Catalogue<typeof en> = { en, ja };
