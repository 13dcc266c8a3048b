import type { ScrollView, View } from "react-native";

import { GUTTER } from "@/constants/layout";

const topOf = (element: Element): number => element.getBoundingClientRect().top;

/** Scrolls as far towards a day's card as keeps its heading, and the keyboard's focus, in sight. */
export function scrollToCard(scroller: ScrollView, card: View, animated: boolean): void {
  const page: Element = scroller.getInnerViewNode();
  const focusedDay = page.querySelector<HTMLElement>("[aria-pressed=true]:focus-visible");
  const kept = focusedDay ?? (card as unknown as HTMLElement);
  if (document.querySelector(":focus-visible")) kept.focus({ preventScroll: true });
  scroller.scrollTo({ y: topOf(kept) - topOf(page) - GUTTER, animated });
}
