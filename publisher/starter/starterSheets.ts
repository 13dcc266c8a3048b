import { addDays, dayParts, makeDay, type Day } from "@core/dates";

import { SHEET_NAMES, type SheetName } from "../source/vocabulary";
import { japaneseFor } from "../values/choices";
import { firstWeekdayFrom } from "../values/days";

const MONDAY = 1;
const APRIL = 4;

/** The starter workbook's tabs, with examples dated in the fiscal year that `today` is in. */
export function starterSheets(today: Day): { name: string; rows: string[][] }[] {
  const { year, month } = dayParts(today);
  const fiscalYear = month >= APRIL ? year : year - 1;
  const written = (day: Day): string => day.replace(/-/g, "/");
  const monday = firstWeekdayFrom(makeDay(fiscalYear + 1, 2, 1), MONDAY);
  const [movedFrom, movedTo] = [written(monday), written(addDays(monday, 1))];

  // A line is a row, with | between its cells.
  const tables: Record<SheetName, string[]> = {
    city: [
      "項目|値|説明",
      "自治体名|見本市|必須",
      `開始日|${fiscalYear}/04/01|必須。カレンダーの最初の日`,
      `終了日|${fiscalYear + 1}/03/31|必須。カレンダーの最後の日`,
      "排出時刻|8:30|ごみの種類や地区ごとに変えることもできます",
      "時差|+09:00|日本では +09:00 のままにします",
      "電話番号||ごみの問い合わせ先",
      "ホームページ||https:// から入力します",
      "出典||アプリに表示する出典",
    ],
    wasteTypes: [
      "ID|名称|名称_英字|略称|別名|色|アイコン|排出時刻|収集方法|出し方|注意点|主な品目",
      "burnable|燃やすごみ|Burnable|可燃|可燃ごみ|#E5533D|可燃||定期収集|透明な袋に入れて出してください。|生ごみは水を切ってください。|生ごみ、紙くず",
      "non-burnable|燃やさないごみ|Non-burnable|不燃|不燃ごみ|#475569|不燃||定期収集|透明な袋に入れて出してください。|刃物は紙に包んでください。|陶器、なべ",
      "cans|缶|Cans|缶||#0E9F9A|缶|8:00|定期収集|すすいでから出してください。||飲料の缶、缶詰の缶",
      "bulky|粗大ごみ|Bulky|粗大||#9A3412|粗大||申込制|電話で申し込んでください。||家具、自転車",
    ],
    schedule: [
      "ID|区|区の読み|町名|読み|排出時刻|燃やすごみ|燃やさないごみ|缶",
      "honcho|北区|きたく|本町|ほんちょう||月・木曜日|第1・3水曜日|金曜日",
      "ekimae|北区|きたく|駅前|えきまえ|7:30|月・木曜日|第2・4水曜日|金曜日",
      `minato|南区|みなみく|港町|みなとまち||火・金曜日|最終水曜日|隔週 ${fiscalYear}/04/01`,
    ],
    exceptions: [
      "日付|変更内容|ごみの種類|区|町名|振替日|備考",
      `${fiscalYear}/12/31〜${fiscalYear + 1}/01/03|休止|||||年末年始のため収集を休みます`,
      `${fiscalYear}/12/30|追加|燃やすごみ||||年末の特別収集`,
      `${movedFrom}|振替|燃やすごみ|北区||${movedTo}|道路工事のため翌日に収集します`,
    ],
    items: [
      "ID|品目名|品目名_英字|読み|類似語|大きさ・材質|分別区分|ほかの分別区分|出し方のポイント|注意点",
      "can|空き缶|Can|あきかん|アルミ缶、スチール缶||缶||中をすすいでください。|",
      "umbrella|傘|Umbrella|かさ|ビニール傘、日傘||燃やさないごみ||ひもで束ねてください。|",
      "chair|いす|Chair|いす|チェア||粗大ごみ|燃やすごみ|30cm未満の木製のものは燃やすごみです。|",
    ],
    faqs: [
      "ID|分類|質問|回答|キーワード|関連",
      "holidays|収集日|祝日も収集しますか|年末年始を除き、祝日も収集します。|休日、連休|",
      "furniture|出し方|家具はどう出しますか|粗大ごみとして申し込んでください。|たんす、引っ越し|粗大ごみ、いす",
    ],
    notices: [
      "ID|掲載日|分類|件名|本文|対象日|対象地区",
      `roadworks|${written(today)}|収集日の変更|北区の燃やすごみの収集日を変更します|道路工事のため、${movedFrom}の収集は${movedTo}に行います。|${movedFrom}、${movedTo}|北区`,
    ],
  };
  return (Object.keys(tables) as SheetName[]).map((sheet) => ({
    name: japaneseFor(SHEET_NAMES, sheet),
    rows: tables[sheet].map((line) => line.split("|")),
  }));
}
