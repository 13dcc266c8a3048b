import { inSortOrder } from "@core/content/schedules";
import type { Faq } from "@core/content/types";
import type { FaqHit } from "@core/search/faq";

export interface FaqGroup {
  /** As the city wrote it, so that it is the same in every language. */
  category: string;
  faqs: Faq[];
}

export type FaqRow =
  { kind: "heading"; group: FaqGroup } | { kind: "question"; faq: Faq; hit?: FaqHit };

/** Each category stands where its first question does. */
export function groupFaqs(faqs: Faq[]): FaqGroup[] {
  const groups = new Map<string, FaqGroup>();
  for (const faq of inSortOrder(faqs)) {
    const group = groups.get(faq.category) ?? { category: faq.category, faqs: [] };
    groups.set(faq.category, group);
    group.faqs.push(faq);
  }
  return [...groups.values()];
}

export function browsingRows(groups: FaqGroup[], category: string | undefined): FaqRow[] {
  return groups
    .filter((group) => category === undefined || group.category === category)
    .flatMap((group): FaqRow[] => [
      { kind: "heading", group },
      ...group.faqs.map((faq): FaqRow => ({ kind: "question", faq })),
    ]);
}

export function resultRows(hits: FaqHit[]): FaqRow[] {
  return hits.map((hit) => ({ kind: "question", faq: hit.faq, hit }));
}

export function keyOfRow(row: FaqRow): string {
  return row.kind === "heading" ? `heading:${row.group.category}` : `question:${row.faq.id}`;
}
