import type { Faq, Item } from "@core/content/types";

import { append, unique, unlessEmpty } from "../collections";
import type { Report } from "../report";
import type { Grid } from "../source/grid";
import { inEnglish } from "../source/row";
import { openSimpleTable, warnOfEntriesAbove } from "../source/table";
import { FAQS } from "../source/vocabulary";
import { ANY_SEPARATOR, nameKey, splitEnglishList, splitList } from "../values/text";
import { IdRegister } from "./ids";
import type { TypeNames } from "./typeNames";

export function readFaqs(
  grid: Grid | undefined,
  types: TypeNames | undefined,
  items: Item[],
  report: Report,
): Faq[] {
  const table = openSimpleTable(grid, FAQS, report);
  if (!table) return [];
  warnOfEntriesAbove(table);
  const itemIdsByKey = new Map<string, string[]>();
  for (const { id, name } of items) {
    for (const key of unique([id, name].map(nameKey))) append(itemIdsByKey, key, id);
  }

  const ids = new IdRegister();
  const faqs: Faq[] = [];
  for (const row of table.rows) {
    const [question, answer] = [row.required("question"), row.required("answer")];
    const wasteTypeIds: string[] = [];
    const itemIds: string[] = [];
    for (const name of splitList(row.text("links"))) {
      const typeId = types?.find(name);
      const linkedItems = itemIdsByKey.get(nameKey(name));
      if (typeId) wasteTypeIds.push(typeId);
      else if (linkedItems) itemIds.push(...linkedItems);
      else if (types) row.error("unknownLink", "links", { name });
    }
    const id = question && ids.claim(row, "question", question);
    if (!id) continue;
    faqs.push({
      id,
      category: row.text("category"),
      question,
      answer,
      sortOrder: faqs.length + 1,
      keywords: unlessEmpty(splitList(row.text("keywords"), ANY_SEPARATOR)),
      wasteTypeIds: unlessEmpty(unique(wasteTypeIds)),
      itemIds: unlessEmpty(unique(itemIds)),
      translations: inEnglish({
        category: row.english("category"),
        question: row.english("question"),
        answer: row.english("answer"),
        keywords: splitEnglishList(row.english("keywords")),
      }),
    });
  }
  return faqs;
}
