import { localize } from "../../content/localize";
import type { Item } from "../../content/types";
import type { Language } from "../../language";
import type { Work } from "../../work";
import { normalize } from "../normalize";
import { commonSpelling, KANJI, wholeKey, withoutPunctuation } from "./fold";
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

const ALIASES_PER_STEP = 32;

/** Indexes the items in every language. It yields after each item of each pass. */
export function* buildDictionaryIndex(items: Item[]): Work<DictionaryIndex> {
  const namings: Naming[] = [];
  const lessons: [string, string][] = [];
  const loanwords = new Set<string>();
  for (const item of items) {
    const naming = takeApart(item, namings.length);
    namings.push(naming);
    const { title, bareTitle, bareReading, mayReadBrackets } = naming;
    if (!mayReadBrackets && KANJI.test(bareTitle)) lessons.push([bareTitle, bareReading]);
    for (const word of katakanaWords(title)) loanwords.add(normalize(word));
    yield;
  }

  const readings = yield* KanjiReadings.learn(lessons);
  const index: DictionaryIndex = {
    grams: new GramIndex(),
    heads: new Map(),
    loanwords,
    phrases: { byWord: new Map(), vocabulary: new Map() },
    synonyms: synonymsByReading(readings),
    readings,
  };
  for (const naming of namings) {
    addNames(index, naming);
    yield;
  }
  // Aliases come last, to be read with everything that the names have taught.
  for (const { entry } of namings) {
    if (entry.item.aliases.length > 0) yield* addAliases(index, entry);
    addTranslations(index, entry);
    yield;
  }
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
  add("reading", reading, entry.name);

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
  if (!KANJI.test(bareTitle) && bareReading.startsWith(bareTitle)) return bareTitle.split("");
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
  const known = new Set([...entry.terms.map(({ text }) => text), ...texts]);
  for (let at = 0; at < aliases.length; at++) {
    const alias = aliases[at] ?? "";
    const text = texts[at] ?? "";
    const term = makeTerm(entry, "alias", text, text, alias);
    addTerm(index, term);
    if (KANJI.test(text)) {
      const kana = index.readings.guess(term.bare).join("");
      if (!KANJI.test(kana) && !known.has(kana)) {
        known.add(kana);
        addTerm(index, makeTerm(entry, "variant", kana, text, alias));
      }
    } else if (isSpaced(alias)) addPhrase(index.phrases, term, alias);
    if (at % ALIASES_PER_STEP === ALIASES_PER_STEP - 1) yield;
  }
}

function addTranslations(index: DictionaryIndex, entry: Entry): void {
  const { item } = entry;
  const add = (written: string, alias?: string): void => {
    const text = normalize(written);
    const term = makeTerm(entry, "translation", text, text, alias);
    if (isSpaced(written)) addPhrase(index.phrases, term, written);
    else addTerm(index, term);
  };
  // Languages that the interface lacks are searched as well.
  for (const language of Object.keys(item.translations ?? {})) {
    const { name, aliases } = localize(item, language as Language);
    if (name !== item.name) add(name);
    if (aliases !== item.aliases) for (const alias of aliases) add(alias, alias);
  }
}
