/** Character classes, for use inside square brackets. */
export const KANJI = "々\u3400-\u9fff";
export const HIRAGANA = "ぁ-ゖ";
export const KATAKANA = "ァ-ヺ";

/** No word or reading of a kanji begins with one of these. */
export const NEVER_FIRST = "ぁぃぅぇぉっゃゅょんァィゥェォッャュョンー";

const testerOf = (pattern: string): ((text: string) => boolean) => {
  const expression = new RegExp(pattern);
  return (text) => expression.test(text);
};

export const hasKanji = testerOf(`[${KANJI}]`);
export const hasKatakana = testerOf(`[${KATAKANA}]`);
export const hasJapanese = testerOf(`[ぁ-ヿ${KANJI}]`);
/** Unlike `isHiragana`, it lets ー come first. */
export const isAllKana = testerOf(`^[${HIRAGANA}ー]+$`);
export const isHiragana = testerOf(`^[${HIRAGANA}][${HIRAGANA}ー]*$`);
export const isParticle = testerOf("^[のをはがにでともやへか]$");

/** For one character, in loops where a pattern would be slow. */
export function isKanji(character: string): boolean {
  const code = character.charCodeAt(0);
  return (code >= 0x3400 && code <= 0x9fff) || character === "々";
}
