import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, useSyncExternalStore, type ReactElement, type Ref } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { COLUMN, GUTTER } from "@/constants/layout";

import { ListRow } from "./ListRow";
import { putRowsInOrder } from "./rowOrder";

interface ListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

// By default FlashList pins the visible row, and new top results would land above the screen.
const UNPINNED = { disabled: true };
/** FlashList's default on phones. In a browser it is twice this, which slows every new list. */
const DRAW_DISTANCE = 250;
/** Tab would stop on a spare row from far away, and scroll the list back to it. */
const SPARE_ROWS = Platform.select({ web: 0 });
const BOTTOM_PADDING = 24;

/** A long list in the centred column. Change its `key` with the query to start again at the top. */
export function List<Row>(props: ListProps<Row>): ReactElement {
  const paddingBottom = BOTTOM_PADDING + useSyncExternalStore(onKeyboardChange, keyboardInset);
  const frame = useRef<View>(null);
  return (
    <View ref={frame} style={styles.frame}>
      <FlashList
        CellRendererComponent={ListRow}
        onCommitLayoutEffect={() => putRowsInOrder(frame.current)}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        drawDistance={DRAW_DISTANCE}
        maxItemsInRecyclePool={SPARE_ROWS}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNPINNED}
        {...props}
      />
    </View>
  );
}

/**
 * iOS makes room itself, through `automaticallyAdjustKeyboardInsets`. Android draws edge to edge
 * and no longer shrinks the window, so a short list could not be scrolled out from under the keys.
 */
function keyboardInset(): number {
  return Platform.OS === "android" ? (Keyboard.metrics()?.height ?? 0) : 0;
}

function onKeyboardChange(listener: () => void): () => void {
  const shown = Keyboard.addListener("keyboardDidShow", listener);
  const hidden = Keyboard.addListener("keyboardDidHide", listener);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, flex: 1, paddingHorizontal: 0 },
});
