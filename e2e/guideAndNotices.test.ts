import { expect, samplePackage, test } from "./test-support/app";

/** Opens More, the Guide, a waste type, Notices and a notice, and checks each. */
async function visitEachScreen({ app, page }, check) {
  const sample = samplePackage();
  const notice = sample.notices.find((each) => each.affectedDates?.length && !each.areaIds?.length);
  await app.setUp(sample);
  const screens = {
    "/more": page.getByRole("button", { name: "FAQ" }),
    "/guide": page.getByTestId(`guide-${sample.wasteTypes[0].id}`),
    [`/type/${sample.wasteTypes[0].id}`]: page.getByTestId("next-collection"),
    "/notices": page.getByTestId(`notice-${notice.id}`),
    [`/notices/${notice.id}`]: page.getByText("Affected dates"),
  };
  for (const [path, landmark] of Object.entries(screens)) {
    await app.open(path);
    await expect(landmark).toBeVisible();
    await check();
  }
}

for (const colorScheme of ["light", "dark"]) {
  test(`More, the Guide and Notices are accessible in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await visitEachScreen({ app, page }, app.expectAccessible);
  });
}

test("More, the Guide and Notices fit a small phone with large text", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 1400 });
  await app.useLargeText();
  await visitEachScreen({ app, page }, app.expectNothingCutOff);
});
