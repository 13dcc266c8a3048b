import { makeItem, makePackage } from "../test-support/packages";
import { expect, samplePackage, test } from "./test-support/app";

const field = (page) => page.getByTestId("dictionary-search");
const cards = (page) => page.getByTestId(/^item-/);
const button = (page, name) => page.getByRole("button", { name, exact: true });
const heading = (page, name) => page.getByRole("heading", { name, exact: true });

async function openDictionary({ app, page }, content = makePackage()) {
  await app.setUp(content);
  await page.getByTestId("tab-dictionary").click();
  await expect(cards(page).first()).toBeVisible();
}

test("acceptance 6: the katakana form of a hiragana name finds that item first", async ({
  app,
  page,
}) => {
  const content = makePackage();
  content.items.unshift(makeItem("stand", "カサ立て", { reading: "かさたて" }));
  await openDictionary({ app, page }, content);
  await field(page).fill("カサ");
  await expect(cards(page)).toHaveText([/^かさBurnableTie it shut\.$/, /^カサ立て/]);
});

test("acceptance 7: a search that matches nothing links to the FAQ and the Guide", async ({
  app,
  page,
}) => {
  await openDictionary({ app, page });
  await field(page).fill("zzqqxx");
  await expect(page.getByText("No matching item. Check the FAQ or the Guide")).toBeVisible();
  await button(page, "Check the FAQ").click();
  await expect(page).toHaveURL(/faq\?q=zzqqxx$/);
  await button(page, "Back").click();
  await button(page, "Open the Guide").click();
  await expect(heading(page, "Guide")).toBeVisible();
});

test("acceptance 8: a starred item tops the list until it is unstarred", async ({ app, page }) => {
  await openDictionary({ app, page });
  await field(page).fill("ソファ");
  await expect(cards(page)).toHaveCount(1);
  await button(page, "Favourite: ソファ").click();
  await button(page, "Clear").click();
  await expect(heading(page, "Favourites")).toBeInViewport();
  await expect(cards(page)).toHaveText([/^ソファ/, /^空き缶/, /^かさ/, /^ソファ/]);

  await button(page, "Favourite: ソファ").first().click();
  await expect(heading(page, "Favourites")).toBeHidden();
  await expect(cards(page)).toHaveCount(3);
});

test("the index jumps to a letter, and starring there leaves the list in place", async ({
  app,
  page,
}) => {
  await openDictionary({ app, page }, samplePackage());
  await button(page, "Jump to S").click();
  const letter = heading(page, "S");
  await expect(letter).toBeInViewport();
  await page.clock.runFor(1000);
  const before = await letter.boundingBox();
  // Recycled rows are not in the document's order, so the star is found by its place.
  await page.mouse.click(340, before.y + 85);
  await expect(page.getByRole("button", { name: /^Favourite/, pressed: true })).toBeInViewport();
  await page.clock.runFor(1000);
  expect(Math.abs((await letter.boundingBox()).y - before.y)).toBeLessThan(4);
});

test("results arrive without ending a Japanese composition", async ({ app, page }) => {
  await openDictionary({ app, page });
  await field(page).focus();
  const browser = await page.context().newCDPSession(page);
  const compose = (text) =>
    browser.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose("そｆ");
  await expect(cards(page)).toHaveText([/^ソファ/]);
  await compose("そふぁ");
  await expect(field(page)).toHaveValue("そふぁ");
});

for (const colorScheme of ["light", "dark"]) {
  test(`the list, results and an item are accessible in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await app.setUp(samplePackage());
    await app.open("/dictionary");
    await expect(cards(page).first()).toBeVisible();
    await app.expectAccessible();
    await field(page).fill("zzqqxx");
    await expect(button(page, "Check the FAQ")).toBeVisible();
    await app.expectAccessible();
    await field(page).fill("umbrela");
    await expect(heading(page, "Similar items")).toBeVisible();
    await app.expectAccessible();
    await field(page).fill("battery");
    await expect(cards(page).first()).toContainText(/battery/i);
    await app.expectAccessible();
    await cards(page).first().click();
    await expect(button(page, "Back")).toBeVisible();
    await app.expectAccessible();
  });
}

test("nothing is cut off on a small phone with doubled text", async ({ app, page }) => {
  await openDictionary({ app, page }, samplePackage());
  await page.setViewportSize({ width: 320, height: 640 });
  await app.useLargeText();
  await app.open("/dictionary?q=sofa");
  await expect(field(page)).toHaveValue("sofa");
  await expect(cards(page).first()).toBeVisible();
  await app.expectNothingCutOff();
  await cards(page).first().click();
  await expect(button(page, "Back")).toBeVisible();
  await app.expectNothingCutOff();
});
