import { findRanges, mergeRanges, type TracedText, traceNormalized } from "../findRanges";
import { normalize } from "../normalize";
import type { TextRange } from "../textRange";
import { singular, splitWords } from "./english";
import { soundKey, withoutPunctuation } from "./fold";
import { titleOf } from "./headWords";
import { isSpaced } from "./phrases";
import type { DictionaryHit } from "./types";

const LITERAL_RANKS = ["exact", "prefix", "substring"];

/** What to mark in a hit's displayed name or alias. For かさ or kasa, that is the 傘 of 傘立て. */
export function highlightRanges(hit: DictionaryHit, displayedText: string): TextRange[] {
  if (isSpaced(displayedText) && !LITERAL_RANKS.includes(hit.rank)) {
    const ranges = wordRanges(displayedText, hit.needles);
    if (ranges.length > 0) return ranges;
  }
  const written = traceNormalized(displayedText);
  const bare = rewrite(written, written.text.split("").map(withoutPunctuation));
  let spoken: TracedText | undefined;
  const ranges = hit.needles.flatMap((needle) => {
    const literal = findRanges(written, needle);
    if (literal.length > 0) return literal;
    spoken ??= rewrite(bare, readAloud(hit, bare.text));
    const sounds = withoutPunctuation(needle);
    const key = soundKey(sounds);
    const attempts = [
      findRanges(bare, sounds),
      findRanges(spoken, sounds),
      ...(key.length > 1 ? [bare, spoken].map((text) => findRanges(bySound(text), key)) : []),
    ];
    return attempts.find((found) => found.length > 0) ?? [];
  });
  return mergeRanges(ranges);
}

/** Whole words for a word in either number, and the typed start of an unfinished one. */
function wordRanges(displayedText: string, needles: string[]): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { 0: shown, index: start } of displayedText.matchAll(/[A-Za-z\dÀ-ɏḀ-ỿ]+/g)) {
    const word = splitWords(shown).join("");
    for (const needle of needles) {
      if (singular(word) === needle) ranges.push({ start, end: start + shown.length });
      else if (word.startsWith(needle)) ranges.push({ start, end: start + needle.length });
    }
  }
  return mergeRanges(ranges);
}

/** The kana of each character: by the item's own reading where it fits, else by a guess. */
function readAloud({ item, readings }: DictionaryHit, bare: string): string[] {
  const guessed = readings.guess(bare);
  const name = normalize(item.name);
  if (bare !== withoutPunctuation(name)) return guessed;
  const reading = normalize(item.reading);
  const title = withoutPunctuation(titleOf(name));
  const alignments = [
    readings.align(bare, withoutPunctuation(reading)),
    bare.startsWith(title) ? readings.align(title, withoutPunctuation(titleOf(reading))) : null,
  ].flatMap((alignment) => alignment ?? []);
  const sounds = alignments.sort(
    (a, b) => b.logLikelihood / b.sounds.length - a.logLikelihood / a.sounds.length,
  )[0]?.sounds;
  return guessed.map((guess, at) => sounds?.[at] ?? guess);
}

/** Puts a text in place of each character, which keeps that character's origin. */
function rewrite({ origins }: TracedText, replacements: string[]): TracedText {
  return {
    text: replacements.join(""),
    origins: origins.flatMap((origin, at) =>
      new Array<TextRange>(replacements[at]?.length ?? 0).fill(origin),
    ),
  };
}

/** The sound key, in which each sound also covers the long vowel after it. */
function bySound({ text, origins }: TracedText): TracedText {
  const kept: number[] = [];
  const key = soundKey(text, kept);
  return {
    text: key,
    origins: kept.map((at, position) => ({
      start: origins[at]?.start ?? 0,
      end: origins[(kept[position + 1] ?? text.length) - 1]?.end ?? 0,
    })),
  };
}
