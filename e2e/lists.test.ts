import { makePackage } from "../test-support/packages";
import { expect, samplePackage, test } from "./test-support/app";

test("Tab visits every row of a long list in order, and back", async ({ app, page }) => {
  const content = makePackage();
  const areas = Array.from({ length: 50 }, (_, at) => ({
    id: `far-${at}`,
    districtName: "Far",
    name: `Block ${at + 10}`,
    reading: "",
  }));
  app.publish({ ...content, areas: [...content.areas, ...areas] });
  await app.open();
  await page.getByRole("button", { name: /Far/ }).click();
  await page.getByTestId("area-far-0").focus();
  for (const [key, rows] of [
    ["Tab", areas.slice(1)],
    ["Shift+Tab", areas.slice(0, -1).reverse()],
  ]) {
    for (const { id } of rows) {
      await expect(page.getByTestId(`area-${id}`)).toBeAttached();
      await page.keyboard.press(key);
      await expect(page.getByTestId(`area-${id}`)).toBeFocused();
    }
  }
});

test("a jump leaves no row behind for Tab to stop on", async ({ app, page }) => {
  await app.setUp(samplePackage(), "chuo-honcho");
  await page.getByTestId("tab-dictionary").click();
  const gaps = () =>
    page
      .locator("[data-row]")
      .evaluateAll((rows) =>
        rows
          .map((row) => Number(row.dataset.row))
          .filter((row, at, all) => at > 0 && row !== all[at - 1] + 1),
      );
  for (const letter of ["S", "C", "P", "F", "T"]) {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 1500);
    await page.getByRole("button", { name: `Jump to ${letter}` }).click();
    await expect(page.getByRole("heading", { name: letter, exact: true })).toBeInViewport();
    await expect.poll(gaps).toEqual([]);
  }
});
