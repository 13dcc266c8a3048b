import { typicality } from "./kinds";
import type { DictionaryRank, Entry, Term } from "./types";

/** The order of the list. Within a tier, the lower cost comes first. */
export const TIER = {
  exact: 0,
  headWord: 1,
  prefix: 2,
  substring: 3,
  /** The whole word in another spelling, script or language. */
  sameWord: 4,
  synonym: 5,
  completedWord: 6,
  compoundEnd: 7,
  allWords: 8,
  loosePrefix: 9,
  looseSubstring: 10,
  typo: 11,
  /** Part of a word, with other voicing. */
  soundsAlike: 12,
  related: 13,
} as const;

export interface Match {
  term: Term;
  rank: DictionaryRank;
  tier: number;
  cost: number;
  /** Set by `sorted`. */
  typicality: number;
  needles: string[];
}

/** The best match so far for each item. */
export class Findings {
  private readonly matches = new Map<Entry, Match>();
  /** Whether some item is the very thing asked for, which makes guessing needless. */
  hasThing = false;

  get size(): number {
    return this.matches.size;
  }

  add(term: Term, rank: DictionaryRank, tier: number, cost: number, needles: string[]): void {
    const best = this.matches.get(term.entry);
    if (best && (best.tier < tier || (best.tier === tier && best.cost <= cost))) return;
    this.matches.set(term.entry, { term, rank, tier, cost, typicality: 0, needles });
    this.hasThing ||= namesTheThing(tier);
  }

  /**
   * Among equals, the most usual item comes first, then the bin that most of them go in, and then
   * the plainest name.
   */
  sorted(): Match[] {
    const matches = [...this.matches.values()];
    const votes = new Map<string, number>();
    for (const match of matches) {
      if (!namesTheThing(match.tier) && match.tier !== TIER.compoundEnd) continue;
      const bin = match.term.entry.item.wasteTypeId;
      votes.set(bin, (votes.get(bin) ?? 0) + 1);
      match.typicality = typicality(match.term);
    }
    const votesFor = ({ term }: Match): number => votes.get(term.entry.item.wasteTypeId) ?? 0;
    return matches.sort(
      (a, b) =>
        a.tier - b.tier ||
        a.cost - b.cost ||
        b.typicality - a.typicality ||
        votesFor(b) - votesFor(a) ||
        a.term.entry.name.length - b.term.entry.name.length ||
        a.term.entry.order - b.term.entry.order,
    );
  }
}

function namesTheThing(tier: number): boolean {
  return tier <= TIER.headWord || (tier >= TIER.sameWord && tier <= TIER.completedWord);
}
