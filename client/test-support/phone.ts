import { TODAY } from "../../test-support/packages";

export const BASE_URL = "https://city.example/gomi";

const freshPhone = () => ({
  /** Rises at each launch and kill. Fakes made for an earlier process never answer again. */
  process: (globalThis.phone?.process ?? 0) + 1,
  files: new Map(),
  folders: new Set(),
  records: new Map(),
  /** Called with the step's name and target before each file operation; may throw or kill. */
  beforeFileStep: (_step, _uri) => {},
  beforeRecordStep: (_step, _key) => {},
  /** File name to text, or to a function that returns a response. */
  served: {},
  requests: [],
  connected: true,
  baseUrl: BASE_URL,
  /** More fields for app config's `extra`. */
  extra: {},
  languageCode: "en",
  timeZone: "Asia/Tokyo",
  fontScale: 1,
  initialUrl: null,
  openedUrls: [],
  printed: [],
  shared: [],
  listeners: { appState: new Set(), network: new Set() },
});

/** All that outlives the app's process. It is global so that it also outlives Jest's modules. */
export const phone = (globalThis.phone ??= freshPhone());

export function resetPhone() {
  const fresh = freshPhone();
  for (const key of Object.keys(phone)) delete phone[key];
  Object.assign(phone, fresh);
  jest.setSystemTime(new Date(`${TODAY}T07:00:00+09:00`));
}

export function killProcess() {
  phone.process++;
  phone.listeners = { appState: new Set(), network: new Set() };
}

/** Puts a package on the city's server. */
export function publish(content) {
  phone.served["version.json"] = JSON.stringify({ version: content.version });
  phone.served["package.json"] = JSON.stringify(content);
}

export const never = () => new Promise(() => {});
