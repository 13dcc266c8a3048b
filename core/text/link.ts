import type { TextRange } from "../search/textRange";

/** A stretch of text that can be tapped, and what it opens. */
export interface Link extends TextRange {
  href: string;
}

/** Where a browser opens an address. A new tab for `tel:` or `webcal:` would stay behind, empty. */
export const linkTarget = (href: string): string => (href.startsWith("http") ? "_blank" : "_self");
