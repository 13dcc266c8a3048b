import Constants from "expo-constants";

import type { ContentSource } from "./contentSource.types";

export function sourceAt(url: string, contentId = ""): ContentSource {
  const baseUrl = url.replace(/\/+$/, "");
  return { baseUrl, id: `${baseUrl}#${contentId}` };
}

/** The base URL in app config. A release build accepts only HTTPS. */
export function configuredSource(): ContentSource | null {
  const url: unknown = Constants.expoConfig?.extra?.contentBaseUrl;
  const allowed = __DEV__ ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i;
  return typeof url === "string" && allowed.test(url) ? sourceAt(url) : null;
}
