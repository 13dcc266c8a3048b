export { buildFaqIndex, type FaqIndex } from "./buildIndex";
export { faqHighlightRanges } from "./highlight";
export { type FaqHit, searchFaqs } from "./search";
