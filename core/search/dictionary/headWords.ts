import { plainKana } from "../kana";
import { isKanji, NEVER_FIRST } from "../letters";
import { normalize } from "../normalize";
import { EVERYDAY_READINGS } from "./everydayReadings";
import { withoutPunctuation } from "./fold";
import type { Role } from "./types";

/** A stretch of a title, by offsets into it once its punctuation is gone. */
export interface HeadWord {
  role: "part" | "head" | "compound";
  start: number;
  end: number;
}

const BRACKETS = /[([【〔〈《<][^([【〔〈《<]*?(?:[)\]】〕〉》>]|$)|※.*/g;
const LIST_SEPARATOR = /[・、,/]/;
const KATAKANA_WORD = /[ァ-ヴー]{2,}/g;
/** What ends a qualifier: 飲料用の, 子供用, 酒の入っていた, 電池式. */
const QUALIFIER_END = /(?:[のた]|用|式|製|型|入り|付き|つき|済み|使い捨て)$/;
/** After these, a name still means the thing itself: 電池類, 洗剤等. */
const AND_SO_ON = /(?:類|等|など|一式|本体)$/;
/** A bracket that describes the thing, where others give a second name for it. */
const DESCRIPTION = /(?:[製用式型外上下満超可]|もの|あり|なし|など|[たるいむく])$|\d|[・、,]/;
const MIN_SECOND_NAME = 4;
/** A longer title is a sentence, and has no head word. */
export const MAX_TITLE_LENGTH = 100;
/** A known word this long is not inside a longer one by chance. */
const SURE_FIRST_WORD = 3;
const SURE_LAST_WORD = 4;
const NO_LOANWORDS = new Set<string>();

/** A name without its brackets, in one width but with its katakana, which show where words end. */
export function titleOf(name: string): string {
  const oneWidth = name.normalize("NFKC").replace(/\s+/g, "");
  // Twice, for brackets inside brackets.
  return oneWidth.replace(BRACKETS, "").replace(BRACKETS, "") || oneWidth;
}

/** The ガスコンロ of ガステーブル(ガスコンロ), normalised. */
export function secondNames(normalizedName: string): string[] {
  return (normalizedName.match(BRACKETS) ?? [])
    .map((bracket) => bracket.slice(1, -1))
    .filter((text) => text.length >= MIN_SECOND_NAME && !DESCRIPTION.test(text));
}

export function katakanaWords(title: string): string[] {
  return title.match(KATAKANA_WORD) ?? [];
}

/** The words in a title that name the thing itself. Japanese puts them last. */
export function headWords(title: string, loanwords: Set<string>): HeadWord[] {
  if (title.length > MAX_TITLE_LENGTH) return [];
  const parts = title.split(LIST_SEPARATOR).map(withoutPunctuation);
  const heads: HeadWord[] = [];
  let offset = 0;
  parts.forEach((whole, position) => {
    const part = whole.replace(AND_SO_ON, "") || whole;
    const end = offset + part.length;
    // In バター・チーズの箱, butter is only a qualifier.
    const isQualifier = !part.includes("の") && parts.slice(position + 1).some(hasQualifier);
    if (!isQualifier) {
      if (parts.length > 1 || part !== whole) heads.push({ role: "part", start: offset, end });
      for (let at = 1; at < part.length; at++) {
        const role = roleOfEnding(part.slice(0, at), part.slice(at), loanwords);
        if (role) heads.push({ role, start: offset + at, end });
      }
    }
    offset += normalize(whole).length;
  });
  return heads;
}

/** Whether the end of a compound is still the thing: 雨傘 is a かさ, but 灯油 is no あぶら. */
export function keepsItsMeaning(written: string, kana: string): boolean {
  return (written.length > 1 || EVERYDAY_READINGS.has(written)) && isReadAsAlone(written, kana);
}

/** False when an everyday word is read otherwise than it is on its own. */
export function isReadAsAlone(written: string, kana: string): boolean {
  const alone = EVERYDAY_READINGS.get(written);
  return !alone || plainKana(alone) === plainKana(kana);
}

/** Whether the last characters of a text are a word, going by its scripts and qualifiers alone. */
export function endsInWord(text: string, length: number): boolean {
  const bare = withoutPunctuation(text.normalize("NFKC"));
  const at = bare.length - length;
  return at > 0 && roleOfEnding(bare.slice(0, at), bare.slice(at), NO_LOANWORDS) !== null;
}

/** Whether a term is only the end of a longer name. */
export function isEnding(role: Role): boolean {
  return role === "head" || role === "compound";
}

function hasQualifier(part: string): boolean {
  return /[^ぁ-ゖ]の./.test(part);
}

function roleOfEnding(
  before: string,
  ending: string,
  loanwords: Set<string>,
): HeadWord["role"] | null {
  if (NEVER_FIRST.includes(ending.charAt(0)) || ending.startsWith("々")) return null;
  const from = scriptOf(before.charAt(before.length - 1));
  const to = scriptOf(ending.charAt(0));
  if (ending.length < 2 && to !== "kanji") return null;
  if (QUALIFIER_END.test(before) && !ending.startsWith("の")) {
    // Between hiragana, の and た are mostly inside a word: たけのこ, こたつ.
    const followsWord = scriptOf(before.charAt(before.length - 2)) !== "hiragana";
    const isWordEnd = /[のた]$/.test(before) ? before.length > 1 : true;
    if (isWordEnd && (from === "kanji" || to !== "hiragana" || followsWord)) return "head";
  }
  if (to === "hiragana") {
    // After a kanji, short hiragana only inflect it.
    const isWord = from === "katakana" || (from === "kanji" && /^[ぁ-ゖ]{2,}$/.test(ending));
    return isWord && !ending.startsWith("の") ? "compound" : null;
  }
  if (from !== to || to === "kanji") return "compound";
  // Inside a run of katakana, only a word known from other names shows a boundary.
  const first = normalize(/[ァ-ヴー]+$/.exec(before)?.[0] ?? "");
  const startsWithLoanword = loanwords.has(first);
  const endsInLoanword = loanwords.has(normalize(ending));
  const isBoundary =
    (startsWithLoanword && (endsInLoanword || first.length >= SURE_FIRST_WORD)) ||
    (endsInLoanword && first.length > 1 && ending.length >= SURE_LAST_WORD);
  return isBoundary ? "compound" : null;
}

function scriptOf(character: string): "kanji" | "hiragana" | "katakana" | "other" {
  if (isKanji(character)) return "kanji";
  if (character >= "ぁ" && character <= "ゖ") return "hiragana";
  return character >= "ァ" && character <= "ー" ? "katakana" : "other";
}
