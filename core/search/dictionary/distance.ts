import { PLAIN_KANA } from "../kana";

const OTHER_MARK = 0.3;
const LONG_VOWEL = 0.25;
const SWAP = 0.7;
/** A given letter is likelier to be left out than to be struck by mistake. */
const OMISSION = 0.8;
const STRAY = 1;
const LONG_VOWELS = "ーあいうえお";

/** Whether one character added, dropped, changed or swapped with its neighbour makes them equal. */
export function isOneEditApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let start = 0;
  while (start < a.length && a.charCodeAt(start) === b.charCodeAt(start)) start++;
  let endA = a.length;
  let endB = b.length;
  while (endA > start && endB > start && a.charCodeAt(endA - 1) === b.charCodeAt(endB - 1)) {
    endA--;
    endB--;
  }
  if (endA - start <= 1 && endB - start <= 1) return true;
  return (
    endA === endB && endA - start === 2 && a[start] === b[start + 1] && a[start + 1] === b[start]
  );
}

/** An edit distance in which the slips that people often make cost less. */
export function spellingDistance(typed: string, meant: string): number {
  if (typed === meant) return 0;
  let twoBack: number[] = [];
  let oneBack: number[] = [];
  for (let i = 0; i <= typed.length; i++) {
    const row: number[] = [];
    const struck = typed.charAt(i - 1);
    for (let j = 0; j <= meant.length; j++) {
      const wanted = meant.charAt(j - 1);
      const isSwap = struck === meant[j - 2] && wanted === typed[i - 2];
      row[j] = Math.min(
        i + j === 0 ? 0 : Infinity,
        (oneBack[j] ?? Infinity) + (struck === "ー" ? LONG_VOWEL : STRAY),
        (row[j - 1] ?? Infinity) + (isLengthening(wanted) ? LONG_VOWEL : OMISSION),
        (oneBack[j - 1] ?? Infinity) + changeCost(struck, wanted),
        isSwap ? (twoBack[j - 2] ?? Infinity) + SWAP : Infinity,
      );
    }
    twoBack = oneBack;
    oneBack = row;
  }
  return oneBack[meant.length] ?? 0;
}

function isLengthening(kana: string): boolean {
  return kana === "ー" || kana === "う";
}

function changeCost(struck: string, wanted: string): number {
  if (struck === wanted) return 0;
  if ((PLAIN_KANA[struck] ?? struck) === (PLAIN_KANA[wanted] ?? wanted)) return OTHER_MARK;
  const isLongVowel =
    (struck === "ー" || wanted === "ー") &&
    LONG_VOWELS.includes(struck) &&
    LONG_VOWELS.includes(wanted);
  return isLongVowel ? LONG_VOWEL : STRAY;
}
