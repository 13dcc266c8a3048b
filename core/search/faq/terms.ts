import { hasKanji, HIRAGANA, isHiragana, isParticle, KANJI, KATAKANA } from "../letters";
import { normalize } from "../normalize";
import type { Vocabulary } from "./buildIndex";
import { contentWords } from "./english";
import { knownPieces } from "./kanaPieces";
import { takeKnownWords } from "./knownWords";
import { containsText, type Forms } from "./postings";

/**
 * - `word`: a whole word, in kana or Latin letters.
 * - `synonyms`: a word of the lexicon, in any of its forms.
 * - `kanji`: a word of one kanji, such as 猫.
 * - `piece`: two kanji, or a kanji with its first kana. Overlapping pieces add up to a word.
 * - `hint`: one kanji or an abbreviation of a compound, a number or loose kana. It is never enough by itself.
 */
export type TermKind = "word" | "synonyms" | "kanji" | "piece" | "hint";

export interface Term extends Forms {
  kind: TermKind;
  /** Whether a `synonyms` term already stands for the same letters of the query. */
  isEchoed?: boolean;
  /** How often the query has it, when that is known. */
  count?: number;
}

export interface Reading {
  terms: Term[];
  /** Whether grammar joins the words, as it does in a question and not in a list of keywords. */
  hasGrammar: boolean;
}

const JAPANESE_RUN = new RegExp(`[${KANJI}${HIRAGANA}${KATAKANA}ー]+`, "g");
const SCRIPT_RUN = new RegExp(
  `([${KANJI}]+)|([${KATAKANA}][${KATAKANA}ー]+)|[${HIRAGANA}][${HIRAGANA}ー]*`,
  "g",
);
/** After a compound these begin する or a particle, not the word's own ending. */
const GRAMMAR_AFTER_COMPOUND = "あしすさなまっ";
/** Alone, these are grammar: the 方 of 捨て方, the 時 of 捨てる時. */
const FORMAL_NOUNS = "方時日何所事物人者等際為中上前後他";
const AFTER_A_NOUN = /^(?:[はをのがもや]|って|とか|など|$)/;
const NOUN_AND_PARTICLE = /^(.{2,})[はをの]$/;
const VERB_ENDING = /[たてるう]$/;
/** Pieces that make up less of a kana word than this match it only by chance. */
const MIN_KNOWN_SHARE = 0.6;
const SHORTEST_PREFIX = 3;
const MOST_KANJI_DROPPED = 2;

/** Splits a query, already in NFKC, into the terms that say what it is about. */
export function readTerms(vocabulary: Vocabulary, query: string): Reading {
  const readings = [
    readEnglish(vocabulary, query),
    ...(query.match(JAPANESE_RUN) ?? []).map((run) => readJapanese(vocabulary, run)),
  ];
  const terms = new Map<string, Term>();
  for (const term of readings.flatMap((reading) => reading.terms)) {
    const key = `${term.spellings}/${term.stems}`;
    const earlier = terms.get(key);
    // The 猫 of 猫と子猫 stays a word.
    const kept = earlier && term.kind === "hint" ? earlier : term;
    terms.set(key, { ...kept, count: (earlier?.count ?? 0) + 1 });
  }
  return { terms: [...terms.values()], hasGrammar: readings.some(({ hasGrammar }) => hasGrammar) };
}

export const textTerm = (kind: TermKind, text: string): Term => ({
  kind,
  spellings: [text],
  stems: [],
});

function readEnglish(vocabulary: Vocabulary, query: string): Reading {
  const words = contentWords(query);
  const terms = words.flatMap(({ stem, start, end }): Term[] => {
    const synonyms = vocabulary.lexicon.english.get(stem);
    const kind = /^[^\d]{2}/.test(stem) ? "word" : "hint";
    if (!synonyms) {
      const isBeingTyped = kind === "word" && end === query.length;
      const stems = isBeingTyped ? completeStem(vocabulary, stem, query.slice(start)) : [stem];
      return [{ kind, spellings: [], stems }];
    }
    return [
      { kind, spellings: [], stems: [stem], isEchoed: true },
      { kind: "synonyms", ...synonyms },
    ];
  });
  return { terms, hasGrammar: (query.match(/[a-z]+|\d+/gi)?.length ?? 0) > words.length };
}

