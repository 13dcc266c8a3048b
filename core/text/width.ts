const FULL_WIDTH_ASCII = /[！-～]/g;
const FULL_WIDTH_TO_ASCII = 0xfee0;

/** Full-width ASCII as plain ASCII. Unlike NFKC, it keeps every character at its offset. */
export function toHalfWidth(text: string): string {
  return text
    .replace(FULL_WIDTH_ASCII, (wide) =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_TO_ASCII),
    )
    .replace(/\u3000/g, " ");
}
