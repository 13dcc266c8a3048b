import type { ReactElement, ReactNode, Ref } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { usePullToRefresh } from "@/hooks/usePullToRefresh";

import { COLUMN_OF_PARTS, Screen } from "./Screen";

interface ScrollScreenProps {
  children: ReactNode;
  /** Pulling down checks the city's server. */
  refreshable?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen that scrolls as a whole, with its children in the centred column. */
export function ScrollScreen({ refreshable, ...scrollProps }: ScrollScreenProps): ReactElement {
  const pull = usePullToRefresh();
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshable ? <RefreshControl {...pull} /> : undefined}
        {...scrollProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_OF_PARTS, flexGrow: 1, paddingBottom: 24 },
});
