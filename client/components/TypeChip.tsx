import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ShownWasteType } from "@core/content/areaContent";

import { tintOf } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { filled } from "./paint";
import { TypeDot } from "./TypeDot";

/** A waste type's name on its colour. */
export function TypeChip({ type }: { type: ShownWasteType }): ReactElement {
  return (
    <Box style={[styles.chip, filled(tintOf(type.colorHex))]}>
      <TypeDot color={type.colorHex} />
      <Box style={styles.names}>
        <AppText variant="tag">{type.name}</AppText>
        {type.originalName && (
          <AppText variant="note" color="secondary">
            {type.originalName}
          </AppText>
        )}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.chip,
  },
  // The Japanese name drops to the next line whole.
  names: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 4,
  },
});
