import { localize } from "../../content/localize";
import type { Item } from "../../content/types";
import type { Language } from "../../language";
import { inSteps, type Work } from "../../work";
import { hasKanji } from "../letters";
import { normalize } from "../normalize";
import { commonSpelling, wholeKey, withoutPunctuation } from "./fold";
import { addTo, GramIndex } from "./gramIndex";
import {
  headWords,
  isEnding,
  katakanaWords,
  keepsItsMeaning,
  secondNames,
  titleOf,
} from "./headWords";
import { KanjiReadings } from "./kanjiReadings";
import { addPhrase, isSpaced } from "./phrases";
import { synonymsByReading } from "./synonyms";
import type { DictionaryIndex, Entry, Role, Term } from "./types";

/** An item's name and reading, taken apart. */
interface Naming {
  entry: Entry;
  /** With its katakana and punctuation. */
  title: string;
  bareTitle: string;
  reading: string;
  /** The reading up to its own brackets. Some cities read the brackets out, unmarked. */
  bareReading: string;
  mayReadBrackets: boolean;
}

const STEP = 16;

/** Indexes the items in every language. */
export function* buildDictionaryIndex(items: Item[]): Work<DictionaryIndex> {
  const namings: Naming[] = [];
  const lessons: [string, string][] = [];
  const loanwords = new Set<string>();
  yield* inSteps(items, STEP, (item, order) => {
    const naming = takeApart(item, order);
    namings.push(naming);
    const { title, bareTitle, bareReading, mayReadBrackets } = naming;
    if (!mayReadBrackets && hasKanji(bareTitle)) lessons.push([bareTitle, bareReading]);
    for (const word of katakanaWords(title)) loanwords.add(normalize(word));
  });

  const readings = yield* KanjiReadings.learn(lessons);
  const index: DictionaryIndex = {
    grams: new GramIndex(),
    heads: new Map(),
    loanwords,
    phrases: { byWord: new Map(), vocabulary: new Map() },
    synonyms: synonymsByReading(readings),
    readings,
  };
  yield* inSteps(namings, STEP, (naming) => addNames(index, naming));
  // Aliases come last, to be read with everything that the names have taught.
  for (const { entry } of namings) {
    if (entry.item.aliases.length > 0) yield* addAliases(index, entry);
  }
  yield* inSteps(namings, STEP, ({ entry }) => addTranslations(index, entry));
  return index;
}

function takeApart(item: Item, order: number): Naming {
  const name = normalize(item.name);
  const reading = normalize(item.reading);
  const title = titleOf(item.name);
  const bareTitle = withoutPunctuation(normalize(title));
  const titleReading = titleOf(reading);
  return {
    entry: { item, order, name, titleLength: title.length, terms: [] },
    title,
    bareTitle,
    reading,
    bareReading: withoutPunctuation(titleReading),
    mayReadBrackets: titleReading === reading && bareTitle !== withoutPunctuation(name),
  };
}

function makeTerm(entry: Entry, role: Role, text: string, written = text, alias?: string): Term {
  const bare = withoutPunctuation(text);
  return { entry, role, text, bare, key: wholeKey(bare), written, alias, tally: 0 };
}

function addTerm(index: DictionaryIndex, term: Term): void {
  const { entry, role, text } = term;
  if (!text) return;
  entry.terms.push(term);

  if (role === "title" || role === "part" || isEnding(role)) {
    addTo(index.heads, term.key, term);
  }
  if (isEnding(role)) return;
  index.grams.add(term);
  const common = commonSpelling(text);
  if (common !== text) addTerm(index, makeTerm(entry, "variant", common, term.written, term.alias));
}

function addNames(index: DictionaryIndex, naming: Naming): void {
  const { entry, title, bareTitle, reading } = naming;
  const add = (role: Role, text: string, written = text): void => {
    const isNew = !entry.terms.some((term) => term.text === text);
    if (isNew) addTerm(index, makeTerm(entry, role, text, written));
  };
  add("name", entry.name);
  // Not through `add`: a variant of the name may have this text, and is no literal match.
  if (reading !== entry.name) addTerm(index, makeTerm(entry, "reading", reading, entry.name));

  const sounds = readTitle(index.readings, naming);
  const addWord = (role: Role, start: number, end: number): void => {
    const written = bareTitle.slice(start, end);
    const kana = sounds.slice(start, end).join("");
    if (role === "compound" && !keepsItsMeaning(written, kana)) return;
    add(role, written);
    add(role, kana, written);
  };
  addWord("title", 0, bareTitle.length);
  if (!naming.mayReadBrackets) add("title", naming.bareReading, bareTitle);
  for (const { role, start, end } of headWords(title, index.loanwords)) addWord(role, start, end);
  for (const name of secondNames(entry.name)) add("compound", name);
  if (isSpaced(entry.item.name)) {
    addPhrase(index.phrases, makeTerm(entry, "name", entry.name), entry.item.name);
  }
}

/** The kana of each character of the title: the city's own where they fit, else a guess. */
function readTitle(readings: KanjiReadings, naming: Naming): string[] {
  const { entry, bareTitle, bareReading, mayReadBrackets } = naming;
  if (!hasKanji(bareTitle) && bareReading.startsWith(bareTitle)) return bareTitle.split("");
  let best = readings.align(bareTitle, bareReading);
  if (mayReadBrackets) {
    const bareName = withoutPunctuation(entry.name);
    const whole = bareName.startsWith(bareTitle) ? readings.align(bareName, bareReading) : null;
    if (whole && (!best || whole.logLikelihood > best.logLikelihood)) best = whole;
    if (best)
      readings.note(bareName, best.sounds.slice(0, best === whole ? undefined : bareTitle.length));
  }
  return best?.sounds ?? readings.guess(bareTitle);
}

function* addAliases(index: DictionaryIndex, entry: Entry): Work<void> {
  const { aliases } = entry.item;
  const texts = aliases.map(normalize);
  // Cities often list the kana of an alias themselves.
  const known = new Set(texts);
  for (const { text } of entry.terms) known.add(text);
  yield* inSteps(aliases, STEP, (alias, at) => {
    const text = texts[at] ?? "";
    const term = makeTerm(entry, "alias", text, text, alias);
    addTerm(index, term);
    if (!hasKanji(text)) {
      if (isSpaced(alias)) addPhrase(index.phrases, term, alias);
      return;
    }
    const kana = index.readings.guess(term.bare).join("");
    if (hasKanji(kana) || known.has(kana)) return;
    known.add(kana);
    addTerm(index, makeTerm(entry, "variant", kana, text, alias));
  });
  yield;
}

function addTranslations(index: DictionaryIndex, entry: Entry): void {
  const { item } = entry;
  if (!item.translations) return;
  const add = (written: string, alias?: string): void => {
    const text = normalize(written);
    const term = makeTerm(entry, "translation", text, text, alias);
    if (isSpaced(written)) addPhrase(index.phrases, term, written);
    else addTerm(index, term);
  };
  // Languages that the interface lacks are searched as well.
  for (const language of Object.keys(item.translations)) {
    const { name, aliases } = localize(item, language as Language);
    if (name !== item.name) add(name);
    if (aliases !== item.aliases) for (const alias of aliases) add(alias, alias);
  }
}
