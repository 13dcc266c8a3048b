import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "csv-parse/sync";
import fc from "fast-check";

import { describeWithRealData, readRealData } from "../../../test-support/realData";
import { finish } from "../../work";
import { normalize } from "../normalize";
import { buildFaqIndex, faqHighlightRanges, searchFaqs } from "./index";
import modelLabelledQuestions from "./residentQuestions.json";

const makeFaq = (id, question, answer, fields = {}) => ({
  id,
  category: "分別",
  question,
  answer,
  sortOrder: 0,
  ...fields,
});
const inEnglish = (question, answer) => ({ translations: { en: { question, answer } } });
const indexOf = (faqs) => finish(buildFaqIndex(faqs));
const idsIn = (index, query, options) => searchFaqs(index, query, options).map(({ faq }) => faq.id);

const index = indexOf([
  makeFaq(
    "battery",
    "電池の捨て方は？",
    "回収箱に入れます。",
    inEnglish("Where do batteries go?", "In the box."),
  ),
  makeFaq("typhoon", "台風の日も収集しますか", "収集します。", {
    category: "収集日",
    keywords: ["警報"],
  }),
  makeFaq("toys", "ぬいぐるみは何ごみですか", "電池を外して、可燃ごみに出します。"),
  makeFaq("tyres", "タイヤは出せますか", "土曜日に販売店へ。", { category: "収集日" }),
  makeFaq("soil", "土は出せますか", "出せません。"),
]);

