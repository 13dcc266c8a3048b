import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

import { appHandler, listen } from "../../publisher/preview/server";
import { WEB_DIR } from "../../scripts/webBuild";
import { makePackage, TODAY } from "../../test-support/packages";

export { expect };

/** The sample city's package, dated around TODAY. */
export const samplePackage = () =>
  JSON.parse(readFileSync(join(process.env.GOMI_SAMPLE_DIR, "package.json"), "utf8"));

/** The built app on its own server, with the clock at 07:00 on TODAY in Japan. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const contentDir = mkdtempSync(join(tmpdir(), "gomi-content-"));
    const server = await listen(appHandler(WEB_DIR, contentDir), 0);
    const origin = `http://127.0.0.1:${server.port}`;
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.message));
    page.on("console", (message) => {
      const isFailedContent = message.location().url.includes("/content/");
      if (message.type() === "error" && !isFailedContent) faults.push(message.text());
    });
    page.on("request", (request) => {
      if (!request.url().startsWith(origin)) faults.push(`Request to ${request.url()}`);
    });
    await page.clock.install({ time: `${TODAY}T07:00:00+09:00` });

    const app = {
      origin,
      /** Puts a package object, or a content folder, on the city's server. */
      publish(content) {
        if (typeof content === "string") return cpSync(content, contentDir, { recursive: true });
        writeFileSync(join(contentDir, "package.json"), JSON.stringify(content));
        writeFileSync(
          join(contentDir, "version.json"),
          JSON.stringify({ version: content.version }),
        );
      },
      goOffline: () => page.route("**/content/**", (route) => route.abort()),
      goOnline: () => page.unroute("**/content/**"),
      open: (path = "/") => page.goto(origin + path),
      /** Publishes the package, and goes through first-run setup to Home. */
      async setUp(content = makePackage(), areaId = content.areas[0].id) {
        app.publish(content);
        await app.open();
        await page
          .getByTestId("area-search")
          .fill(content.areas.find(({ id }) => id === areaId).name);
        await page.getByTestId(`area-${areaId}`).click();
        await page.getByRole("button", { name: /^(Later|あとで)$/ }).click();
        await expect(page.getByTestId("today-card")).toBeVisible();
      },
      /** Scales the browser's text, from the next page load. */
      useLargeText: async (scale = 2) =>
        (await page.context().newCDPSession(page)).send("Page.setFontSizes", {
          fontSizes: { standard: 16 * scale },
        }),
      async expectAccessible() {
        await page.clock.runFor(300); // Until fades end.
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
      },
      /** Fails when visible text leaves the screen or its own box, outside a sideways scroller. */
      async expectNothingCutOff() {
        expect(await page.evaluate(findCutOffText)).toEqual([]);
      },
    };
    await provide(app);

    await server.close();
    rmSync(contentDir, { recursive: true });
    // Every test also shows that no screen logs an error or calls another origin.
    expect(faults).toEqual([]);
  },
});

function findCutOffText() {
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll(".words")]
    .filter(
      (text) =>
        text.checkVisibility() && !text.closest("[aria-hidden=true]") && !scrollsSideways(text),
    )
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const isOneLineNote = text.matches(".clamped");
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        (!isOneLineNote && text.scrollWidth > text.clientWidth + 1)
      );
    })
    .map((text) => text.textContent);
}
