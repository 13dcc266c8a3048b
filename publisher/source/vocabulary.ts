import type { Vocabulary } from "../values/choices";

// The names that sheets and columns go by. docs/sheets.md lists the first of each.

export const SHEET_NAMES = {
  city: "自治体 自治体情報 基本情報 基本設定 市区町村 設定",
  wasteTypes: "ごみの種類 ごみ種別 ごみ種類 分別区分 種類 wasteType types",
  schedule: "収集日程 収集日 収集曜日 日程 収集カレンダー ごみの収集日程 スケジュール schedules",
  exceptions: "例外 例外日 特別日程 日程変更 収集日の変更 休止・振替 休止日 exception",
  items: "品目 品目一覧 分別辞典 ごみ分別辞典 分別一覧 ごみの分別方法 item dictionary",
  faqs: "よくある質問 質問 Q&A faq",
  notices: "お知らせ おしらせ notice news",
};

export type SheetName = keyof typeof SHEET_NAMES;

export interface SheetSpec<Field extends string> {
  columns: Vocabulary<Field>;
  required: NoInfer<Field>[];
  /** Fields that several columns may fill, such as 注意点 and 諸注意, or 地区名1 and 地区名2. */
  repeatable?: NoInfer<Field>[];
  /** Whether cells still make sense in the next column, where an unquoted comma puts them. */
  shiftsSilently?: boolean;
}

const spec = <Field extends string>(sheet: SheetSpec<Field>): SheetSpec<Field> => sheet;

export type FieldOf<Spec> = Spec extends SheetSpec<infer Field> ? Field : never;

const READING = "読み よみがな 読み仮名 読み方 ふりがな かな readings kana";
const DEADLINE = "排出時刻 排出時間 排出期限 出す時間 締切時刻 締切 deadline";
const DISTRICT = "区 区名 行政区 行政区名 地域区分 ward districtName";
const WASTE_TYPE =
  "ごみの種類 分別区分 収集分別区分 ごみ種別 ごみ種類 ごみの区分 ごみ区分 分別種別 分別種類 種別 種類 type wasteTypes";
const PRECAUTIONS = "注意点 注意事項 諸注意 注意 出し方の注意 出し方の注意点 precaution caution";
const CATEGORY = "分類 カテゴリ カテゴリー 区分 種別 種類";

export const CITY_KEYS = {
  name: "自治体名 市区町村名 市町村名 市名 名称 名前 団体名 地方公共団体名 city cityName",
  calendarFrom: "開始日 カレンダー開始日 掲載開始日 期間開始",
  calendarTo: "終了日 カレンダー終了日 掲載終了日 期間終了",
  deadlineTime: DEADLINE,
  utcOffset: "時差 タイムゾーン timeZone",
  phone: "電話番号 電話 問い合わせ電話番号 tel",
  url: "ホームページ ウェブサイト website",
  attribution: "出典 クレジット 著作権表示",
};

export const CITY = spec({ columns: CITY_KEYS, required: [] });

export const WASTE_TYPES = spec({
  columns: {
    id: "ID 種類ID",
    name: `名称 名前 種類名 ${WASTE_TYPE}`,
    shortName: "略称 短縮名",
    otherNames: "別名 別称 ほかの呼び方 otherName aliases",
    colorHex: "色 カラー 色コード color colour",
    iconKey: "アイコン icon",
    deadlineTime: DEADLINE,
    pickup: "収集方法 収集形態",
    howToPutOut: "出し方 排出方法",
    precautions: PRECAUTIONS,
    mainItems: "主な品目 おもな品目 主なもの 対象品目",
  },
  required: ["name"],
  repeatable: ["otherNames", "precautions", "mainItems"],
});

export const SCHEDULE = spec({
  columns: {
    id: "ID 地区ID 地域ID areaId",
    district: DISTRICT,
    districtReading: "区の読み 区読み 区名読み 区よみがな",
    area: "町名 地名 町丁名 町丁目 町丁目名 町字名 町域 町域名 町名・丁目 住所 大字 名称 name areaName",
    // The area where it stands alone, and the district where it stands beside a 町名.
    zone: "地区名 地区 収集地域 収集地区 収集区域 地域 地域名 区域 区域名 校区 学区 自治会名 エリア",
    chome: "丁目",
    block: "番地 番地等 街区 丁目・番地",
    reading: `${READING} 町名読み 町名かな 町名よみがな 地区名読み areaReading`,
    deadlineTime: DEADLINE,
    date: "収集日 年月日 日付 収集年月日 日程 dates",
    weekday: "曜日 曜 収集曜日",
    wasteType: `${WASTE_TYPE} 収集品目`,
  },
  required: [],
  repeatable: ["area", "zone", "wasteType"],
  shiftsSilently: true,
});

export const EXCEPTIONS = spec({
  columns: {
    date: "日付 年月日 対象日 期間 収集日 開始日 dates from",
    until: "終了日 to endDate",
    action: "変更内容 変更 操作 処理 区分 対応 内容",
    wasteType: WASTE_TYPE,
    district: DISTRICT,
    area: "町名 地名 地区名 地区 収集地域 地域 対象地区 対象地域 areas",
    newDate: "振替日 振替先 変更後 変更後の日付 変更日 移動先",
    note: "備考 理由 メモ 説明 notes",
  },
  required: ["date", "action"],
});

export const ITEMS = spec({
  columns: {
    id: "ID 品目ID itemId",
    name: "品目名 品目 品名 ごみの品目 ごみ品目 ごみの名前 ごみの名称 品目名称 名称 名前 item",
    reading: `${READING} 品目読み 品目かな 品目名かな`,
    aliases: "類似語 別名 同義語 類義語 キーワード 検索語 alias synonyms",
    size: "大きさ・材質 大きさ・材質等 材質・大きさ 大きさ 材質 素材 サイズ material sizeOrMaterial",
    wasteType: `分別区分 ${WASTE_TYPE} 出し方(一覧) 分別 区分 分類 classification category`,
    otherWasteType: "ほかの分別区分 出し方(詳細) その他の分別区分 otherWasteTypes",
    instructions: "出し方のポイント 出し方 捨て方 排出方法 説明 ワンポイント 備考 note notes",
    fee: "料金 手数料 処理手数料 粗大ごみ回収料金 粗大ごみ処理手数料 料金種別 料金備考",
    precautions: PRECAUTIONS,
  },
  required: ["name", "wasteType"],
  repeatable: ["aliases", "size", "otherWasteType", "instructions", "fee", "precautions"],
});

export const FAQS = spec({
  columns: {
    id: "ID",
    category: CATEGORY,
    question: "質問 質問内容 問 Q",
    answer: "回答 回答内容 答え 答 A",
    keywords: "キーワード 検索語 keyword",
    links: "関連 リンク 関連リンク 関連項目 link",
  },
  required: ["question", "answer"],
  repeatable: ["keywords", "links"],
});

export const NOTICES = spec({
  columns: {
    id: "ID",
    date: "掲載日 日付 公開日 掲載日時 年月日 publishedAt",
    category: CATEGORY,
    title: "件名 タイトル 題名 見出し",
    body: "本文 内容",
    affectedDates: "対象日 影響する日 変更日",
    areas: "対象地区 対象地域 地区 地域 町名 area",
  },
  required: ["date", "title", "body"],
});

export const SHEET_SPECS: Record<SheetName, SheetSpec<string>> = {
  city: CITY,
  wasteTypes: WASTE_TYPES,
  schedule: SCHEDULE,
  exceptions: EXCEPTIONS,
  items: ITEMS,
  faqs: FAQS,
  notices: NOTICES,
};
