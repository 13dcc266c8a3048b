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
