const FIRST_KANA = 0x3041;
const LAST_KANA = 0x30ff;
const FIRST_KANJI = 0x3400;
const LAST_KANJI = 0x9fff;

export const NO_GRAM = 0;

export const isKanjiKey = (key: number): boolean => key >= FIRST_KANJI && key <= LAST_KANJI;

/**
 * What a letter is indexed under: a kanji by itself, and a kana, which alone is in every text,
 * with the kana before it. Pairs of kanji would make ten times as many lists for little gain.
 */
export function gramKey(previous: number, code: number): number {
  if (code >= FIRST_KANJI) return code <= LAST_KANJI ? code : NO_GRAM;
  const isKanaPair =
    code >= FIRST_KANA && code <= LAST_KANA && previous >= FIRST_KANA && previous <= LAST_KANA;
  return isKanaPair ? (previous << 8) + code : NO_GRAM;
}
