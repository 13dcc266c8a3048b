import { makePackage, weeklyRows } from "../test-support/packages";
import { expect, samplePackage, test } from "./test-support/app";

/** Runs in the page: notes what each change of the page left on it. */
function recordChanges() {
  window.changes = [];
  new MutationObserver(() => {
    const cards = [...document.querySelectorAll("[data-testid=today-card]")];
    const parts = document.querySelectorAll("[data-testid$=-card], [data-testid^=tab-]");
    window.changes.push({
      standIn: document.querySelector("[data-testid=first-frame]") !== null,
      cards: cards.map((card) => card.textContent.replace(/\p{Private_Use}/gu, "")),
      places: [...parts].map((part) => part.getBoundingClientRect().toJSON()),
    });
  }).observe(document, { subtree: true, childList: true });
}

const changesOf = (page) => page.evaluate(() => window.changes);

test("Home takes over from the first frame with no gap, no double and no jump", async ({
  app,
  page,
}) => {
  await app.setUp(samplePackage());
  await page.addInitScript(recordChanges);
  await app.open();
  await expect(page.getByTestId("next-collections")).toBeVisible();

  const changes = await changesOf(page);
  const shown = changes.slice(changes.findIndex(({ cards }) => cards.length > 0));
  const home = shown.at(-1);
  expect([shown[0].standIn, home.standIn, home.cards.length]).toEqual([true, false, 1]);
  for (const change of shown) expect({ ...change, standIn: false }).toEqual(home);
});

test("a link opens its own screen, with no flash of today", async ({ app, page }) => {
  await app.setUp();
  await page.addInitScript(recordChanges);
  await app.open("/?date=2027-02-04");
  await expect(page.getByTestId("selected-day")).toContainText("Feb 4");
  expect((await changesOf(page)).flatMap(({ cards }) => cards)).toEqual([]);
});

const SPARE = "gomi-calendar.launch";
const readSpare = (page) => page.evaluate((key) => localStorage.getItem(key), SPARE);
const writeSpare = (page, text) =>
  page.evaluate(([key, value]) => localStorage.setItem(key, value), [SPARE, text]);

test("a spare that missed an update gives way to the stored package, offline", async ({
  app,
  page,
}) => {
  await app.setUp();
  const old = await readSpare(page);
  app.publish(
    makePackage({ version: 2, collectionDays: weeklyRows("north-1", { 3: ["burnable"] }) }),
  );
  await app.open();
  await expect(page.getByTestId("today-card")).toContainText("Burnable");
  const current = await readSpare(page);
  await writeSpare(page, old);
  await app.goOffline();
  await app.open();
  await expect(page.getByTestId("today-card")).toContainText("Burnable");
  expect(await readSpare(page)).toBe(current);
});

for (const [fault, damage] of [
  ["is cut short", (text) => text.slice(0, 50)],
  ["is another area's", (text) => text.replaceAll("north-1", "south-1")],
  ["has another format", (text) => text.replace('"format":1', '"format":0')],
]) {
  test(`a spare that ${fault} is never shown`, async ({ app, page }) => {
    await app.setUp();
    await writeSpare(page, damage((await readSpare(page)).replaceAll("Cans", "Wrong")));
    await page.addInitScript(recordChanges);
    await app.open();
    await expect(page.getByTestId("today-card")).toContainText("Cans");
    expect(JSON.stringify(await changesOf(page))).not.toContain("Wrong");
  });
}
