import { createURL, getLinkingURL, openURL } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { PixelRatio } from "react-native";

import type { DeviceService } from "./deviceService.types";

const JAPAN = { zone: "Asia/Tokyo", utcOffsetMinutes: 540 };

const currentZone = (): string | null => getCalendars()[0].timeZone;
const zoneAtLaunch = currentZone();

// The splash covers the moment between the first frame and the stored calendar.
void SplashScreen.preventAutoHideAsync();

export const deviceService: DeviceService = {
  language: () => (getLocales()[0].languageCode === "ja" ? "ja" : "en"),
  // Phones' screen readers choose their own voice.
  declareLanguage: () => {},
  isAwayFrom(utcOffsetMinutes) {
    const zone = currentZone();
    if (zone === JAPAN.zone) return utcOffsetMinutes !== JAPAN.utcOffsetMinutes;
    // Hermes keeps the offset it started with, so after a change of zone `Date` cannot be asked.
    return zone !== zoneAtLaunch || -new Date().getTimezoneOffset() !== utcOffsetMinutes;
  },
  textScale: () => PixelRatio.getFontScale(),
  hideSplash: () => SplashScreen.hide(),
  wasOpenedByLink: () => getLinkingURL() !== null,
  wasReopened: () => false,
  linkPrefixes: () => [createURL("/")],
  // A phone runs the app once.
  onStoredElsewhere: () => () => {},
  async open(url) {
    await openURL(url);
  },
};
