import { convert } from "encoding-japanese";
import writeExcelFile from "write-excel-file/node";

import { build, SHEETS } from "../test-support/sheets";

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
