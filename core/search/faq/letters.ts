/** Kana and kanji lie between these codes, with little else that survives NFKC. */
export const FIRST_KANA = 0x3041;
export const FIRST_KANJI = 0x3400;
export const LAST_KANJI = 0x9fff;

/** Character classes, for use inside square brackets. */
export const KANJI = "々\u3400-\u9fff";
export const HIRAGANA = "ぁ-ゖ";
export const KATAKANA = "ァ-ヺ";

const testerOf = (pattern: string): ((text: string) => boolean) => {
  const expression = new RegExp(pattern);
  return (text) => expression.test(text);
};

export const hasKanji = testerOf(`[${KANJI}]`);
export const hasKatakana = testerOf(`[${KATAKANA}]`);
export const isHiragana = testerOf(`^[${HIRAGANA}][${HIRAGANA}ー]*$`);
export const isParticle = testerOf("^[のをはがにでともやへか]$");
