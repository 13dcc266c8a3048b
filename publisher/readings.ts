import type { Area, Item } from "@core/content/types";
import { normalize } from "@core/search/normalize";

import { cached } from "./collections";

type Tokenize = (text: string) => { surface: string; reading?: string }[];

const KANJI = /[\p{Script=Han}ヶヵ]/u;
const LETTER_NAMES =
  "えー びー しー でぃー いー えふ じー えいち あい じぇー けー える えむ えぬ おー ぴー きゅー あーる えす てぃー ゆー ぶい だぶりゅー えっくす わい ぜっと".split(
    " ",
  );
const MAX_NAME_LENGTH = 200;

let tokenizer: Promise<Tokenize> | undefined;

/** Fills in the readings that the sheets leave out, and answers how many came from kanji. */
export async function addReadings(areas: Area[], items: Item[]): Promise<number> {
  const unread = [...areas, ...items].filter((record) => !record.reading);
  const districts = new Map<string, string>();
  for (const { districtName, districtReading } of areas) {
    if (districtReading) cached(districts, districtName, () => districtReading);
  }
  const unreadDistricts = areas.filter((area) => !districts.has(area.districtName));
  const withKanji = unread.filter((record) => KANJI.test(record.name));
  const needsDictionary =
    withKanji.length > 0 || unreadDistricts.some((area) => KANJI.test(area.districtName));
  const tokenize = needsDictionary ? await (tokenizer ??= loadTokenizer()) : undefined;

  for (const record of unread) record.reading = readingOf(record.name, tokenize);
  for (const area of areas) {
    const { districtName } = area;
    area.districtReading ??= cached(districts, districtName, () =>
      readingOf(districtName, tokenize),
    );
  }
  return withKanji.length;
}

function readingOf(name: string, tokenize: Tokenize | undefined): string {
  const text = name.slice(0, MAX_NAME_LENGTH).normalize("NFKC");
  const tokens = tokenize && KANJI.test(text) ? tokenize(text) : [{ surface: text }];
  const read = tokens
    .map(({ surface, reading }) => (KANJI.test(surface) && reading !== "*" && reading) || surface)
    .join("");
  // In a Japanese name, initials such as LED are said letter by letter.
  const spelled = /[^\0-\x7f]|^[A-Z]+$/.test(text)
    ? read.replace(/(?<![A-Za-z])(?!PET|LAN)[A-Z]{1,4}(?![A-Za-z])/g, spellOut)
    : read;
  return normalize(spelled);
}

const spellOut = (initials: string): string =>
  [...initials].map((letter) => LETTER_NAMES[letter.charCodeAt(0) - 65]).join("");

/** The dictionary takes a third of a second to load, so a source with readings never loads it. */
async function loadTokenizer(): Promise<Tokenize> {
  const { TokenizerBuilder } = await import("lindera-wasm-nodejs-ipadic");
  const builder = new TokenizerBuilder();
  builder.setDictionary("embedded://ipadic");
  builder.setMode("normal");
  const built = builder.build();
  return (text) => built.tokenize(text);
}
