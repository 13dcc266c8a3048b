import type { FaqIndex } from "./buildIndex";
import { isDisposalWord, isSubject } from "./disposalWords";
import type { Scores } from "./score";
import type { Term } from "./terms";

/** A FAQ that answers less of the question than this has met it by chance. */
const MIN_COVERAGE = 0.15;
/** Common words alone do not answer a question whose rare words are missing. */
const MIN_EVIDENCE = 0.8;
const AMPLE_COVERAGE = 0.5;
const MIN_SHARE_OF_BEST = 0.33;

/** The positions of the FAQs that have enough of a question to be offered as its answer. */
export function findResembling(
  { lexicon, generalFaqs }: FaqIndex,
  terms: Term[],
  { scores, coverage, evidence, holders }: Scores,
): number[] {
  const hasEnough = (position: number): boolean =>
    coverage[position]! >= MIN_COVERAGE &&
    (evidence[position]! >= MIN_EVIDENCE || coverage[position]! >= AMPLE_COVERAGE);
  const namesSubject = terms.some((term) => isSubject(lexicon, term));
  const plausible = terms.flatMap((term, at) => {
    if (term.kind === "hint") return [];
    // How to throw away a piano is no answer to how to throw away a guitar.
    return namesSubject && isDisposalWord(lexicon, term)
      ? holders[at]!.filter((position) => generalFaqs.has(position))
      : holders[at]!.filter(hasEnough);
  });
  const best = plausible.reduce((most, position) => Math.max(most, scores[position]!), 0);
  return [
    ...new Set(plausible.filter((position) => scores[position]! >= best * MIN_SHARE_OF_BEST)),
  ];
}
