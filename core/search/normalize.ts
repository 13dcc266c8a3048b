const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** The form in which text is matched: one width, hiragana for katakana, lower case, no spaces. */
export function normalize(text: string): string {
  return (
    text
      .normalize("NFKC")
      .replace(/\s+/g, "")
      // NFKC turns a free-standing ゛ into a space and a combining mark, which can now be joined.
      .normalize("NFKC")
      .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
      .toLowerCase()
  );
}
