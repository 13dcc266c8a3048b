import fc from "fast-check";
import { toKatakana, toRomaji } from "wanakana";

import { makeItem } from "../../../test-support/packages";
import { describeWithRealData, readRealData } from "../../../test-support/realData";
import { finish } from "../../work";
import { normalize } from "../normalize";
import { buildDictionaryIndex, findByName, highlightRanges, searchDictionary } from ".";

const item = (name, reading, en = "", fields = {}) =>
  makeItem(name, name, { reading, translations: { en: { name: en } }, ...fields });
const build = (items) => finish(buildDictionaryIndex(items));
const hitsIn = (index, query, options?) => {
  const { results, similar } = searchDictionary(index, query, options);
  return [...results, ...similar];
};

const index = build([
  item("傘立て", "かさたて", "Umbrella stand", { otherWasteTypeIds: ["metal"] }),
  item("傘", "かさ", "Umbrella", { aliases: ["パラソル"], wasteTypeId: "metal" }),
  item("ペットボトルカバー", "ぺっとぼとるかばー", "PET bottle cover"),
  item("飲料用のペットボトル", "いんりょうようのぺっとぼとる", "PET bottle (drinks)"),
  item("電池ケース", "でんちけーす", "Battery case"),
  item("乾電池", "かんでんち", "Dry cell battery"),
  item("鍋敷き", "なべしき"),
  item("なべ(鉄製)", "なべてつせい"),
  item("水筒(金属製以外)", "すいとう"),
  item("水筒(金属製)", "すいとうきんぞくせい"),
  item("ソファー", "そふぁー", "Sofa"),
  item("応接テーブル", "おうせつてーぶる"),
  item("扇風機", "せんぷうき"),
  item("灯油", "とうゆ"),
  item("油(食用)", "あぶら"),
  item("マスク", "ますく"),
  item("マイクスタンド", "まいくすたんど"),
  item("携帯電話", "けいたいでんわ"),
]);

test.each([
  ...["かさ", "カサ", "ｶｻ", "傘"].map((query) => [query, "傘", "exact"]),
  ["ペットボトル", "飲料用のペットボトル", "exact"],
  ["電池", "乾電池", "exact"],
  ["でんち", "乾電池", "exact"],
  ["鍋", "なべ(鉄製)", "exact"],
  ["油", "油(食用)", "exact"],
  ["senpuuki", "扇風機", "spelling"],
  ["sempuki", "扇風機", "spelling"],
  ["せんぷうｋ", "扇風機", "spelling"],
  ["へつとほとる", "飲料用のペットボトル", "spelling"],
  ["傘の捨て方", "傘", "spelling"],
  ["古い扇風機は何ゴミですか？", "扇風機", "spelling"],
  ["使い捨てマスク", "マスク", "spelling"],
  ["kasa no sutekata", "傘", "spelling"],
  ["how do I throw away batteries", "乾電池", "translation"],
  ["PET bottles", "飲料用のペットボトル", "translation"],
  ["金属 水筒", "水筒(金属製)", "words"],
  ["水筒 プラスチック", "水筒(金属製以外)", "words"],
  ["ステンレスの水筒", "水筒(金属製)", "words"],
  ["スマホ", "携帯電話", "synonym"],
  ["couch", "ソファー", "synonym"],
  ["せんうぷき", "扇風機", "typo"],
  ["umbrela", "傘", "typo"],
  ["応接用ソファ", "ソファー", "related"],
])("%s finds %s first, as %s", (query, name, rank) => {
  expect(hitsIn(index, query)[0]).toMatchObject({ item: { name }, rank });
});

test.each(["", "  ", "qxzjkw", "ぬへもゆろ", "ん".repeat(10_000)])(
  "finds nothing (%#)",
  (query) => {
    expect(hitsIn(index, query)).toEqual([]);
  },
);

test("a reading matches literally, even when it is only another spelling of the name", () => {
  const [hit] = hitsIn(build([item("かんづめ", "かんずめ")]), "かんず");
  expect(hit.rank).toBe("prefix");
});

test("keeps guesses apart from results", () => {
  expect(searchDictionary(index, "せんうぷき").results).toEqual([]);
  expect(searchDictionary(index, "senpuki").similar).toEqual([]);
});

