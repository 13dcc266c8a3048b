import { convert } from "encoding-japanese";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeExcelFile from "write-excel-file/node";

import { build, codes, daysOf, SHEETS } from "../test-support/sheets";

const eachSheet = (change) =>
  Object.fromEntries(Object.entries(SHEETS).map(([name, text]) => [name, change(text)]));
const workbookOf = (rows) => writeExcelFile(rows).toBuffer();

test.each([
  ["a BOM and CRLF", (text) => `\uFEFF${text.replace(/\n/g, "\r\n")}`],
  ["CR", (text) => text.replace(/\n/g, "\r")],
  [
    "Shift_JIS",
    (text) => Buffer.from(convert(text, { to: "SJIS", from: "UNICODE", type: "array" })),
  ],
  ["UTF-16 and tabs", (text) => Buffer.from(`\uFEFF${text.replace(/,/g, "\t")}`, "utf16le")],
  ["semicolons", (text) => text.replace(/,/g, ";")],
  ["a title and empty rows", (text) => `令和8年度の一覧\n\n${text.replace(/\n/g, "\n,,\n")}`],
  ["full-width digits", (text) => text.replace(/\d/g, (digit) => "０１２３４５６７８９"[digit])],
  ["stray spaces", (text) => text.replace(/,/g, "\u3000, ")],
  ["columns in reverse", (text) => text.replace(/.+/g, (line) => line.split(",").reverse().join())],
  ["8時30分", (text) => text.replace("8:30", "8時30分")],
])("%s gives the same package", async (_, change) => {
  expect((await build(eachSheet(change))).content).toEqual((await build()).content);
});

test("Excel's date, time and merged cells give the same package", async () => {
  const date = (text, format) => ({ value: new Date(text), type: Date, format });
  const schedule = SHEETS["schedule.csv"]
    .trim()
    .split("\n")
    .map((line) => line.split(","));
  schedule[1].splice(6, 2, { value: "金曜日", columnSpan: 2 }, null);
  const { content } = await build({
    "city.csv": undefined,
    "schedule.csv": undefined,
    "収集日程.xlsx": await workbookOf(schedule),
    "city.xlsx": await workbookOf([
      ["name", "見本市"],
      ["calendarFrom", date("2026-12-01", "yyyy/mm/dd")],
      ["calendarTo", date("2027-03-31", "yyyy/mm/dd")],
      ["utcOffset", 9],
      ["deadlineTime", date("1899-12-30T08:30Z", "h:mm")],
    ]),
  });
  expect(content).toEqual((await build()).content);
});

test("a formula without its result is not an empty cell", async () => {
  const rows = [
    ["area", "可燃", "缶"],
    ["本町", "月", { type: "Formula", value: "B2" }],
    ["新町", "月", "火"],
  ];
  const { errors } = await build({
    "schedule.csv": undefined,
    "schedule.xlsx": await workbookOf(rows),
  });
  expect(errors).toMatchObject([{ rows: [2], column: "C (缶)", found: "#N/A" }]);
});

test("an empty file does not pass for a sheet without exceptions", async () => {
  const { errors } = await build({ "exceptions.csv": "" });
  expect(errors).toMatchObject([{ code: "emptyFile", sheet: "exceptions.csv" }]);
});

const cancelOn = async (date) =>
  build({
    "exceptions.xlsx": await workbookOf([
      ["date", "action"],
      [date, "cancel"],
    ]),
  });

test.each([
  '[$-411]ggge"年"m"月"d"日"',
  '[$-ja-JP-x-gannen]ggge"年"m"月"d"日";@',
  "[$-411]ge\\.m\\.d",
])("an Excel date shown as %s is that date", async (format) => {
  const { content } = await cancelOn({ value: 46_394, type: Number, format });
  const days = daysOf(content, "north");
  expect([days["2027-01-07"], days["2027-01-14"]]).toEqual([undefined, ["burn"]]);
});

test.each([
  ["1", "yyyy/mm/dd"],
  ["true", "yyyy/mm/dd"],
  ["true", "[$-411]ge\\.m\\.d"],
])("a workbook that counts from 1904 (%s, %s) gives the dates it shows", async (flag, format) => {
  const parts = unzipSync(
    await workbookOf([
      ["date", "action"],
      [{ value: 46_394 - 1462, type: Number, format }, "cancel"],
    ]),
  );
  const settings = strFromU8(parts["xl/workbook.xml"])
    .replace(/<workbookPr[^>]*>/, "")
    .replace("<sheets", `<workbookPr date1904="${flag}"/><sheets`);
  const { content } = await build({
    "exceptions.xlsx": zipSync({ ...parts, "xl/workbook.xml": strToU8(settings) }),
  });
  const days = daysOf(content, "north");
  expect([days["2027-01-07"], days["2027-01-14"]]).toEqual([undefined, ["burn"]]);
});

