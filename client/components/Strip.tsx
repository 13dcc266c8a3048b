import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** A line of buttons that scrolls sideways, and takes taps while the keyboard is open. */
export function Strip(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
