import { localize } from "@core/content/localize";
import type { Language } from "@core/language";

import { faqText } from "@/locales/faq";

import type { FaqGroup } from "./faqRows";

/** One translated question is enough to name its whole category. */
export function categoryName({ category, faqs }: FaqGroup, language: Language): string {
  const translated = faqs.find((faq) => faq.translations?.[language]?.category);
  const name = translated ? localize(translated, language).category : category;
  return name.trim() || faqText[language].otherCategory;
}