test.each([830, 8, 8.3])("%d typed into a time cell is no deadline", async (value) => {
  const rows = [
    ["name", "deadline"],
    ["可燃", { value, type: Number, format: "h:mm" }],
    ["缶"],
    ["プラ"],
  ];
  const { errors } = await build({
    "wasteTypes.csv": undefined,
    "wasteTypes.xlsx": await workbookOf(rows),
  });
  expect(codes(errors)).toEqual(["badTime"]);
});

test("a cell that is struck through is not published", async () => {
  const { errors } = await cancelOn({
    value: "2027-01-07",
    textDecoration: { strikethrough: true },
  });
  expect(errors).toMatchObject([{ code: "struckText", rows: [2], column: "A" }]);
});

test("nor is one that is struck through in part", async () => {
  const parts = unzipSync(
    await workbookOf([
      ["area", "可燃"],
      ["本町", "月 火"],
    ]),
  );
  const runs = "<r><rPr><strike/></rPr><t>月</t></r><r><t>火</t></r>";
  const texts = strFromU8(parts["xl/sharedStrings.xml"]).replace(/<t[^>]*>月 火<\/t>/, runs);
  const workbook = zipSync({ ...parts, "xl/sharedStrings.xml": strToU8(texts) });
  const { errors } = await build({ "schedule.csv": undefined, "schedule.xlsx": workbook });
  expect(errors).toMatchObject([{ code: "struckText", rows: [2], column: "B" }]);
});

test.each([
  ["exceptions.csv", "2027-01-07,cancel\ndate,action\n2027-01-08,cancel"],
  ["schedule.csv", "新町,火\n町名,可燃\n本町,月"],
  ["schedule.csv", "新町,火,可燃\n町名,曜日,種類\n本町,月,可燃"],
  ["items.csv", "かさ,缶\n品目,分別区分\nなべ,缶"],
  ["notices.csv", "2027-01-05,祭り,本文です\n掲載日,件名,本文"],
])("a row of %s that was sorted above its header is not lost", async (name, text) => {
  expect((await build({ [name]: text })).errors).toMatchObject([
    { code: "aboveHeader", rows: [1] },
  ]);
});

test.each([
  ["faqs.csv", "祝日は？,収集します\n質問,回答\n雨の日は？,収集します"],
  ["wasteTypes.csv", "bulky,粗大\nid,name\nburn,可燃\ncans,缶\nplastic,プラ"],
])("what may be a row of %s above its header is warned of", async (name, text) => {
  const aboveHeader = async (sheet) =>
    (await build({ [name]: sheet })).warnings.filter(({ code }) => code === "aboveHeader");
  expect(await aboveHeader(text)).toMatchObject([{ sheet: name, rows: [1] }]);
  expect(await aboveHeader(text.replace(/.*/, "令和8年度の一覧"))).toEqual([]);
});

test("a ditto mark repeats the entry above, not a remark between them", async () => {
  const { content } = await build({
    "schedule.csv": "町名,曜日,種類\n本町,月,可燃\n※朝に出してください,,\n〃,水,缶",
  });
  expect(content.areas.map((area) => area.name)).toEqual(["本町"]);
  expect(daysOf(content, content.areas[0].id)["2027-01-06"]).toEqual(["cans"]);
});

test("a dated title is no entry", async () => {
  const { errors } = await build({ "schedule.csv": "更新日,2026/12/01\n町名,可燃\n本町,月" });
  expect(errors).toEqual([]);
});

test("bytes that fit no encoding are not published as text", async () => {
  const bytes = Buffer.concat([
    Buffer.from("name,wasteType\nかさ"),
    Buffer.from([0xff]),
    Buffer.from(",cans"),
  ]);
  expect(codes((await build({ "items.csv": bytes })).errors)).toEqual(["badEncoding"]);
});

test("quotation marks that belong to the text stay in it", async () => {
  const { content } = await build({
    "items.csv": 'name,wasteType,instructions\n3.5" disk,cans,"""Cans"" only,\nplease"',
  });
  expect(content.items).toMatchObject([
    { name: '3.5" disk', instructions: '"Cans" only,\nplease' },
  ]);
});
