export { buildFaqIndex, type FaqIndex } from "./buildIndex";
export { faqHighlightRanges } from "./highlight";
export { type FaqHit, type FaqSearchOptions, searchFaqs } from "./search";
