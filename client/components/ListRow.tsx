import { useFlashListContext } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { View, type ViewProps } from "react-native";

import { rowNumberProps } from "./rowOrder";

interface ListRowProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** What FlashList puts around each row. */
export function ListRow({ index, onLayout, ...rest }: ListRowProps): ReactElement {
  const list = useFlashListContext();
  return (
    <View
      {...rest}
      {...rowNumberProps(index)}
      // A measurement can arrive after the list has lost this row, and FlashList would throw.
      onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)}
    />
  );
}
