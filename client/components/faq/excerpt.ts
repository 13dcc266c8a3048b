/** A match this near the start still falls within two lines of Japanese. */
const LEAD = 24;
const LENGTH = 160;
const HALF_A_CHARACTER = /[\ud800-\udbff]$/;
const BREAK = /[\s。、]/;

/** One line of an answer that shows the match at `position`, begun at a break in the text. */
export function excerpt(answer: string, position: number): string {
  let start = 0;
  if (position > LEAD) {
    const breakAt = answer.slice(position - LEAD, position).search(BREAK);
    start = breakAt < 0 ? position : position - LEAD + breakAt + 1;
  }
  const text = answer
    .slice(start, start + LENGTH)
    .replace(HALF_A_CHARACTER, "")
    .replace(/\s+/g, " ")
    .trim();
  return `${start > 0 ? "…" : ""}${text}${start + LENGTH < answer.length ? "…" : ""}`;
}
