import { cityContentOf, type CityContent } from "@core/content/areaContent";
import type { Problem } from "@core/content/problems";
import { readPackage } from "@core/content/readPackage";
import type { Faq, Item } from "@core/content/types";
import type { Work } from "@core/work";

/** A package in pieces that screens can load separately. */
export interface Parts {
  city: CityContent;
  items: Item[];
  faqs: Faq[];
}

export type SplitResult = { ok: true; parts: Parts } | { ok: false; problem: Problem };

export function* splitPackage(text: string): Work<SplitResult> {
  const result = yield* readPackage(text);
  if (!result.ok) return { ok: false, problem: result.problems[0] };
  const { content, skipped } = result;
  const city = yield* cityContentOf(content, skipped.length);
  return { ok: true, parts: { city, items: content.items, faqs: content.faqs } };
}
