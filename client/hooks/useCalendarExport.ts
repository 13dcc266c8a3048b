import { Platform } from "react-native";

import { printPages } from "@core/calendar/printPages";
import { feedPath } from "@core/content/feedPath";
import type { Month } from "@core/dates";

import { getContentSource } from "@/api/contentSource";
import { collectionText } from "@/locales/collection";
import { exportText } from "@/locales/export";
import { printService } from "@/services/printService";
import { showToast } from "@/store/toastStore";

import { useContent } from "./useContent";
import { useLanguage } from "./useText";

export interface Feed {
  address: string;
  links: { kind: "webcal" | "google"; url: string }[];
}

/** Ways to put these months on paper. `sharePdf` is absent where the platform has none. */
export function usePrinting(months: Month[]): { print: () => void; sharePdf?: () => void } {
  const content = useContent();
  const language = useLanguage();
  const using = (send: (html: string) => Promise<void>) => (): void => {
    const html = printPages(content, months, language, collectionText[language]);
    send(html).catch(() => showToast("error", exportText[language].failed));
  };
  return {
    print: using(printService.print),
    sharePdf: printService.sharePdf && using(printService.sharePdf),
  };
}

/** The area's calendar feed, or `null` when the city publishes none. */
export function useFeed(): Feed | null {
  const { calendarFeeds, area } = useContent();
  const source = getContentSource();
  if (!calendarFeeds || !area || !source) return null;
  const address = `${source.baseUrl}/${feedPath(area.id)}`;
  const webcal = address.replace(/^https?:/i, "webcal:");
  const links: Feed["links"] = [
    { kind: "webcal", url: webcal },
    {
      kind: "google",
      url: `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcal)}`,
    },
  ];
  // Android has no app of its own that answers webcal links.
  return { address, links: Platform.OS === "android" ? links.slice(1) : links };
}
