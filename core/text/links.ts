import type { Link } from "./link";
import { findPhoneNumbers } from "./phoneNumbers";
import { findWebAddresses } from "./webAddresses";

/** The `tel:` address of the first number in a phone field, or `null` when none can be dialled. */
export function phoneHref(text: string): string | null {
  return findPhoneNumbers(text, true)[0]?.href ?? null;
}

/** The http(s) address that a URL field holds, or `null` when it holds anything else. */
export function webHref(text: string): string | null {
  const address = text.trim();
  const [link] = findWebAddresses(address);
  if (link?.start !== 0) return null;
  // Only in running text does Japanese mark the end. Here it is part of the path.
  const rest = address.slice(link.end);
  const hasPath = /\/\/.*\//.test(link.href);
  return hasPath && !/[\s\p{Cs}]/u.test(rest) ? link.href + encodeURI(rest) : link.href;
}

/** Every phone number and web address in running text, in order and never overlapping. */
export function findLinks(text: string): Link[] {
  const links: Link[] = [];
  let searchedTo = 0;
  const addPhoneNumbersUpTo = (limit: number): void => {
    for (const { start, end, href } of findPhoneNumbers(text.slice(searchedTo, limit))) {
      links.push({ start: searchedTo + start, end: searchedTo + end, href });
    }
  };
  for (const address of findWebAddresses(text)) {
    addPhoneNumbersUpTo(address.start);
    links.push(address);
    searchedTo = address.end;
  }
  addPhoneNumbersUpTo(text.length);
  return links;
}
