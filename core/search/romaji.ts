import { toKana } from "wanakana";

import { normalize } from "./normalize";

/** No name is longer, and the spellings of a longer text would only cost time. */
const MAX_LENGTH = 200;
const MAX_SPELLINGS = 8;
/** Up to this length, kani is taken for かに alone, and not for かんい too. */
const SHORT_WORD = 4;
const LETTER = /[a-zāīūēōâîûêô]/;
const UNFINISHED = /^([^a-z]+)([bcdfghjkmnprstvwyz]{1,3})$/;
const DOUBLES = /^[^nmrwy]$/;
const MACRONS = "āīūēōâîûêô";
const VOWELS = "aiueo";

/** Letters that people use for more than one sound, with the keyboard's letters for each. */
const AMBIGUITIES: [RegExp, string[]][] = [
  // konnyaku and konnnyaku are both こんにゃく; kinnen is きんねん, or きんえん on a keyboard.
  [/nnn/g, ["n'n"]],
  [/nn(?=[aiueoy])/g, ["n'n", "n'"]],
  [/nn/g, ["n'"]],
  [/m(?=[bpm])/g, ["n'"]],
  [/([aiueo])n(?=y[auo])/g, ["$1n", "$1n'"]],
  [/[ōô]|oh(?![aiueoy])/g, ["ou", "o-", "oo"]],
  [/[ūû]/g, ["uu", "u-"]],
  [/ti/g, ["ti", "thi"]],
  [/di/g, ["dhi", "di"]],
  [/tch/g, ["cch"]],
  [/dzu/g, ["du"]],
  [/wo/g, ["wo", "who"]],
];

/**
 * The hiragana that typed romaji may stand for, likeliest first; none when it is not romaji.
 * Hepburn and keyboard spellings are read, alone or after kana. A last syllable that is still
 * being typed gives one spelling for each kana that it may become: `kas` is かさ, かし, かす…
 */
export function kanaSpellings(typed: string): string[] {
  const { finished, unfinished } = readRomaji(typed);
  return [...finished, ...unfinished];
}

/** The same spellings, with those that had to complete the last syllable kept apart. */
export function readRomaji(typed: string): { finished: string[]; unfinished: string[] } {
  const finished = new Set<string>();
  const unfinished = new Set<string>();
  const text = normalize(typed).replace(/[’`]/g, "'");
  if (text.length <= MAX_LENGTH && LETTER.test(text)) {
    for (const letters of keyboardSpellings(text)) {
      const kana = toKana(letters);
      if (!LETTER.test(kana)) finished.add(kana);
      // A last n has become ん, but may as well be the start of な.
      const open = letters.endsWith("n") ? `${kana.slice(0, -1)}n` : kana.replace(/んy$/, "ny");
      const [, stem, consonants] = UNFINISHED.exec(open) ?? [];
      if (!stem || !consonants) continue;
      for (const syllable of syllablesFrom(consonants)) unfinished.add(stem + syllable);
      // One consonant may also be the first of a doubled pair.
      if (DOUBLES.test(consonants) && !stem.endsWith("っ")) unfinished.add(`${stem}っ`);
    }
  }
  return { finished: [...finished], unfinished: [...unfinished] };
}

function keyboardSpellings(text: string): string[] {
  let spellings = [text];
  for (const [pattern, choices] of AMBIGUITIES) {
    if (text.search(pattern) < 0) continue;
    const all = spellings.flatMap((letters) => choices.map((to) => letters.replace(pattern, to)));
    spellings = [...new Set(all)].slice(0, MAX_SPELLINGS);
  }
  // Most people leave the apostrophe out of totan'ita.
  const [likeliest = text] = spellings;
  for (const { index } of likeliest.length > SHORT_WORD
    ? likeliest.matchAll(/[aiueo]n(?=[aiueo])/g)
    : []) {
    spellings.push(`${likeliest.slice(0, index + 2)}'${likeliest.slice(index + 2)}`);
  }
  return spellings
    .slice(0, MAX_SPELLINGS)
    .map((letters) =>
      letters.replace(/[āīēâîê]/g, (long) => `${VOWELS[MACRONS.indexOf(long) % VOWELS.length]}-`),
    );
}

function syllablesFrom(consonants: string): string[] {
  const endings = [...VOWELS, "ya", "yu", "yo", "hi"];
  const syllables = endings.map((ending) => toKana(consonants + ending));
  return syllables.filter((kana) => !LETTER.test(kana) && !kana.startsWith("ん"));
}
