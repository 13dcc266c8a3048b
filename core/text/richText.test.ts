import fc from "fast-check";

import { describeWithRealData, readRealData } from "../../test-support/realData";
import { parseRichText } from "./richText";

const shapeOf = (text) =>
  parseRichText(text).map(({ marker, spans }) => [marker, spans.map((span) => span.text).join("")]);
const withoutSpace = (text) => text.replace(/\s/g, "");
const expectNothingLost = (text) =>
  expect(withoutSpace(shapeOf(text).flat().join(""))).toBe(withoutSpace(text));

test("paragraphs, line breaks and lists keep their shape", () => {
  expect(shapeOf("One\r\ntwo\n\nThree\n- a\n  more\n2. b\n・c\nEnd")).toEqual([
    [undefined, "One\ntwo"],
    [undefined, "Three"],
    ["-", "a\nmore"],
    ["2.", "b"],
    ["・", "c"],
    [undefined, "End"],
  ]);
});

test("a list written on one line is broken after its full stops", () => {
  expect(shapeOf("■二つあります。１．びん・缶。（２）紙。※雨天も可。【窓口】")).toEqual([
    ["■", "二つあります。"],
    ["１．", "びん・缶。"],
    ["（２）", "紙。"],
    ["※", "雨天も可。"],
    [undefined, "【窓口】"],
  ]);
});

test.each(["1.5 m", "-5度", "・・・です", "○○町", "<b>a</b> **b** [c](d)"])(
  "%s stays text",
  (text) => {
    expect(parseRichText(text)).toEqual([{ kind: "paragraph", spans: [{ text }] }]);
  },
);

test("an area code in brackets is a link and not a marker", () => {
  expect(parseRichText("(03)1234-5678へ")).toEqual([
    {
      kind: "paragraph",
      spans: [{ text: "(03)1234-5678", href: "tel:0312345678" }, { text: "へ" }],
    },
  ]);
});

test("no text is lost or reordered", () => {
  const parts = fc.constantFrom(..."。■・※\n 　(", "１．", "- ", "03-1234-5678", "https://a.jp/");
  fc.assert(
    fc.property(
      fc.array(fc.oneof(parts, fc.string({ unit: "binary" })), { maxLength: 30 }),
      (pieces) => expectNothingLost(pieces.join("")),
    ),
  );
});

test.each(["0", "0-", "。■", "https://", "www.(", " ", "FAX 03-1234-5678、"])(
  "a long run of %j comes through whole",
  (unit) => expectNothingLost(unit.repeat(20_000)),
);

describeWithRealData("real answers", () => {
  test("lose no text", () => {
    for (const { answer } of JSON.parse(readRealData("search", "faqs.json")))
      expectNothingLost(answer);
  });
});
