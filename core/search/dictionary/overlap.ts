import { plainKana } from "../kana";
import { isKanji, soundKey } from "./fold";
import type { DictionaryIndex, Term } from "./types";

export const O = {
  kana: 0.5,
  base: 0.3,
  syn: 0.7,
  read: 0.8,
  q: 0.5,
  head: 0.15,
  whole: 0.1,
  two: 0.4,
  voice: 0.8,
  late: 0.3,
  particle: 0.1,
  one: 0.8,
  start: 0.03,
};

/** A word that may take the place of a stretch of the query. */
export interface StandIn {
  start: number;
  end: number;
  text: string;
  isReading: boolean;
}

export interface Probe {
  text: string;
  plain: string;
  weights: number[];
  standIns: StandIn[];
}

/** How much each character says about what the thing is. */
export function weigh({ grams }: DictionaryIndex, text: string): number[] {
  return text.split("").map((character, at) => {
    if (character === "の" || character === "用" || character === "製") return O.particle;
    const position = 1 + (O.late * at) / text.length;
    if (isKanji(character)) return position * (O.base + grams.rarity(character));
    return position * O.kana * (character === "ー" ? 0.5 : 1);
  });
}

export function overlap(
  index: DictionaryIndex,
  probe: Probe,
  term: Term,
): { score: number; needles: string[] } {
  const { text, plain, weights } = probe;
  const other = plainKana(term.bare);
  const mine: number[] = new Array<number>(text.length).fill(0);
  const theirs: number[] = new Array<number>(other.length).fill(0);
  const needles: string[] = [];
  let headCredit = 0;
  let startCredit = 0;
  const credit = (start: number, end: number, at: number, length: number, share: number): void => {
    for (let i = start; i < end; i++) mine[i] = Math.max(mine[i] ?? 0, share);
    for (let i = at; i < at + length; i++) theirs[i] = Math.max(theirs[i] ?? 0, share);
    if (isEnd(text, end) && isEnd(other, at + length)) headCredit = Math.max(headCredit, share);
    if (start === 0 && at === 0) startCredit = share;
    needles.push(term.bare.slice(at, at + length));
  };
  for (let start = 0; start < text.length;) {
    let end = start;
    while (end < text.length && other.includes(plain.slice(start, end + 1))) end++;
    const piece = plain.slice(start, end);
    const hasKanji = piece.split("").some(isKanji);
    if (!hasKanji && (piece.length < 2 || "ーんっゃゅょぁぃぇぉ".includes(text.charAt(start)))) {
      start++;
      continue;
    }
    const at = other.lastIndexOf(piece);
    let share = hasKanji
      ? piece.length > 1 || piece === other
        ? 1
        : O.one
      : piece.length > 2 || piece === other
        ? 1
        : O.two;
    if (!term.bare.includes(text.slice(start, end)))
      share *= piece.length > 3 ? O.voice : O.voice * O.voice;
    credit(start, end, at, piece.length, share);
    start = end;
  }
  for (const standIn of probe.standIns) {
    const at = term.bare.lastIndexOf(standIn.text);
    if (at < 0 || (term.written !== term.text && standIn.text.length < 4)) continue;
    if (
      (mine[standIn.start] === 1 && mine[standIn.end - 1] === 1) ||
      (theirs[at] === 1 && theirs[at + standIn.text.length - 1] === 1)
    )
      continue;
    credit(standIn.start, standIn.end, at, standIn.text.length, standIn.isReading ? O.read : O.syn);
  }
  const ofQuery = shareOf(weights, mine);
  const ofTerm = shareOf(weigh(index, term.bare), theirs);
  const score =
    ofQuery ** O.q *
    ofTerm ** (1 - O.q) *
    (1 + O.head * headCredit + O.start * startCredit + (ofTerm > 0.9 ? O.whole : 0));
  return { score, needles };
}

function isEnd(text: string, at: number): boolean {
  return at === text.length || (at === text.length - 1 && text[at] === "ー");
}

function shareOf(weights: number[], credits: number[]): number {
  let total = 0;
  let earned = 0;
  weights.forEach((weight, at) => {
    total += weight;
    earned += weight * (credits[at] ?? 0);
  });
  return earned / total;
}
