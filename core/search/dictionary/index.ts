export { buildDictionaryIndex } from "./buildIndex";
export { findByName } from "./findByName";
export { highlightRanges } from "./highlight";
export { searchDictionary } from "./search";
export type { DictionaryHit, DictionaryIndex } from "./types";
