import type { Link } from "./link";
import { toHalfWidth } from "./width";

/** Editors type whichever of these their input method offers first, long-vowel marks included. */
const DASHES = /[‐-―−ーｰ─━]/g;
const GAP = "(?: ?- ?|[ .])";
const NUMBER = new RegExp(
  [
    String.raw`\+81${GAP}?(?:\(0\) ?)?\d{1,4}${GAP}?\d{1,4}${GAP}?\d{3,4}`,
    String.raw`\(0\d{1,4}\)${GAP}?\d{1,4}${GAP}?\d{3,4}`,
    String.raw`0\d{1,4} ?\(\d{1,4}\)${GAP}?\d{3,4}`,
    String.raw`0(?:120|570)-(?:\d{6}|\d{4}-\d\d)`,
    String.raw`0\d{1,4}${GAP}\d{1,4}${GAP}\d{3,4}`,
    String.raw`0\d{9,10}`,
  ].join("|"),
  "g",
);
/** Ten digits, or eleven for mobile, IP and 0800 numbers. */
const DIALLABLE = /^(?:0\d{9}|0[25-9]0\d{8})$/;
/** Only service numbers end in a group of under four digits. */
const PROPER_ENDING = /^\(?0(?:120|570|800|990)|\d{4}$/;

const LABEL_REACH = 24;
const PHONE = String.raw`(?:電話|でんわ|tel|phone|call|ダイヤル|℡|☎|📞)`;
const FAX = String.raw`(?:fax|facsimile|ファ[ッ]?ク(?:ス|シミリ)|ﾌｧｯ?ｸｽ|℻|📠)`;
const AFTER_LABEL = String.raw`(?:番号|専用|受付|number|no|is|at|to|us|on|[はで。\s.:()[\]【】])*$`;
const PHONE_LABEL = new RegExp(PHONE + AFTER_LABEL, "i");
const FAX_LABEL = new RegExp(String.raw`(?:${FAX}|\bf(?=[.:]))${AFTER_LABEL}`, "i");
const SHARED_LINE_LABEL = new RegExp(
  String.raw`${PHONE}(?:番号)?(?:[ ・/&、,兼]|and|or|および|及び|または|又は)*${FAX}${AFTER_LABEL}`,
  "i",
);
/** "(FAX)" after a number, unless it introduces the next one. */
const FAX_SUFFIX = new RegExp(String.raw`^ ?\(${FAX}(?:専用| only)?\)(?![ :]*\(?\d)`, "i");
const LIST_SEPARATOR = /^(?:[ ,、・/]|or|または|又は)+$/;
const LONGER_CODE_BEFORE = /(?:\d[-.]?|[〒¥￥$] ?)$/;
const LONGER_CODE_AFTER = /^(?:-?\d|円)/;

/**
 * Japanese phone numbers in running text, in order. Ten bare digits could be any reference
 * number, so they count only after a label, or when the whole text `isPhoneField`.
 */
export function findPhoneNumbers(text: string, isPhoneField = false): Link[] {
  const plain = toHalfWidth(text).replace(DASHES, "-");
  const links: Link[] = [];
  let faxEnd: number | null = null;
  for (const { 0: written, index: start } of plain.matchAll(NUMBER)) {
    const end = start + written.length;
    const before = plain.slice(Math.max(0, start - LABEL_REACH), start);
    const after = plain.slice(end, end + LABEL_REACH);
    const digits = written.replace(/^\+81\D*0?/, "0").replace(/\D/g, "");
    if (!DIALLABLE.test(digits) || !PROPER_ENDING.test(written)) continue;
    if (LONGER_CODE_BEFORE.test(before) || LONGER_CODE_AFTER.test(after)) continue;

    const continuesFaxList: boolean =
      faxEnd !== null && LIST_SEPARATOR.test(plain.slice(faxEnd, start));
    const isSharedLine = SHARED_LINE_LABEL.test(before);
    faxEnd = continuesFaxList || (FAX_LABEL.test(before) && !isSharedLine) ? end : null;
    if (faxEnd !== null || FAX_SUFFIX.test(after)) continue;
    if (written === digits && !(isPhoneField || isSharedLine || PHONE_LABEL.test(before))) continue;

    const number = written.startsWith("+") ? `+81${digits.slice(1)}` : digits;
    links.push({ start, end, href: `tel:${number}` });
  }
  return links;
}