test("names the alias that matched, as the city wrote it", () => {
  expect(hitsIn(index, "ぱらそる")[0].matchedAlias).toBe("パラソル");
  expect(hitsIn(index, "かさ")[0].matchedAlias).toBeUndefined();
});

test("a name without its brackets beats another item's alias, but not a whole name", () => {
  const stoves = [
    item("ガスボンベ", "がすぼんべ", "", { aliases: ["カセットコンロ"] }),
    item("カセットコンロ(卓上)", "かせっとこんろたくじょう"),
    item("カセットコンロ", "かせっとこんろ"),
  ];
  const found = hitsIn(build(stoves), "カセットコンロ").map((hit) => hit.item);
  expect(found).toEqual([...stoves].reverse());
});

describe("a general word finds the thing before what only begins like it", () => {
  const aliases = (...words) => ({ aliases: words });
  const city = build([
    item("本棚", "ほんだな"),
    item("書籍", "しょせき"),
    item("ペンキ", "ぺんき"),
    item("筆記用具", "ひっきようぐ", "", aliases("ボールペン")),
    item("陶製のびん", "とうせいのびん"),
    item("酒びん", "さけびん", "", aliases("ワインびん", "焼酎のびん", "梅酒びん")),
    item("缶(飲料用以外)", "かんいんりょうよういがい"),
    item("アルミ缶(飲料用)", "あるみかんいんりょうよう", "", aliases("あき缶")),
    item("ペンキの空き缶", "ぺんきのあきかん"),
    item("インク瓶", "いんくびん"),
    item("トナー", "となー", "", aliases("詰め替えインク", "プリンターのインク")),
    item("糸巻き", "いとまき"),
    item("釣り竿", "つりざお", "", aliases("釣り竿の糸", "細い糸")),
    item("肉たたき", "にくたたき"),
    item("生ごみ", "なまごみ"),
    item("歯ブラシ", "はぶらし"),
    item("歯ブラシ立て", "はぶらしたて"),
    item("外包装", "がいほうそう", "", aliases("ハブラシ")),
    item("なべ(陶器製)", "なべとうきせい"),
    item("なべ(アルミ製)", "なべあるみせい", "", aliases("片手なべ", "圧力なべ", "中華なべ")),
  ]);
  const names = (query) => searchDictionary(city, query).results.map((hit) => hit.item.name);

  test.each([
    ["by a synonym", "本", "書籍"],
    ["by a synonym in kana", "ほん", "書籍"],
    ["by a synonym that is an alias", "ペン", "筆記用具"],
    ["as food", "肉", "生ごみ"],
    ["with the most kinds among its aliases", "瓶", "酒びん"],
    ["with the most kinds, among titles", "なべ", "なべ(アルミ製)"],
    ["before the exception to it", "缶", "アルミ缶(飲料用)"],
    ["before the exception, in a question", "缶の捨て方", "アルミ缶(飲料用)"],
    ["by an alias in another script", "空き缶", "アルミ缶(飲料用)"],
    ["by the end of several aliases", "インク", "トナー"],
    ["by the end of several aliases, in a question", "インクの捨て方", "トナー"],
    ["but not by the name of a part", "糸", "糸巻き"],
  ])("%s: %s", (_rule, query, name) => {
    expect(names(query)[0]).toBe(name);
  });

  test("but not by an alias that is only associated with its item", () => {
    expect(names("歯ブラシ")).toEqual(["歯ブラシ", "歯ブラシ立て", "外包装"]);
  });
});

test("filters on every type of an item", () => {
  const ids = (wasteTypeId) => hitsIn(index, "かさ", { wasteTypeId }).map((hit) => hit.item.id);
  expect(ids("metal")).toEqual(["傘", "傘立て"]);
  expect(ids("burnable")).toEqual(["傘立て"]);
});

test.each([
  ["kasa", "傘立て", "傘立て", "傘"],
  ["ﾎﾞﾄﾙ", "ペットボトルカバー", "ペットボトルカバー", "ボトル"],
  ["鍋", "なべ(鉄製)", "なべ(鉄製)", "なべ"],
  ["すいとう", "水筒(金属製)", "水筒(金属製)", "水筒"],
  ["batteries", "乾電池", "Dry cell battery", "battery"],
])("%s marks its match in %s", (query, id, shown, marked) => {
  const hit = hitsIn(index, query).find((found) => found.item.id === id);
  const ranges = highlightRanges(hit, shown);
  expect(ranges.map(({ start, end }) => shown.slice(start, end))).toEqual([marked]);
});

