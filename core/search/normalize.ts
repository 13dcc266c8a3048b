const KATAKANA = /[ァ-ヶヽヾ]+/g;
const KATAKANA_TO_HIRAGANA = 0x60;
/** Anything but ASCII, kana and common kanji, which NFKC leaves as they are. */
const UNSETTLED = /[^!-~ぁ-ゖァ-ー一-鿿]/;

/** The form in which text is matched: one width, hiragana for katakana, lower case, no spaces. */
export function normalize(text: string): string {
  // NFKC turns a free-standing ゛ into a space and a combining mark, which a second pass joins.
  const oneWidth = UNSETTLED.test(text)
    ? text.normalize("NFKC").replace(/\s+/g, "").normalize("NFKC")
    : text;
  return oneWidth.replace(KATAKANA, toHiragana).toLowerCase();
}

function toHiragana(katakana: string): string {
  let hiragana = "";
  for (let at = 0; at < katakana.length; at++) {
    hiragana += String.fromCharCode(katakana.charCodeAt(at) - KATAKANA_TO_HIRAGANA);
  }
  return hiragana;
}
