export { buildDictionaryIndex } from "./buildIndex";
export { highlightRanges } from "./highlight";
export { searchDictionary } from "./search";
export type { DictionaryHit, DictionaryIndex, DictionaryRank, DictionaryResults } from "./types";
