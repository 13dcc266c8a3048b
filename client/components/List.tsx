import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { COLUMN, GUTTER } from "@/constants/layout";

interface ListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

// By default FlashList pins the visible row, and new top results would land above the screen.
const UNPINNED = { disabled: true };

/** A long list in the centred column. Change its `key` with the query to start again at the top. */
export function List<Row>(props: ListProps<Row>): ReactElement {
  return (
    <View style={styles.frame}>
      <FlashList
        contentContainerStyle={styles.content}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNPINNED}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, flex: 1, paddingHorizontal: 0 },
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
});
