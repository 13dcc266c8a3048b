import { normalize } from "@core/search/normalize";

const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u2060\ufeff]/g;
const DASHES = /[‐‑‒–—―−]/g;

/** A cell's text without what only the saving program put there. */
export function cleanCell(text: string): string {
  if (!text) return text;
  return (
    text
      .replace(/\r\n?|[\v\f]/g, "\n")
      .replace(INVISIBLE, "")
      .replace(/\u00a0/g, " ")
      // macOS may store が as two characters. Full NFC would also replace kanji in place names.
      .replace(/.[\u0300-\u036f\u3099\u309a]+/gu, (letter) => letter.normalize("NFC"))
      .trim()
  );
}

/** One width, one dash and one wave dash: the form in which dates, times and rules are read. */
export function plain(text: string): string {
  return text.normalize("NFKC").replace(DASHES, "-").replace(/〜/g, "~").trim();
}

/** The form in which names are compared. */
export const nameKey = (text: string): string => normalize(plain(text));

/** The form in which headers and keywords are compared: `Waste_Type` is `wasteType`. */
export const wordKey = (text: string): string => nameKey(text).replace(/[_\-*※]/g, "");

export const oneLine = (text: string): string => text.replace(/\s+/g, collapseSpace);

const collapseSpace = (space: string): string => (space === "\u3000" ? space : " ");

export const narrowDigits = (text: string): string => text.replace(/[０-９]/g, plain);

export const LIST_SEPARATOR = /[、､\n]/;

export function splitList(text: string, separator: RegExp = LIST_SEPARATOR): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Also commas and semicolons, for lists whose entries never hold one. */
export const ANY_SEPARATOR = /[、､,，;；\n]/;

/** English entries may hold commas where `、` or lines divide them. */
export const splitEnglishList = (text: string): string[] =>
  /[、\n]/.test(text) ? splitList(text) : splitList(text, ANY_SEPARATOR);
