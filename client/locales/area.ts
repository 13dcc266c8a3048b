import type { Catalogue } from "@core/language";

const en = {
  search: "Search towns",
  areaCount: (count: number) => (count === 1 ? "1 area" : `${count} areas`),
  otherDistrict: "Other areas",
  current: "Your area",
  noMatch: "No area has that name",
  noMatchHint: "Try only the town's name, or clear the search and choose your district.",
  gone: "Your area is no longer in the city's calendar",
  goneHint: "Its alerts have stopped. Choose your area again.",
  sameName: "Another area has this name. This one's next collections:",
  changed: (name: string) => `Your area is now ${name}`,
};

const ja: typeof en = {
  search: "町名で検索",
  areaCount: (count) => `${count}地区`,
  otherDistrict: "その他の地区",
  current: "設定中の地区",
  noMatch: "該当する地区がありません",
  noMatchHint: "町名だけで検索するか、検索を消して一覧から選んでください。",
  gone: "設定していた地区が、市のカレンダーからなくなりました",
  goneHint: "通知は停止しています。地区を選び直してください。",
  sameName: "同じ名前の地区があります。この地区の次の収集：",
  changed: (name) => `地区を「${name}」に変更しました`,
};

export const areaText: Catalogue<typeof en> = { en, ja };
