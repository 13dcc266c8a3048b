import { linkTarget } from "@core/text/link";

import type { DeviceService } from "./deviceService.types";

const DEFAULT_FONT_PX = 16;
/** The navigator gives each of its history entries a state, which a new link does not have. */
const stateAtLaunch: unknown = history.state;

export const deviceService: DeviceService = {
  language: () => (/^ja\b/i.test(navigator.language) ? "ja" : "en"),
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
  isAwayFrom: (utcOffsetMinutes) => -new Date().getTimezoneOffset() !== utcOffsetMinutes,
  textScale: () =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX,
  hideSplash: () => {},
  wasOpenedByLink: () => location.pathname + location.search !== "/",
  wasReopened: () => stateAtLaunch !== null,
  linkPrefixes: () => [],
  onStoredElsewhere(key, listener) {
    const listening = new AbortController();
    const { signal } = listening;
    addEventListener("storage", (event) => event.key === key && listener(), { signal });
    // A page that the browser had suspended may have missed that event.
    document.addEventListener("visibilitychange", () => !document.hidden && listener(), { signal });
    return () => listening.abort();
  },
  async open(url) {
    window.open(url, linkTarget(url), "noopener");
  },
};
