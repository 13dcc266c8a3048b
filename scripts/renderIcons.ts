import { readFileSync } from "node:fs";
import { join } from "node:path";

import { chromium } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./chromium";
import { CLIENT } from "./expo";
import { runScript } from "./run";

const ASSETS = join(CLIENT, "assets");

/** `share` is how much of the side the mark takes. Stores and Android round the bare ones. */
const PICTURES = [
  { name: "icon", size: 1024, share: 0.66, tile: true, radius: 0 },
  { name: "adaptive-icon", size: 432, share: 0.5, tile: false, radius: 0 },
  { name: "notification-icon", size: 96, share: 1, tile: false, radius: 0 },
  { name: "splash", size: 512, share: 0.62, tile: true, radius: 0.5 },
  { name: "favicon", size: 48, share: 0.8, tile: true, radius: 0.22 },
];

/** Draws every picture in app config from `mark.svg`: the mark in white, on its own colour. */
async function renderIcons(): Promise<void> {
  const mark = readFileSync(join(ASSETS, "mark.svg"), "utf8");
  const color = /\scolor="([^"]+)"/.exec(mark)?.[1];
  if (!color) throw new Error("mark.svg needs a color attribute on its root");
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const { name, size, share, tile, radius } of PICTURES) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<style>
        div { position: fixed; inset: 0; display: grid; place-items: center;
          border-radius: ${radius * size}px; background: ${tile ? color : "none"} }
        svg { width: ${share * size}px; color: white }
      </style><div>${mark}</div>`);
      await page.screenshot({ path: join(ASSETS, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

runScript(renderIcons);
