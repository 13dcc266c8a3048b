import { goesIn } from "../../content/itemTypes";
import { hasJapanese } from "../letters";
import { normalize } from "../normalize";
import { readRomaji } from "../romaji";
import { ALIAS_HEAD_COST } from "./costs";
import { Findings, type Match, TIER } from "./findings";
import { commonSpelling } from "./fold";
import { aliasHeads } from "./kinds";
import { sameWords, soundAlikes } from "./lookup";
import { matchLiteral } from "./matchLiteral";
import { guessPhrases, matchPhrases } from "./matchPhrases";
import { matchRelated } from "./matchRelated";
import { matchPartOfWord, matchWholeWord } from "./matchSpelling";
import { matchThing } from "./matchThing";
import { matchTypo } from "./matchTypo";
import { matchWords } from "./matchWords";
import { subjectsOf } from "./question";
import type { DictionaryHit, DictionaryIndex, DictionaryResults } from "./types";

/** Only this much of a pasted text is searched loosely. */
const MAX_LOOSE_LENGTH = 160;
const MAX_SIMILAR = 10;
/** One slip in a word this long is so surely a slip that nothing else is guessed. */
const SURE_TYPO_LENGTH = 7;
/** With this many results, guesses would only be noise. */
const ENOUGH_RESULTS = 10;

/** The items for a query in screen order: results, then guesses. */
export function searchDictionary(
  index: DictionaryIndex,
  query: string,
  { wasteTypeId }: { wasteTypeId?: string } = {},
): DictionaryResults {
  const typed = normalize(query);
  const found = new Findings();
  if (typed) {
    matchLiteral(index, found, typed);
    matchThing(index, found, typed);
    matchLoosely(index, found, query.trim().slice(0, MAX_LOOSE_LENGTH));
  }

  const results: DictionaryHit[] = [];
  const similar: DictionaryHit[] = [];
  for (const match of found.sorted()) {
    if (wasteTypeId !== undefined && !goesIn(match.term.entry.item, wasteTypeId)) continue;
    if (match.tier < TIER.typo) results.push(toHit(index, match));
    else if (similar.length < MAX_SIMILAR) similar.push(toHit(index, match));
  }
  return { results, similar };
}

function matchLoosely(index: DictionaryIndex, found: Findings, query: string): void {
  const isLatin = !hasJapanese(normalize(query));
  const subject = chooseSubject(index, query);
  const text = subject.replaceAll(" ", "");
  const { finished, unfinished } = readRomaji(text);
  const inKana = finished.map((kana) => chooseSubject(index, kana));
  const spellings = new Set([text, ...inKana].flatMap((word) => [word, commonSpelling(word)]));

  if (isLatin) matchPhrases(index.phrases, found, query);
  const isEnglish = isLatin && found.hasThing;
  for (const spelling of spellings) {
    matchWholeWord(index, found, spelling, "spelling", TIER.sameWord);
    matchPartOfWord(index, found, spelling, { isRomaji: isLatin });
  }
  // A whole English word is not also unfinished romaji: "book" is no ほうき.
  for (const spelling of isEnglish ? [] : unfinished) {
    matchWholeWord(index, found, spelling, "spelling", TIER.completedWord);
    matchPartOfWord(index, found, spelling, { isRomaji: isLatin, isCompleted: true });
  }
  for (const spelling of [...spellings, ...index.readings.spell(text).slice(0, 1)]) {
    for (const synonym of index.synonyms.get(spelling) ?? []) {
      matchWholeWord(index, found, synonym, "synonym", TIER.synonym);
    }
  }
  for (const term of found.hasThing ? [] : aliasHeads(index, text)) {
    found.add(term, "spelling", TIER.compoundEnd, ALIAS_HEAD_COST, [text]);
  }
  if (!found.hasThing || subject !== text) matchWords(index, found, subject);
  if (found.hasThing || found.size >= ENOUGH_RESULTS) return;

  if (isLatin) guessPhrases(index.phrases, found, query);
  // A word that is still being typed is guessed from what it has so far.
  const word =
    inKana[0] ?? (unfinished.length > 0 && !isLatin ? text.replace(/[a-z]+$/, "") : text);
  const isTypo = matchTypo(index, found, word);
  if (!isTypo || word.length < SURE_TYPO_LENGTH) matchRelated(index, found, word);
}

/** Drops as little of a question as leaves something that the city lists, or else all of it. */
function chooseSubject(index: DictionaryIndex, query: string): string {
  const subjects = subjectsOf(query);
  const isListed = (subject: string, dropped: number): boolean =>
    sameWords(index, subject).length > 0 ||
    (dropped === 0 && soundAlikes(index, subject).length > 0);
  return subjects.slice(0, -1).find(isListed) ?? subjects[subjects.length - 1] ?? "";
}

function toHit({ readings }: DictionaryIndex, { term, rank, needles }: Match): DictionaryHit {
  return { item: term.entry.item, rank, matchedAlias: term.alias, needles, readings };
}
