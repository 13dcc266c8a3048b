import type { Role, Term } from "./types";

// Costs order the matches of one tier: the lower comes first.

/** Which term speaks for its item when several match equally well. */
export const ROLE_COST: Record<Role, number> = {
  name: 0,
  reading: 1,
  translation: 1,
  alias: 2,
  title: 3,
  part: 4,
  variant: 5,
  head: 6,
  compound: 6,
};

/** An item called by a synonym is the thing, where one whose name ends in the word is a kind of it. */
export const SYNONYM_COST = ROLE_COST.head - 0.5;
/** A word that only aliases end in follows every word of a name. */
export const ALIAS_HEAD_COST = ROLE_COST.compound + 1;

/** What `wholeWordCost` adds for an alias that its item does not bear in its name. Below 1. */
const ONLY_ASSOCIATED = 0.9;
/** And for one that it does bear, for each step of that word's role. */
const BORNE = 0.1;

/**
 * A name without its brackets follows an alias that its item also bears in its name, and beats
 * any other: カセットコンロ is the stove, though its canister lists the word too.
 */
export const OWN_TITLE_COST = ROLE_COST.alias + ONLY_ASSOCIATED - BORNE;

/** More than any text's length, so that every name goes before every alias. */
const PARTIAL_ALIAS_COST = 1e6;

/**
 * The cost of one of several terms that all match a whole word. An item that lists the word as
 * an alias and also bears it in its name goes before one that is merely associated with it.
 */
export function wholeWordCost(term: Term, rivals: Term[]): number {
  let extra = ONLY_ASSOCIATED;
  if (term.alias !== undefined) {
    for (const { entry, alias, role } of rivals) {
      if (entry !== term.entry || alias !== undefined) continue;
      extra = Math.min(extra, ROLE_COST[role] * BORNE);
    }
  }
  return ROLE_COST[term.role] + extra;
}

/** Among partial matches, a name beats an alias and the shorter text comes first. */
export function partialCost(term: Term): number {
  // A reading counts as long as its name, or kanji names would lose to kana ones.
  return term.written.length + (term.alias === undefined ? 0 : PARTIAL_ALIAS_COST);
}
