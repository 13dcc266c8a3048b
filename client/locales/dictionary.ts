import type { Catalogue } from "@core/language";

// Grouped by hand, since a count needs no locale data.
const grouped = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

const en = {
  itemCount: (count: number) => (count === 1 ? "1 item" : `${grouped(count)} items`),
  search: "Search for an item",
  placeholder: "Item name",
  favourites: "Favourites",
  favourite: (name: string) => `Favourite: ${name}`,
  recent: "Recent searches",
  clearRecent: "Clear recent searches",
  jumpTo: (row: string) => `Jump to ${row}`,
  otherGroup: "Other",
  or: "or",
  matched: "Also called: ",
  similar: "Similar items",
  noMatch: "No matching item. Check the FAQ or the Guide",
  checkFaq: "Check the FAQ",
  openGuide: "Open the Guide",
  inOtherTypes: (count: number) => `Show ${grouped(count)} in other waste types`,
  noItems: "The city has not listed any items yet",
  wasteType: "Waste type",
  severalTypes: "The type depends on the item's size, material or condition.",
  howToApply: "How to apply",
  whatToDo: "What to do instead",
  seeGuide: (type: string) => `${type} in the Guide`,
  instructions: "Disposal instructions",
  precautions: "Precautions",
  aliases: "Also called",
};

const ja: typeof en = {
  itemCount: (count) => `${grouped(count)}品目から探せます`,
  search: "品目を検索",
  placeholder: "捨てたいものの名前",
  favourites: "お気に入り",
  favourite: (name) => `お気に入り：${name}`,
  recent: "最近の検索",
  clearRecent: "検索履歴を消去",
  jumpTo: (row) => `「${row}」へ移動`,
  otherGroup: "その他",
  or: "または",
  matched: "別名：",
  similar: "似ている品目",
  noMatch: "該当する品目がありません。よくある質問か、ごみの出し方をご確認ください",
  checkFaq: "よくある質問を見る",
  openGuide: "ごみの出し方を見る",
  inOtherTypes: (count) => `ほかの種類の${grouped(count)}件を表示`,
  noItems: "品目はまだ掲載されていません",
  wasteType: "ごみの種類",
  severalTypes: "大きさや材質などで種類が変わります",
  howToApply: "申込み方法",
  whatToDo: "処分の方法",
  seeGuide: (type) => `${type}の出し方を見る`,
  instructions: "出し方",
  precautions: "注意点",
  aliases: "別名",
};

export const dictionaryText: Catalogue<typeof en> = { en, ja };
