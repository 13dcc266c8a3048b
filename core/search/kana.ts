const MARKED = "がぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽゔぁぃぅぇぉっゃゅょゎゕゖ";
const PLAIN = "かきくけこさしすせそたちつてとはひふへほはひふへほうあいうえおつやゆよわかけ";
const COLUMNS = [
  "あかさたなはまやらわ",
  "いきしちにひみりゐ",
  "うくすつぬふむゆる",
  "えけせてねへめれゑ",
  "おこそとのほもよろを",
];

/** Each voiced or small hiragana, with the plain one under which a dictionary files it. */
export const PLAIN_KANA: Readonly<Record<string, string>> = Object.fromEntries(
  [...MARKED].map((kana, at) => [kana, PLAIN.charAt(at)]),
);

/** Each plain hiragana but ん, with the vowel that it ends in. */
export const VOWEL_OF: Readonly<Record<string, string>> = Object.fromEntries(
  COLUMNS.flatMap((column) => [...column].map((kana) => [kana, column.charAt(0)])),
);

const ANY_MARKED = new RegExp(`[${MARKED}]`, "g");

/** Hiragana without voicing marks or small kana. The length stays the same. */
export function plainKana(hiragana: string): string {
  return hiragana.replace(ANY_MARKED, (kana) => PLAIN_KANA[kana] ?? kana);
}
