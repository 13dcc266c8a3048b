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
      <AppText variant="tag">
        {type.name}
        {type.originalName && (
          <AppText variant="note" color="secondary">
            {` ${type.originalName}`}
          </AppText>
        )}
      </AppText>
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
});
