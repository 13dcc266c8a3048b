import { normalize } from "../normalize";
import { addTo } from "./gramIndex";
import type { KanjiReadings } from "./kanjiReadings";

/** Everyday words for one thing. Model-written. */
const SAME_THING = `
  スマホ スマートフォン 携帯電話 携帯 ケータイ ガラケー iPhone | パソコン PC コンピューター
  テレビ TV | エアコン クーラー | 自転車 チャリ ママチャリ | バイク オートバイ 原付 | 車 自動車
  服 衣類 衣服 洋服 古着 | 靴 シューズ スニーカー | かばん バッグ | 本 書籍 | 着物 和服
  机 デスク | いす チェア チェアー | 棚 ラック シェルフ | たんす チェスト | 鏡 ミラー
  じゅうたん カーペット ラグ | 毛布 ブランケット | 枕 ピロー | 傘 アンブレラ | 時計 クロック ウォッチ
  蛍光灯 蛍光管 蛍光ランプ | 充電池 充電式電池 小型充電式電池 リチウムイオン電池 モバイルバッテリー
  コード ケーブル | ペン ボールペン | 花 生花 切り花 | 草 雑草 | 葉 落ち葉 葉っぱ
  スプレー缶 エアゾール缶 | ガスボンベ カセットボンベ ガス缶 | 空き缶 缶 | 空きびん びん ガラスびん
  ペットボトル PETボトル | 牛乳パック 紙パック | 段ボール ダンボール箱 | 新聞 新聞紙 | チラシ 広告
  生ごみ 残飯 食べ残し 野菜くず | 食用油 天ぷら油 サラダ油 廃油 | おむつ 紙おむつ
  レジ袋 ビニール袋 ポリ袋 | アルミホイル アルミ箔 | 発泡スチロール 発泡スチレン | 緩衝材 プチプチ
  コップ グラス | 包丁 ナイフ | やかん ケトル | 炊飯器 炊飯ジャー | 水筒 マイボトル 魔法瓶
  掃除機 クリーナー | 扇風機 サーキュレーター | ドライヤー ヘアドライヤー | ひげそり シェーバー
  ベビーカー 乳母車 バギー | スーツケース キャリーケース キャリーバッグ | リュック リュックサック
  ふた キャップ | ろうそく キャンドル | たばこ 吸い殻 | めがね サングラス | 保冷剤 アイスノン
  ホッチキス ステープラー | シャーペン シャープペンシル | 植木鉢 プランター | 薬 医薬品 錠剤
  はかり スケール 計量器 | 靴下 ソックス | 手袋 グローブ | ズボン パンツ | マフラー 襟巻き
  枝 剪定枝 | 木材 材木 | 塗料 ペンキ | 接着剤 ボンド | 絆創膏 バンドエイド | 電卓 計算機
`;

/** Words that stand for one another inside compounds, though not alone. Model-written. */
const ALIKE = `
  容器 入れ物 入れ ケース ボトル パック | 箱 ボックス ケース | 袋 バッグ | ケース カバー ホルダー
  立て スタンド ラック ホルダー | 台 スタンド テーブル | マット シート 敷き | 機 器 マシン マシーン
  紙 ペーパー 用紙 | 板 ボード 盤 | 網 ネット | 棒 ポール スティック | 管 パイプ | 球 玉 ボール
  ひも ロープ 縄 | かご バスケット | ライト ランプ 照明 灯 | ヒーター ストーブ 暖房 | 皿 プレート トレイ トレー
  電気 電動 電子 | 風呂 バス 浴室 | 台所 キッチン | 子供 子ども 幼児 ベビー キッズ | 犬 猫 ペット
  園芸 ガーデン ガーデニング | 化粧 メイク | 髪 ヘア | 歯 デンタル | 電話 ホン フォン | 車 カー
  おもちゃ 玩具 トイ | 飲料 ドリンク ジュース 飲み物 | 木 ウッド | 布 ファブリック | 包装 包み ラップ
  剤 薬 液 | 金属 アルミ 鉄 スチール ステンレス | 電池 バッテリー
  写真 フォト | 水 ウォーター | 油 オイル | 花 フラワー
`;

/** Dictionaries list these as kitchen waste, and by name only their packaging. Model-written. */
const FOODS = "肉 魚 野菜 果物 パン ご飯 ごはん 米 卵 骨 食べ物 食品";
const FOOD_WASTE = ["生ごみ", "残飯"];

/** Each word, normalised, with the others of its groups. */
function tabulate(...lists: string[]): Map<string, string[]> {
  const table = new Map<string, string[]>();
  for (const group of lists.join("\n").split(/[|\n]/)) {
    const words = group.split(" ").filter(Boolean).map(normalize);
    for (const word of words) {
      for (const other of words) if (other !== word) addTo(table, word, other);
    }
  }
  return table;
}

/** What to look for in place of a whole query, which may be in kana: ほん gives 書籍. */
export function synonymsByReading(readings: KanjiReadings): Map<string, string[]> {
  const table = new Map(SYNONYMS);
  for (const food of FOODS.split(" ")) table.set(normalize(food), FOOD_WASTE);
  for (const [word, others] of [...table]) {
    const [kana] = readings.spell(word);
    if (kana && kana.length > 1 && !table.has(kana)) table.set(kana, others);
  }
  return table;
}

export const SYNONYMS: ReadonlyMap<string, string[]> = tabulate(SAME_THING);
export const STAND_INS: ReadonlyMap<string, string[]> = tabulate(SAME_THING, ALIKE);
