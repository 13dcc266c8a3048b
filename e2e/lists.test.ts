import { makePackage } from "../test-support/packages";
import { expect, test } from "./test-support/app";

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