/** The stem itself when a FAQ has it, and otherwise the words that the letters may become. */
function completeStem(vocabulary: Vocabulary, stem: string, letters: string): string[] {
  const fields = Object.values(vocabulary.fields);
  if (letters.length < SHORTEST_PREFIX || fields.some(({ stems }) => stems.has(stem)))
    return [stem];
  const prefix = letters.toLowerCase();
  const known = fields.flatMap(({ stems }) => [...stems.keys()]);
  return [stem, ...new Set(known.filter((word) => word.startsWith(prefix)))];
}

function readJapanese(vocabulary: Vocabulary, run: string): Reading {
  const { words, kanaWords, rest, hasFiller } = takeKnownWords(vocabulary, run);
  const terms = kanaWords.map((word) => textTerm("word", word));
  let hasGrammar = hasFiller;
  for (const { 0: text, 1: kanji, 2: katakana, index: start } of rest.matchAll(SCRIPT_RUN)) {
    const following = run.slice(start + text.length);
    if (kanji) {
      terms.push(...kanjiTerms(kanji, following.charAt(0)), ...abbreviations(vocabulary, kanji));
    } else if (katakana) {
      terms.push(...katakanaTerms(vocabulary, normalize(katakana)));
    } else {
      // The first kana after a word is a particle or the word's own ending.
      const opensWithParticle = start > 0 && isParticle(text.charAt(0));
      const skipsFirst = opensWithParticle || hasKanji(rest.charAt(start - 1));
      hasGrammar ||= opensWithParticle;
      const known = hiraganaTerms(vocabulary, text.slice(skipsFirst ? 1 : 0), following);
      // Like an unknown word in katakana, the まくら of まくらを捨てたい shows what goes unanswered.
      const unknownNoun = start === 0 && known.length === 0 && NOUN_AND_PARTICLE.exec(text)?.[1];
      terms.push(...(unknownNoun ? [textTerm("word", unknownNoun)] : known));
    }
  }
  for (const term of terms) {
    term.isEchoed = words.some(({ text }) => text.includes(term.spellings[0]!));
  }
  for (const { synonyms } of words) terms.push({ kind: "synonyms", ...synonyms });
  return { terms, hasGrammar };
}

function kanjiTerms(kanji: string, next: string): Term[] {
  const isInflected =
    isHiragana(next) &&
    !isParticle(next) &&
    (kanji.length === 1 || !GRAMMAR_AFTER_COMPOUND.includes(next));
  const isWord = kanji.length === 1 && !isInflected && !FORMAL_NOUNS.includes(kanji);
  const terms = [...kanji].map((one) => textTerm(isWord ? "kanji" : "hint", one));
  const word = isInflected ? kanji + next : kanji;
  for (let at = 2; at <= word.length; at++) terms.push(textTerm("piece", word.slice(at - 2, at)));
  return terms;
}

/** A compound is shortened by dropping kanji, 市民税 to 市税. These are those that a question has. */
function abbreviations({ fields }: Vocabulary, compound: string): Term[] {
  return [...compound]
    .flatMap((first, at) =>
      [...compound.slice(at + 2, at + 2 + MOST_KANJI_DROPPED)].map((second) => first + second),
    )
    .filter((pair) => containsText(fields.question, pair))
    .map((pair) => textTerm("hint", pair));
}

const isMostOf = (pieces: string[], word: string): boolean =>
  pieces.join("").length >= word.length * MIN_KNOWN_SHARE;

function katakanaTerms(vocabulary: Vocabulary, word: string): Term[] {
  const pieces = knownPieces(vocabulary, word);
  // A word that no FAQ has is kept: it shows how much of the question goes unanswered.
  return (isMostOf(pieces, word) ? pieces : [word]).map((piece) => textTerm("word", piece));
}

/** Hiragana is mostly grammar. It counts as a word only where it stands as a noun does. */
function hiraganaTerms(vocabulary: Vocabulary, kana: string, following: string): Term[] {
  const bare = kana.replace(/(..)[はをのがも]$/, "$1");
  if (bare.length < 2) return [];
  const pieces = knownPieces(vocabulary, bare);
  return pieces.flatMap((piece) => {
    const after = kana.slice(kana.indexOf(piece) + piece.length) + following;
    const isNoun =
      AFTER_A_NOUN.test(after) &&
      !VERB_ENDING.test(piece) &&
      isMostOf([piece], bare) &&
      (piece.length > 2 || after !== "");
    return isNoun || piece.length > 2 ? textTerm(isNoun ? "word" : "hint", piece) : [];
  });
}
