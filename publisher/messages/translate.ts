import type { Catalogue, Language } from "@core/language";

import { en } from "./en";
import { ja } from "./ja";

export type MessageCode = keyof typeof en;
export type MessageValues = Record<string, string | number>;

const MESSAGES: Catalogue<typeof en> = { en, ja };
const MAX_LISTED = 10;

export function translate(language: Language, code: MessageCode, values: MessageValues = {}) {
  return MESSAGES[language][code].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));
}

/** Japanese on a Japanese system and English otherwise, as in the app. */
export function systemLanguage(): Language {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith("ja") ? "ja" : "en";
}

/** The first few of a list, for a message. */
export function abridge(entries: (string | number)[]): string {
  return entries.slice(0, MAX_LISTED).join(", ") + (entries.length > MAX_LISTED ? ", …" : "");
}
