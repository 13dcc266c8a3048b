import "react-native-gesture-handler/jestSetup";

import { fakeFetch } from "./fakeNetwork";
import { phone as mockPhone, resetPhone } from "./phone";

// The app's phone services run as they are. Only the native modules under them are replaced.
jest.mock("expo-file-system", () => require("./fakeFileSystem"));
jest.mock("@react-native-async-storage/async-storage", () => require("./fakeAsyncStorage"));
jest.mock("@react-native-community/netinfo", () => require("./fakeNetwork").fakeNetInfo);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: async () => true, hide: () => {} }));
jest.mock("expo-constants", () => ({
  get expoConfig() {
    return {
      scheme: "gomi-calendar",
      extra: { contentBaseUrl: mockPhone.baseUrl, ...mockPhone.extra },
    };
  },
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: mockPhone.languageCode }],
  getCalendars: () => [{ timeZone: mockPhone.timeZone }],
}));
jest.mock("expo-linking", () => ({
  createURL: () => "gomi-calendar://",
  getLinkingURL: () => mockPhone.initialUrl,
  openURL: async (url) => mockPhone.openedUrls.push(url),
  openSettings: async () => mockPhone.openedUrls.push("app-settings:"),
}));
jest.mock("expo-print", () => ({
  printAsync: async (options) => mockPhone.printed.push(options),
  printToFileAsync: async ({ html }) => {
    mockPhone.files.set("file:///cache/print.pdf", html);
    return { uri: "file:///cache/print.pdf" };
  },
}));
jest.mock("expo-sharing", () => ({ shareAsync: async (uri) => mockPhone.shared.push(uri) }));
jest.mock("expo-notifications", () => require("./fakeNotifications").fakeNotifications());
jest.mock("expo-task-manager", () => require("./fakeNotifications").fakeTaskManager);
jest.mock("expo-background-task", () => require("./fakeNotifications").fakeBackgroundTask);
jest.mock("expo-intent-launcher", () => require("./fakeNotifications").fakeIntentLauncher);
jest.mock("expo-font", () => ({ isLoaded: () => true, loadAsync: async () => {} }));
// FlashList's own Jest setup names an export that this version lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});

// Hermes has none of these, though Node does.
for (const api of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"])
  delete Intl[api];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  globalThis.fetch = fakeFetch;
  resetPhone();
});

afterEach(() => jest.clearAllTimers());
