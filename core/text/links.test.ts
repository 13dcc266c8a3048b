import fc from "fast-check";

import { findLinks, phoneHref, webHref } from "./links";

const linksIn = (text) =>
  findLinks(text).map(({ start, end, href }) => [text.slice(start, end), href]);

describe("phone numbers in running text", () => {
  test.each([
    ["電話", "03-1234-5678", "へ", "tel:0312345678"],
    ["電話", "０３－１２３４－５６７８", "。", "tel:0312345678"],
    ["", "０３ー１２３４ー５６７８", "", "tel:0312345678"],
    ["", "03‐1234―5678", "", "tel:0312345678"],
    ["係へ", "（０３）１２３４－５６７８", "", "tel:0312345678"],
    ["", "03(1234)5678", "", "tel:0312345678"],
    ["係（", "03-1234-5678", "）へ", "tel:0312345678"],
    ["Call ", "090 1234 5678", ".", "tel:09012345678"],
    ["", "0120-123-456", "", "tel:0120123456"],
    ["", "+81-3-1234-5678", "", "tel:+81312345678"],
    ["TEL:", "0312345678", "", "tel:0312345678"],
    ["電話・ＦＡＸ", "03-1234-5678", "", "tel:0312345678"],
    ["電話", "03-1234-5678", "～5679", "tel:0312345678"],
    ["電話", "03-1234-5678", "（FAX）03-1234-5679", "tel:0312345678"],
    ["FAX 03-1234-5679、電話", "03-1234-5678", "", "tel:0312345678"],
  ])("%s[%s]%s", (before, number, after, href) => {
    expect(linksIn(before + number + after)).toEqual([[number, href]]);
  });

  test.each([
    "2027-01-06",
    "01-06-2027",
    "〒060-0001 1234",
    "本町1-2-3",
    "1,000-2,000円",
    "08:30-17:00",
    "受付番号0312345678",
    "1203-1234-5678",
    "03-1234-5678-9",
    "ＦＡＸ：０３－１２３４－５６７８",
    "ファクス番号 03-1234-5678、03-1234-5679",
    "03-1234-5678（ファックス）",
  ])("%s is no link", (text) => expect(linksIn(text)).toEqual([]));
});

describe("web addresses in running text", () => {
  test.each([
    ["詳しくは", "https://example.jp/a?b=1#c", "をご覧ください"],
    ["See ", "https://example.jp/a", "."],
    ["（", "https://example.jp/a", "）"],
    ["(", "https://example.jp/a_(b)", ")"],
    ["", "https://example.jp/a", "(外部サイト)"],
    ["", "http://example.jp/03-1234-5678", "、"],
  ])("%s[%s]%s", (before, address, after) => {
    expect(linksIn(before + address + after)).toEqual([[address, address]]);
  });

  test("full-width and www. addresses get a usable href", () => {
    expect(linksIn("ｈｔｔｐ：／／ａ．ｊｐ／ｂ。www.example.jp").map(([, href]) => href)).toEqual([
      "http://a.jp/b",
      "https://www.example.jp",
    ]);
  });

  test.each([
    "javascript:alert(1)",
    "ftp://www.example.jp",
    "a@www.example.jp",
    "https://a.jp@b.jp",
    "https://",
  ])("%s is no link", (text) => expect(linksIn(text)).toEqual([]));
});

describe("the city's own fields", () => {
  test("a phone field needs no label", () => {
    expect(phoneHref("0312345678")).toBe("tel:0312345678");
    expect(phoneHref("03-1234-5678（内線12）")).toBe("tel:0312345678");
    expect(phoneHref("窓口へ")).toBeNull();
  });

  test("a URL field is one address", () => {
    expect(webHref(" https://example.jp/ごみ ")).toBe("https://example.jp/%E3%81%94%E3%81%BF");
    expect(webHref("javascript://https://example.jp")).toBeNull();
  });

  test("only tel: and http(s): ever come out", () => {
    const parts = fc.constantFrom("https://", "javascript:", "a.jp", "/", "03-1234-5678", "\ud800");
    fc.assert(
      fc.property(fc.array(fc.oneof(parts, fc.string())), (pieces) => {
        const text = pieces.join("");
        expect(phoneHref(text) ?? "tel:0").toMatch(/^tel:\+?\d+$/);
        expect(webHref(text) ?? "http://a").toMatch(/^https?:\/\/\S+$/);
      }),
    );
  });
});
