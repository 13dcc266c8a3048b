import { makePackage, makeType, weeklyRows } from "../test-support/packages";
import { expect, samplePackage, test } from "./test-support/app";

/** May 2027 has six weeks. */
const RANGE = { calendarFrom: "2027-01-01", calendarTo: "2027-05-31" };

function crowded(name, perWeekday) {
  const wasteTypes = Array.from({ length: 12 }, (_, at) => makeType(`t${at}`, `${name}${at}`));
  const ids = wasteTypes.map(({ id }) => id);
  const week = perWeekday.map((count) => count > 0 && ids.slice(-count));
  const collectionDays = weeklyRows("north-1", week, RANGE.calendarFrom, RANGE.calendarTo);
  return makePackage({ ...RANGE, wasteTypes, collectionDays, items: [] });
}

for (const [title, locale, content] of [
  ["the sample", "ja-JP", samplePackage],
  ["the sample in English", "en-US", samplePackage],
  ["five long names", "ja-JP", () => crowded("プラスチック製容器包装", [0, 5, 0, 0, 0, 0, 4])],
  [
    "long words",
    "en-US",
    () => crowded("Plastic containers and packaging ", [2, 3, 0, 0, 0, 0, 0]),
  ],
  ["twelve types a day", "ja-JP", () => crowded("燃やさないごみ", [0, 0, 0, 12, 0, 0, 0])],
]) {
  test.describe(title, () => {
    test.use({ locale });

    test("each month prints on one page", async ({ app, page, context }, testInfo) => {
      await app.setUp(content());
      await app.open("/export");
      await page.getByRole("button", { name: /^(All months|すべての月)$/ }).click();
      await page.getByRole("button", { name: /A4/ }).click();
      const paper = await context.newPage();
      await paper.setContent(await page.locator("iframe").getAttribute("srcdoc"));
      const pdf = await paper.pdf({ preferCSSPageSize: true, path: testInfo.outputPath("a4.pdf") });
      const pages = pdf.toString("latin1").match(/\/Type \/Page\b/g);
      expect(pages).toHaveLength(await paper.getByRole("heading").count());
    });
  });
}
