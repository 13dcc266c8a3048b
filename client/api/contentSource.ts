import Constants from "expo-constants";

import { configuredSource, sourceAt } from "./configuredSource";
import type { GetContentSource } from "./contentSource.types";

export const getContentSource: GetContentSource = () => {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (__DEV__ && hostUri && extra?.developmentContentPort) {
    // A phone reaches the content on the computer that serves its JavaScript.
    const host = hostUri.replace(/:\d+.*$/, "");
    const baseUrl = `http://${host}:${extra.developmentContentPort}/content`;
    return sourceAt(baseUrl, extra.developmentContentId);
  }
  return configuredSource();
};
