import type { ScrollView, View } from "react-native";

import { GUTTER } from "@/constants/layout";

const topOf = (element: Element): number => element.getBoundingClientRect().top;

/** Scrolls as far towards a day's card as keeps its heading, and the keyboard's focus, in sight. */
export function scrollToCard(scroller: ScrollView, card: View, animated: boolean): void {
  const page: Element = scroller.getInnerViewNode();
  const kept = page.querySelector(":focus-visible") ?? (card as unknown as Element);
  scroller.scrollTo({ y: topOf(kept) - topOf(page) - GUTTER, animated });
}
