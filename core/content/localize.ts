import type { Language } from "../language";
import type { Translatable } from "./types";

/** Only prose is translated. A translation can never change an id, a date or a deadline. */
const TEXT_FIELDS = new Set([
  "name",
  "shortName",
  "districtName",
  "attribution",
  "howToPutOut",
  "precautions",
  "instructions",
  "category",
  "question",
  "answer",
  "title",
  "body",
  "text",
]);
const LIST_FIELDS = new Set(["mainItems", "aliases", "keywords"]);

/** The record with its text in `language`, wherever the city translated it. */
export function localize<Entry extends Translatable>(record: Entry, language: Language): Entry {
  const translated = record.translations?.[language];
  if (!translated) return record;
  const fields: Record<string, string | string[]> = {};
  for (const [field, text] of Object.entries(translated)) {
    // A FAQ's category is prose; a notice's is a code.
    if (text.length === 0 || (field === "category" && !("question" in record))) continue;
    if (LIST_FIELDS.has(field)) fields[field] = Array.isArray(text) ? text : splitList(text);
    else if (TEXT_FIELDS.has(field) && !Array.isArray(text)) fields[field] = text;
  }
  return { ...record, ...fields };
}

function splitList(text: string): string[] {
  return text.split(/\s*[,、\n]\s*/).filter(Boolean);
}