const word = (maxLength) =>
  fc.string({ unit: fc.constantFrom(..."かがさとうい"), minLength: 1, maxLength });

test("exact precedes prefix precedes substring, with every looser match after them", () => {
  const RANKS = ["exact", "prefix", "substring"];
  const items = fc.array(fc.tuple(word(5), word(5), fc.array(word(5), { maxLength: 2 })), {
    minLength: 5,
  });
  fc.assert(
    fc.property(items, word(3), (rows, query) => {
      const all = rows.map(([name, reading, aliases], id) =>
        makeItem(`${id}`, name, { reading, aliases }),
      );
      const rankOf = ({ name, reading, aliases }) =>
        Math.min(
          ...[name, reading, ...aliases].map((text) =>
            text === query ? 0 : text.startsWith(query) ? 1 : text.includes(query) ? 2 : 3,
          ),
        );
      const hits = hitsIn(build(all), toKatakana(query));
      const literal = all
        .map(rankOf)
        .filter((rank) => rank < 3)
        .sort();
      expect(hits.slice(0, literal.length).map((hit) => rankOf(hit.item))).toEqual(literal);
      expect(hits.slice(0, literal.length).map((hit) => hit.rank)).toEqual(
        literal.map((rank) => RANKS[rank]),
      );
      expect(hits.slice(literal.length).filter((hit) => RANKS.includes(hit.rank))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test("what is found without an index heads the full results, in one bin", () => {
  const text = fc.string({ unit: fc.constantFrom(..."かずづ"), minLength: 1, maxLength: 2 });
  const rows = fc.array(fc.tuple(text, text, text, fc.constantFrom("burnable", "metal")));
  let earlyCount = 0;
  fc.assert(
    fc.property(rows, text, (fields, query) => {
      const items = fields.map(([name, reading, alias, wasteTypeId], id) =>
        makeItem(`${id}`, name, { reading, aliases: [alias], wasteTypeId }),
      );
      const early = finish(findByName(items, toKatakana(query)));
      const first = hitsIn(build(items), query).slice(0, early.length);
      expect(new Set(first.map((hit) => hit.item))).toEqual(new Set(early));
      expect(new Set(early.map((found) => found.wasteTypeId)).size).toBeLessThan(2);
      earlyCount += early.length;
    }),
    { numRuns: 300 },
  );
  expect(earlyCount).toBeGreaterThan(0);
});

test("any name, whatever its characters, finds its item and marks only its own text", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string({ unit: fc.constantFrom(..."傘のー(ヴ)・ ｶﾞa1用") }),
  );
  fc.assert(
    fc.property(text, text, (name, reading) => {
      fc.pre(normalize(name) !== "");
      const [hit] = hitsIn(build([makeItem("a", name, { reading })]), name);
      expect(hit.rank).toBe("exact");
      for (const { start, end } of highlightRanges(hit, name)) {
        expect(0 <= start && start < end && end <= name.length).toBe(true);
      }
    }),
    { numRuns: 300 },
  );
});

test("any reading is found by its romaji", () => {
  fc.assert(
    fc.property(word(6), (reading) => {
      expect(hitsIn(build([item("品", reading)]), toRomaji(reading))).toHaveLength(1);
    }),
  );
});

describeWithRealData("Kawasaki", () => {
  test("puts the thing before its accessories", () => {
    const city = build(JSON.parse(readRealData("kawasaki", "content", "package.json")).items);
    const first = (query) => hitsIn(city, query)[0].item.name;
    expect(first("ペットボトル")).toBe("飲料用のペットボトル");
    expect(first("カセットコンロ")).toMatch(/^カセットコンロ/);
    expect(first("傘")).toBe("かさ");
    expect(first("鍋")).toMatch(/^なべ\(/);
    expect(first("電池")).toMatch(/^乾?電池\(/);
    const bin = (query) => hitsIn(city, query)[0].item.wasteTypeId;
    for (const query of ["瓶", "びん", "空き瓶"]) expect(bin(query)).toBe("glass_bottle");
    for (const query of ["缶", "空き缶"]) expect(bin(query)).toBe("beverage_can");
    for (const query of ["ペン", "花", "草", "パン"]) expect(bin(query)).toBe("burnable");
    expect(bin("本")).toBe("group");
  });
});
