import { makeNotice, makePackage, TOMORROW } from "../test-support/packages";
import { expect, test } from "./test-support/app";

const alerts = (page) => page.getByTestId("upcoming-alerts").getByTestId("upcoming-alert");

test("acceptance 4: a day-before alert at 20:00 reads Tomorrow: Burnable", async ({
  app,
  page,
}) => {
  await app.setUp();
  await app.open("/settings");
  await expect(page.getByText("Alerts ring only in the phone app")).toBeVisible();
  const time = page.getByLabel("Day-before alert time");
  await time.fill("20:00");
  await expect(alerts(page).first()).toHaveText("Tomorrow: BurnableWed, Jan 6 20:00");

  await time.fill("");
  await time.blur();
  await expect(time).toHaveValue("20:00");
  await page.clock.fastForward("13:01:00");
  await expect(alerts(page).first()).toHaveText("Today: BurnableThu, Jan 7 6:30");
});

test("acceptance 5: with Cans off, a day with only Cans has no alert", async ({ app, page }) => {
  await app.setUp(makePackage(), "south-1");
  await app.open("/settings");
  await expect(alerts(page).first()).toHaveText("Tomorrow: CansWed, Jan 6 19:00");
  await page.getByRole("switch", { name: "Cans" }).click();
  await expect(alerts(page).first()).toHaveText("Tomorrow: BurnableThu, Jan 7 19:00");
  await expect(page.getByTestId("upcoming-alerts")).not.toContainText("Cans");

  // The rest of the row is a target too, and so is the keyboard.
  await page.getByText("Cans", { exact: true }).click();
  await expect(page.getByRole("switch", { name: "Cans" })).toBeChecked();
  await page.getByRole("switch", { name: "Cans" }).press("Space");
  await expect(page.getByRole("switch", { name: "Cans" })).not.toBeChecked();
});

test("Reset app leads back to setup, and then to Home with the defaults", async ({ app, page }) => {
  await app.setUp();
  await app.open("/settings");
  await page.getByLabel("Day-before alert time").fill("21:00");
  await page.getByRole("button", { name: "Reset app" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Reset" }).click();
  await page.getByTestId("area-search").fill("Minato");
  await page.getByTestId("area-south-1").click();
  await page.getByRole("button", { name: "Allow notifications" }).click();
  await expect(page.getByTestId("today-card")).toBeVisible();
  await app.open("/settings");
  await expect(page.getByLabel("Day-before alert time")).toHaveValue("19:00");
});

for (const colorScheme of ["light", "dark"]) {
  test(`the question and Settings are accessible in ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    app.publish(makePackage());
    await app.open();
    await page.getByTestId("area-search").fill("Honcho");
    await page.getByTestId("area-north-1").click();
    await expect(page.getByRole("button", { name: "Later" })).toBeVisible();
    await app.expectAccessible();

    await app.open("/settings");
    await page.getByLabel("Same-day alert time").fill("09:00");
    await expect(page.getByTestId("deadline-warning")).toBeVisible();
    await app.expectAccessible();
    await page.getByRole("button", { name: "Reset app" }).click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await app.expectAccessible();
  });
}

test("acceptance 10: a schedule change shows on Home, is unread and moves the alert", async ({
  app,
  page,
}) => {
  await app.setUp();
  const collectionDays = makePackage().collectionDays.map((row) =>
    row.date === TOMORROW ? { ...row, wasteTypeIds: ["plastic"] } : row,
  );
  const notices = [makeNotice("swap", { category: "scheduleChange", affectedDates: [TOMORROW] })];
  app.publish(makePackage({ version: 2, collectionDays, notices }));
  await app.open();
  await expect(page.getByTestId("change-banner")).toContainText("Notice swap");
  await app.open("/notices");
  await expect(page.getByRole("main").getByTestId("unread-dot")).toBeVisible();
  await app.open("/settings");
  await expect(page.getByTestId("upcoming-alerts")).toContainText("Tomorrow: Plastic");
});

test("two tabs keep each other's settings and favourites", async ({ app, page, context }) => {
  await app.setUp();
  await app.open("/settings");
  await expect(alerts(page).first()).toContainText("Tomorrow: Burnable");
  const other = await context.newPage();
  await other.goto(`${app.origin}/item/sofa`);
  const star = other.getByRole("button", { name: "Favourite: ソファ" });
  await star.click();

  await page.getByLabel("Day-before alert time").fill("21:00");
  await other.reload();
  await expect(star).toHaveAttribute("aria-pressed", "true");

  await other.goto(`${app.origin}/area/list?district=South`);
  await other.getByTestId("area-south-1").click();
  await expect(alerts(page).first()).toHaveText("Tomorrow: CansWed, Jan 6 21:00");
});

test("a double tap on an area returns to Settings", async ({ app, page }) => {
  await app.setUp();
  await app.open("/settings");
  await page.getByRole("button", { name: "Change area" }).click();
  await page.getByRole("button", { name: /South/ }).click();
  await page.getByTestId("area-south-1").evaluate((area) => {
    area.click();
    area.click();
  });
  await expect(page.getByText("Your area is now Minato")).toBeVisible();
  await expect(page.getByRole("button", { name: "Change area" })).toContainText("Minato");
});
