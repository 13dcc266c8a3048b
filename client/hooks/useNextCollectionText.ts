import { useCallback } from "react";

import { nextCollection } from "@core/calendar/collections";
import { formatDay } from "@core/calendar/format";
import type { WasteType } from "@core/content/types";
import { daysBetween } from "@core/dates";

import { collectionText } from "@/locales/collection";

import { useContent } from "./useContent";
import { useLanguage } from "./useText";
import { useWallClock } from "./useWallClock";

export interface NextCollectionText {
  /** Whether `text` is a date, which wants a label, or a reason, which stands alone. */
  dated: boolean;
  /** "Mon, Jan 11 · in 5 days", or "Book in advance". */
  text: string;
  /** "Next collection: Mon, Jan 11 · in 5 days", or "Book in advance". */
  sentence: string;
}

/** Words for when a type next goes out in the resident's area. They follow the clock. */
export function useNextCollectionText(): (type: WasteType) => NextCollectionText {
  const content = useContent();
  const now = useWallClock();
  const language = useLanguage();
  return useCallback(
    (type) => {
      const words = collectionText[language];
      const next = nextCollection(content, type, now);
      if (next.kind !== "date")
        return { dated: false, text: words[next.kind], sentence: words[next.kind] };
      const parts = [formatDay(next.date, language), words.inDays(daysBetween(now.day, next.date))];
      const text = [...parts, ...(next.byBooking ? [words.byBooking] : [])].join(" · ");
      return { dated: true, text, sentence: words.nextCollectionIs(text) };
    },
    [content, now, language],
  );
}
