import { createInterface } from "node:readline";

import { inSortOrder } from "@core/content/schedules";
import type { ContentPackage, Item } from "@core/content/types";
import type { Language } from "@core/language";
import { finish } from "@core/work";

import { translate } from "../messages/translate";
import { Report } from "../report";
import { openContent } from "./openContent";
import { printFindings } from "./print";

export interface SearchOptions {
  faq?: boolean;
  json?: boolean;
}

/** What a query finds, in the order of the app's screen. */
type Search = (query: string) => { id: string; label: string }[];

const MAX_SHOWN = 10;

/** Prints one line for each line of standard input, and answers with the exit code. */
export async function runSearch(
  folder: string,
  { faq, json }: SearchOptions,
  language: Language,
): Promise<number> {
  const report = new Report();
  const content = await openContent(folder, language, report);
  printFindings(report.findings, language);
  if (!content) return 1;

  const search = await (faq ? faqSearch(content) : dictionarySearch(content, language));
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const query = line.replace(/^\uFEFF/, "");
    const hits = search(query).slice(0, MAX_SHOWN);
    const labels = hits.map((hit) => hit.label.replace(/\n/g, " ")).join(" / ");
    console.log(
      json
        ? JSON.stringify({ query, ids: hits.map((hit) => hit.id) })
        : `${query}: ${labels || translate(language, "noResults")}`,
    );
  }
  return 0;
}

async function dictionarySearch(content: ContentPackage, language: Language): Promise<Search> {
  const { buildDictionaryIndex, searchDictionary } = await import("@core/search/dictionary");
  const index = finish(buildDictionaryIndex(content.items));
  const typeNames = new Map(content.wasteTypes.map((type) => [type.id, type.name]));
  const hitOf = ({ id, name, wasteTypeId }: Item, mark: string) => ({
    id,
    label: `${mark}${name} → ${typeNames.get(wasteTypeId)}`,
  });
  return (query) => {
    const { results, similar } = searchDictionary(index, query);
    return [
      ...results.map(({ item }) => hitOf(item, "")),
      ...similar.map(({ item }) => hitOf(item, `(${translate(language, "similarItems")}) `)),
    ];
  };
}

async function faqSearch(content: ContentPackage): Promise<Search> {
  const { buildFaqIndex, searchFaqs } = await import("@core/search/faq");
  const index = finish(buildFaqIndex(inSortOrder(content.faqs)));
  return (query) =>
    searchFaqs(index, query).map(({ faq }) => ({ id: faq.id, label: faq.question }));
}
