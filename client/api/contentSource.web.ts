import { configuredSource, sourceAt } from "./configuredSource";
import type { GetContentSource } from "./contentSource.types";

export const getContentSource: GetContentSource = () => {
  // The preview server names what it serves, so that it replaces whatever the browser holds.
  const previewId = document.querySelector<HTMLMetaElement>("meta[name=preview-content]")?.content;
  const ownOrigin = sourceAt(`${location.origin}/content`, previewId);
  return previewId ? ownOrigin : (configuredSource() ?? ownOrigin);
};
