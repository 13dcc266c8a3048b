import { cached } from "../collections";

// The few things that the workbook reader does not give are read straight from the XML.

/** Every opening tag of that name. */
export const tags = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\s(?:"[^"]*"|[^">])*>`, "g")) ?? [];

/** Every element of that name, whole. They must not nest. */
export const elements = (xml: string, name: string): string[] =>
  xml.match(
    new RegExp(`<(?:\\w+:)?${name}(?:\\s[^<>]*)?(?:/>|(?<!/)>.*?</(?:\\w+:)?${name}>)`, "gs"),
  ) ?? [];

const attributePatterns = new Map<string, RegExp>();

export function attribute(tag: string, name: string): string {
  const pattern = cached(
    attributePatterns,
    name,
    () => new RegExp(`(?:^|\\s)${name}=(?:"([^"]*)|'([^']*))`),
  );
  const match = pattern.exec(tag);
  return match?.[1] ?? match?.[2] ?? "";
}
