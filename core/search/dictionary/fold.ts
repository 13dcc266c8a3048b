import { PLAIN_KANA, VOWEL_OF } from "../kana";

/** These enclose a key, so that a prefix or a whole word can be looked up like any substring. */
export const START = "\u0002";
export const END = "\u0003";

export const KANJI = /[々㐀-鿿豈-\ufaff]/;
export const JAPANESE = /[ぁ-ヿ々㐀-鿿]/;
export const ALL_KANA = /^[ぁ-ゖー]+$/;

const PUNCTUATION = /[\0-/:-@[-`{-¿×\u2010-\u2bff、。〈-〜・]/g;
const RARE_SYLLABLE = /ゔ[ぁぃぇぉ]?|[ぢづ]/g;
const COMMON_SYLLABLES: Record<string, string> = {
  ゔぁ: "ば",
  ゔぃ: "び",
  ゔ: "ぶ",
  ゔぇ: "べ",
  ゔぉ: "ぼ",
  ぢ: "じ",
  づ: "ず",
};
const SAME_SOUND: Record<string, string> = { ...PLAIN_KANA, ゔ: "ふ", を: "お" };
/** Besides itself, the vowel that makes each of these long: とう, せい. */
const LENGTHENED_BY: Record<string, string> = { お: "う", え: "い" };

// Tables by character code, as an interpreter spends most of an index build in `soundKey`.
const FIRST_KANA = 0x3041;
const KANA = Array.from({ length: 0x56 }, (_, at) => String.fromCharCode(FIRST_KANA + at));
const SOUNDS = KANA.map((kana) => SAME_SOUND[kana] ?? kana);
const VOWELS = SOUNDS.map((sound) => VOWEL_OF[sound] ?? "");
const LENGTHENERS = VOWELS.map((vowel) => LENGTHENED_BY[vowel] ?? "");

export function isKanji(character: string): boolean {
  return (character >= "㐀" && character <= "鿿") || character === "々";
}

export function withoutPunctuation(normalized: string): string {
  return normalized.replace(PUNCTUATION, "");
}

/** Writes each sound that has two spellings in the commoner: ヴァ as ば, づ as ず. */
export function commonSpelling(normalized: string): string {
  return normalized.replace(RARE_SYLLABLE, (syllable) => COMMON_SYLLABLES[syllable] ?? syllable);
}

/**
 * What the spellings of one word have in common: text without punctuation, less its voicing
 * marks, small kana and long vowels. `kept` receives the offset of each character that stays.
 */
export function soundKey(bare: string, kept?: number[]): string {
  let key = "";
  let vowel = "";
  let lengthener = "";
  for (let at = 0; at < bare.length; at++) {
    const kana = bare.charCodeAt(at) - FIRST_KANA;
    const isKana = kana >= 0 && kana < KANA.length;
    const sound = isKana ? SOUNDS[kana] : bare[at];
    if (sound === vowel || sound === lengthener || sound === "ー") continue;
    vowel = isKana ? (VOWELS[kana] ?? "") : "";
    lengthener = isKana ? (LENGTHENERS[kana] ?? "") : "";
    key += sound;
    kept?.push(at);
  }
  return key;
}

/** The part of a key that is the same inside any longer word, whose vowels may absorb the rest. */
export function innerKey(key: string): string {
  return key.replace(/^[あいうえお]+/, "");
}