describe("a keyword", () => {
  test.each([
    ...["電池", "でんち", "ﾃﾞﾝﾁ", "でんｃ", "denchi", "Battery"].map((query) => [
      query,
      ["battery", "toys"],
    ]),
    ["batt", ["battery"]],
    ["たいふ", ["typhoon"]],
    ["警報", ["typhoon"]],
    ["ぬいぐ", ["toys"]],
    ["ゴミ", ["toys"]],
    ["電池　可燃", ["toys"]],
    ["つち", ["soil"]],
  ])("%s filters", (query, ids) => expect(idsIn(index, query)).toEqual(ids));

  test("stays inside a category", () => {
    expect(idsIn(index, "出せ", { category: "収集日" })).toEqual(["tyres"]);
  });

  const text = fc.string({
    unit: fc.constantFrom(..."ごみゴﾐのはですか電池土々ーaＢ1 。"),
    maxLength: 25,
  });

  test("brings every FAQ that contains it, once", () => {
    fc.assert(
      fc.property(
        fc.array(fc.tuple(text, text), { minLength: 1 }),
        fc.nat(20),
        fc.nat(6),
        (rows, at, length) => {
          const faqs = rows.map(([question, answer], id) => makeFaq(id, question, answer));
          const query = rows[0][1].slice(at, at + length + 1);
          const has = (field) =>
            normalize(query) !== "" && normalize(field).includes(normalize(query));
          const expected = faqs
            .filter((faq) => has(faq.question) || has(faq.answer))
            .map(({ id }) => id);
          const found = idsIn(indexOf(faqs), query);
          expect(found).toEqual(expect.arrayContaining(expected));
          expect(new Set(found).size).toBe(found.length);
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe("a question", () => {
  test.each([
    ["たいふうのときはどうなりますか", "typhoon"],
    ["古いぬいぐるみを処分したいのですが", "toys"],
    ["たいやはどうすればいい？", "tyres"],
    ["How do I get rid of a battery?", "battery"],
    ["Is trash picked up in storms?", "typhoon"],
  ])("%s is answered first", (query, id) => expect(idsIn(index, query)[0]).toBe(id));

  test.each([
    "",
    " 　",
    "ぬぺぽぞ",
    "qwxzv",
    "鬱蒼麒麟",
    "旅券を更新したい",
    "Where is my passport?",
  ])("%j brings nothing", (query) => expect(idsIn(index, query)).toEqual([]));

  test("keeps a word of one kanji that a later compound repeats", () => {
    const shoes = indexOf([
      makeFaq("shoes", "靴はどうしますか", "はい。"),
      makeFaq("other", "その他", "はい。"),
    ]);
    expect(idsIn(shoes, "靴や長靴は？")).toEqual(["shoes"]);
  });

  test("is read from the start of a pasted page", () => {
    expect(idsIn(index, "台風の日は？".repeat(2000))).toEqual(["typhoon"]);
  });

  test("finds nothing where there are no FAQs", () => {
    expect(idsIn(indexOf([]), "電池の捨て方")).toEqual([]);
  });
});

describe("a word for disposal", () => {
  const general = makeFaq("general", "ごみの出し方を教えてください", "分けて処分します。");
  const specific = [
    makeFaq(
      "piano",
      "ピアノの捨て方は？",
      "販売店が処分します。",
      inEnglish("Throwing a piano away", "Put it out at a shop."),
    ),
    makeFaq("oil", "油は何ごみですか", "固めてごみに出します。"),
  ];

  test.each([
    "ギターの捨て方",
    "ぎたーのすてかた",
    "まくらを捨てたい",
    "仏壇を処分したい",
    "靴の出し方",
    "How do I throw away a guitar?",
    "dispose of shoes",
  ])("in %s brings only a FAQ on no particular thing", (query) => {
    expect(idsIn(indexOf(specific), query)).toEqual([]);
    expect(idsIn(indexOf([...specific, general]), query)).toEqual(["general"]);
  });

  test("does not bring other things along with the one that was named", () => {
    expect(idsIn(indexOf(specific), "油の捨て方")).toEqual(["oil"]);
  });

  test("is looked for when nothing else is named", () => {
    expect(idsIn(indexOf(specific), "どうやって捨てればいいですか")).toEqual(["piano"]);
  });
});

describe("of two FAQs with the same words", () => {
  const firstOf = (query, ...questions) =>
    idsIn(
      indexOf([...questions, "その他"].map((question) => makeFaq(question, question, "はい。"))),
      query,
    )[0];

  test("the one that abbreviates a compound of the query comes first", () => {
    expect(firstOf("市民税の期限は", "市の税の期限", "市税の期限は")).toBe("市税の期限は");
  });

  test("the one that names no other loanword comes first", () => {
    expect(firstOf("料金はどうなりますか", "ピアノの料金", "これらの料金")).toBe("これらの料金");
  });
});

describe("highlights", () => {
  const marked = (query, text) =>
    faqHighlightRanges(searchFaqs(index, query)[0], text).map(({ start, end }) =>
      text.slice(start, end),
    );

  test("mark words in either language, and no stray kanji", () => {
    expect(marked("でんちを捨てたい", "電気と電池の捨て方")).toEqual(["電池", "捨て"]);
    expect(marked("Is my battery OK?", "Is it for Batteries?")).toEqual(["Batteries"]);
    expect(marked("土を出したい", "土曜日の土")).toEqual(["土"]);
    expect(marked("ごみ", "可燃ｺﾞﾐ")).toEqual(["ｺﾞﾐ"]);
  });

  test("are in order and inside the text", () => {
    const text = fc.array(fc.oneof(fc.constantFrom("電池", "box "), fc.string({ unit: "binary" })));
    fc.assert(
      fc.property(text, text, (query, shown) => {
        const displayed = shown.join("");
        for (const hit of searchFaqs(index, query.join(""))) {
          const edges = faqHighlightRanges(hit, displayed).flatMap(({ start, end }) => [
            start,
            end,
          ]);
          expect(
            [-1, ...edges, displayed.length + 1].every(
              (edge, at, all) => at === 0 || edge > all[at - 1],
            ),
          ).toBe(true);
        }
      }),
    );
  });
});

test("indexing pauses inside one long answer", () => {
  expect(
    [...buildFaqIndex([makeFaq("long", "q", "ごみを出します。".repeat(50_000))])].length,
  ).toBeGreaterThan(350);
});

function shareAnswered(faqs, queries, within) {
  const built = indexOf(faqs);
  const isHit = ({ query, right }) =>
    idsIn(built, query)
      .slice(0, within)
      .some((id) => right.includes(id));
  return queries.filter(isHit).length / queries.length;
}

test("the sample city answers residents in both languages", () => {
  const sheet = readFileSync(join(__dirname, "../../../sample-city/sheets/faqs.csv"));
  const faqs = parse(sheet, { columns: true, bom: true }).map((row) =>
    makeFaq(row.id, row.question, row.answer, {
      keywords: row.keywords.split("、"),
      translations: {
        en: { question: row.question_en, answer: row.answer_en, keywords: row.keywords_en },
      },
    }),
  );
  const queries = Object.entries(modelLabelledQuestions).flatMap(([id, questions]) =>
    questions.map((query) => ({ query, right: [id] })),
  );
  expect(shareAnswered(faqs, queries, 1)).toBeGreaterThan(0.8);
  expect(shareAnswered(faqs, queries, 5)).toBeGreaterThan(0.92);
});

describeWithRealData("a large city's FAQs", () => {
  test("answer real questions", () => {
    const [faqs, queries] = ["faqs.json", "faq-queries.json"].map((file) =>
      JSON.parse(readRealData("search", file)),
    );
    expect(shareAnswered(faqs, queries, 1)).toBeGreaterThanOrEqual(0.5);
    expect(shareAnswered(faqs, queries, 5)).toBeGreaterThanOrEqual(0.77);
  });
});
