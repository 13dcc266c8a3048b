import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ja } from "date-fns/locale/ja";

import type { Day, Time } from "../dates";
import type { Catalogue, Language } from "../language";
import { toLocalDate } from "./localDate";

const ENGLISH_PATTERNS = {
  short: "EEE, MMM d",
  spoken: "EEEE, MMMM d",
  monthAndDate: "MMM d",
  withYear: "MMM d, yyyy",
  month: "MMMM yyyy",
  weekday: "EEE",
};

export type DayStyle = keyof typeof ENGLISH_PATTERNS;

const PATTERNS: Catalogue<typeof ENGLISH_PATTERNS> = {
  en: ENGLISH_PATTERNS,
  ja: {
    short: "M月d日(EEE)",
    spoken: "M月d日 EEEE",
    monthAndDate: "M月d日",
    withYear: "yyyy年M月d日",
    month: "yyyy年M月",
    weekday: "EEE",
  },
};

export function formatDay(day: Day, language: Language, style: DayStyle = "short"): string {
  const locale = language === "ja" ? ja : enUS;
  return format(toLocalDate(day), PATTERNS[language][style], { locale });
}

/** `08:30` as people write it: `8:30`. */
export function formatTime(time: Time): string {
  return time.replace(/^0/, "");
}
