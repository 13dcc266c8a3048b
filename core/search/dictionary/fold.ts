import { PLAIN_KANA, VOWEL_OF } from "../kana";

/** These enclose a key, so that a prefix or a whole word can be looked up like any substring. */
export const START = "\u0002";
export const END = "\u0003";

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

// Tables of character codes, as an index build makes a sound key of every name and alias.
const FIRST_KANA = 0x3041;
const LONG_MARK = 0x30fc;
const NONE = -1;
const codeOf = (kana: string | undefined): number => kana?.charCodeAt(0) ?? NONE;
const KANA = Array.from({ length: 0x56 }, (_, at) => {
  const kana = String.fromCharCode(FIRST_KANA + at);
  const sound = SAME_SOUND[kana] ?? kana;
  const vowel = VOWEL_OF[sound];
  const lengthener = LENGTHENED_BY[vowel ?? ""];
  return { sound: codeOf(sound), vowel: codeOf(vowel), lengthener: codeOf(lengthener) };
});
/** No word is longer, and a key's codes must fit in the arguments of one call. */
const MAX_KEY_LENGTH = 1000;

export function withoutPunctuation(normalized: string): string {
  return normalized.replace(PUNCTUATION, "");
}

/** Writes each sound that has two spellings in the commoner: ヴァ as ば, づ as ず. */
export function commonSpelling(normalized: string): string {
  if (normalized.search(RARE_SYLLABLE) < 0) return normalized;
  return normalized.replace(RARE_SYLLABLE, (syllable) => COMMON_SYLLABLES[syllable] ?? syllable);
}

/**
 * What the spellings of one word have in common: text without punctuation, less its voicing
 * marks, small kana and long vowels. `kept` receives the offset of each character that stays.
 */
export function soundKey(bare: string, kept?: number[]): string {
  return String.fromCharCode(...addSounds([], bare, kept));
}

/** The sound key between START and END. */
export function wholeKey(bare: string): string {
  const codes = addSounds([START.charCodeAt(0)], bare);
  codes.push(END.charCodeAt(0));
  return String.fromCharCode(...codes);
}

function addSounds(codes: number[], bare: string, kept?: number[]): number[] {
  const length = Math.min(bare.length, MAX_KEY_LENGTH);
  let vowel = NONE;
  let lengthener = NONE;
  for (let at = 0; at < length; at++) {
    const code = bare.charCodeAt(at);
    const kana = code >= FIRST_KANA && code < FIRST_KANA + KANA.length && KANA[code - FIRST_KANA];
    const sound = kana ? kana.sound : code;
    if (sound === vowel || sound === lengthener || sound === LONG_MARK) continue;
    vowel = kana ? kana.vowel : NONE;
    lengthener = kana ? kana.lengthener : NONE;
    codes.push(sound);
    kept?.push(at);
  }
  return codes;
}

/** The part of a key that is the same inside any longer word, whose vowels may absorb the rest. */
export function innerKey(key: string): string {
  return key.replace(/^[あいうえお]+/, "");
}
