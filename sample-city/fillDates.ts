import { format } from "date-fns/format";
import { ja } from "date-fns/locale/ja";
import { parseISO } from "date-fns/parseISO";

import type { Day } from "@core/dates";

/** `{{name}}` is the day as a sheet's date; `{{name:ja}}` and `{{name:en}}` spell it for prose. */
const PLACEHOLDER = /\{\{(\w+)(?::(ja|en))?\}\}/g;

function spell(day: Day, language: string | undefined): string {
  if (language === "ja") return format(parseISO(day), "M月d日（E）", { locale: ja });
  if (language === "en") return format(parseISO(day), "EEEE d MMMM");
  return day;
}

function fillLine(line: string, dates: Record<string, Day[]>): string[] {
  const name = [...line.matchAll(PLACEHOLDER)][0]?.[1];
  if (name === undefined) return [line];

  const days = dates[name];
  if (!days) throw new Error(`The sample's sheets use an unknown placeholder: {{${name}}}`);

  return days.flatMap((day) => {
    const filled = line.replace(PLACEHOLDER, (placeholder, found: string, language?: string) =>
      found === name ? spell(day, language) : placeholder,
    );
    return fillLine(filled, dates);
  });
}

/** Fills a sheet's placeholders. A line is repeated for each day that its placeholder stands for. */
export function fillDates(sheet: string, dates: Record<string, Day[]>): string {
  return sheet
    .split("\n")
    .flatMap((line) => fillLine(line, dates))
    .join("\n");
}
