import { NEVER_FIRST } from "../letters";
import type { Vocabulary } from "./buildIndex";
import { containsText } from "./postings";

/** Two kana in a row occur by chance, so a shorter piece of an unknown word proves nothing. */
const SHORTEST_PIECE = 3;

/**
 * The longest pieces of normalised kana that some FAQ has. With no dictionary on the phone, the
 * FAQs' own text splits ぷらすちっくけーす into two words and finds most of a mistyped one.
 */
export function knownPieces(vocabulary: Vocabulary, kana: string): string[] {
  const fields = Object.values(vocabulary.fields);
  const isKnown = (piece: string): boolean => fields.some((field) => containsText(field, piece));
  if (isKnown(kana)) return [kana];
  const pieces: string[] = [];
  let start = 0;
  while (start + SHORTEST_PIECE <= kana.length) {
    let end = start + SHORTEST_PIECE - 1;
    while (end < kana.length && isKnown(kana.slice(start, end + 1))) end++;
    const isPiece = end - start >= SHORTEST_PIECE && !NEVER_FIRST.includes(kana.charAt(start));
    if (isPiece) pieces.push(kana.slice(start, end));
    start = isPiece ? end : start + 1;
  }
  return pieces;
}
