import type { ExpoConfig } from "expo/config";

const GREEN = "#15803D";
const NAMES = { ja: "ごみカレンダー", en: "Garbage Calendar" };

/** A city sets its own. See docs/city-build.md. */
const appId = process.env.APP_ID || "org.example.gomicalendar";

/** A release build cannot use any other kind of address, so the mistake is caught before one is made. */
function httpsBaseUrl(url: string | undefined): string | undefined {
  if (!url) return undefined;
  if (!/^https:\/\/[^\s/?#][^\s?#]*$/i.test(url) || !URL.canParse(url))
    throw new Error(`CONTENT_BASE_URL must be the https:// address of a folder, not "${url}"`);
  return url;
}

const config: ExpoConfig = {
  name: NAMES.ja,
  slug: "gomi-calendar",
  scheme: "gomi-calendar",
  version: "1.1.0",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(NAMES).map(([language, name]) => [
      language,
      { ios: { CFBundleDisplayName: name }, android: { app_name: name } },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain http reaches only a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // The resident's records stay on the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: GREEN,
    },
    permissions: [
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      // Without it an alert can be an hour late, and expo-notifications does not declare it.
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
    ],
    // Expo's template and expo-file-system ask for these, and the app uses none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: GREEN }],
    "expo-background-task",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 128,
        backgroundColor: "#F8FAFC",
        dark: { image: "./assets/splash.png", backgroundColor: "#0F172A" },
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(NAMES) }],
  ],
  extra: {
    contentBaseUrl: httpsBaseUrl(process.env.CONTENT_BASE_URL),
    // Off by default: asking for a token contacts Apple or Google.
    devicePush: process.env.DEVICE_PUSH === "1",
    // Set by `npm run phone`, which serves the content beside Expo's development server.
    developmentContentPort: process.env.DEVELOPMENT_CONTENT_PORT,
    developmentContentId: process.env.DEVELOPMENT_CONTENT_ID,
  },
};

export default config;
