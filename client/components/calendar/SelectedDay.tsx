import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Day } from "@core/dates";

import { RADIUS } from "@/constants/layout";
import { afterPaint } from "@/hooks/afterPaint";

import { DayCard } from "./DayCard";

export interface SelectedDayProps {
  date: Day;
  /** Brings the card into sight, once it is drawn. */
  reveal?: (card: View) => void;
}

/** The card of the month's selected day. On a small phone it is below the fold. */
export function SelectedDay({ date, reveal }: SelectedDayProps): ReactElement {
  const card = useRef<View>(null);
  useEffect(() => reveal && afterPaint(() => card.current && reveal(card.current)), [reveal, date]);
  return (
    <View ref={card} collapsable={false} tabIndex={-1} style={styles.focusRing}>
      <DayCard testID="selected-day" date={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  focusRing: { borderRadius: RADIUS.card },
});
