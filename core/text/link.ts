import type { TextRange } from "../search/textRange";

/** A stretch of text that can be tapped, and what it opens. */
export interface Link extends TextRange {
  href: string;
}
