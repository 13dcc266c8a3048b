import type { Link } from "./link";
import { toHalfWidth } from "./width";

const OPENING = /https?:\/\/|www\./gi;
const ADDRESS_CHARACTER = /[\w\-.~:/?#[\]@!$&'()*+,;=%]/;
/** An opening straight after one of these is part of a mail address or of another scheme. */
const JOINED_BEFORE = /[\w@./-]/;
const SENTENCE_PUNCTUATION = ".,:;!?'*";
/** A dotted host with no user name, which could disguise where the link leads. */
const HOST = /^[a-z\d][a-z\d-]*(?:\.[a-z\d][a-z\d-]*)+(?::\d{1,5})?$/i;

/** The http(s) and `www.` addresses in running text, in order. */
export function findWebAddresses(text: string): Link[] {
  const plain = toHalfWidth(text);
  const links: Link[] = [];
  let searchedTo = 0;
  for (const { 0: opening, index: start } of plain.matchAll(OPENING)) {
    if (start < searchedTo) continue;
    const hasScheme = opening.endsWith("/");
    if (!hasScheme && JOINED_BEFORE.test(plain.charAt(start - 1))) continue;
    const hostStart = hasScheme ? start + opening.length : start;
    searchedTo = endOfAddress(text, plain, hostStart);

    let end = searchedTo;
    while (end > hostStart && SENTENCE_PUNCTUATION.includes(plain.charAt(end - 1))) end--;
    const address = plain.slice(hostStart, end);
    if (!HOST.test(address.split(/[/?#]/, 1)[0] ?? "")) continue;
    links.push({ start, end, href: (hasScheme ? opening.toLowerCase() : "https://") + address });
  }
  return links;
}

/** An address stops where its width changes, and at a bracket that is not its own. */
function endOfAddress(text: string, plain: string, start: number): number {
  const isWide = (at: number): boolean => text[at] !== plain[at];
  const openBrackets: number[] = [];
  let inPath = false;
  let end = start;
  for (; end < plain.length; end++) {
    const character = plain.charAt(end);
    if (!ADDRESS_CHARACTER.test(character) || isWide(end) !== isWide(start)) break;
    inPath ||= "/?#".includes(character);
    if (!inPath && "([,;".includes(character)) break;
    if ("([".includes(character)) openBrackets.push(end);
    else if (")]".includes(character) && openBrackets.pop() === undefined) break;
  }
  return openBrackets[0] ?? end;
}
