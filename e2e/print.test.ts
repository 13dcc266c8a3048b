import { expect, samplePackage, test } from "./test-support/app";
import { ALL_ON_WEDNESDAY, crowdedPackage } from "./test-support/crowdedPackage";

/** May 2027 has six weeks. */
const RANGE = { calendarFrom: "2027-01-01", calendarTo: "2027-05-31" };

const crowded = (name, perWeekday) => crowdedPackage((at) => `${name}${at}`, perWeekday, RANGE);

for (const [title, locale, content] of [
  ["the sample", "ja-JP", samplePackage],
  ["the sample in English", "en-US", samplePackage],
  ["five long names", "ja-JP", () => crowded("プラスチック製容器包装", [0, 5, 0, 0, 0, 0, 4])],
  [
    "long words",
    "en-US",
    () => crowded("Plastic containers and packaging ", [2, 3, 0, 0, 0, 0, 0]),
  ],
  ["twelve types a day", "ja-JP", () => crowded("燃やさないごみ", ALL_ON_WEDNESDAY)],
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
