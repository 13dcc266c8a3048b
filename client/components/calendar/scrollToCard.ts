import type { ScrollView, View } from "react-native";

import { GUTTER } from "@/constants/layout";

/** React Native has this method, but its types leave it out. */
type Scroller = ScrollView & { getInnerViewRef(): View };

/** Scrolls as far towards a day's card as keeps its heading in sight. */
export function scrollToCard(scroller: ScrollView, card: View, animated: boolean): void {
  card.measureLayout((scroller as Scroller).getInnerViewRef(), (_left, top) =>
    scroller.scrollTo({ y: top - GUTTER, animated }),
  );
}
