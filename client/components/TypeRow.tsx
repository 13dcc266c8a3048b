import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { ShownWasteType } from "@core/content/areaContent";

import type { ColorName } from "@/constants/colors";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLargeText } from "@/hooks/useLargeText";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { Touchable } from "./Touchable";
import { TypeTile } from "./TypeTile";

interface TypeRowProps {
  type: ShownWasteType;
  /** A deadline or a date. It drops below the name when the two do not fit side by side. */
  detail?: string;
  detailColor?: ColorName;
  size?: keyof typeof SIZES;
  style?: StyleProp<ViewStyle>;
}

const SIZES = {
  small: { tile: 30, name: "label", detail: "note" },
  medium: { tile: 40, name: "row", detail: "note" },
  large: { tile: 48, name: "section", detail: "label" },
} as const;

/** A waste type that opens its page in the Guide. */
export function TypeRow({
  type,
  detail,
  detailColor = "secondary",
  size = "medium",
  style,
}: TypeRowProps): ReactElement {
  const navigation = useAppNavigation();
  const largeText = useLargeText();
  const look = SIZES[size];
  return (
    <Touchable
      style={[styles.row, style]}
      onPress={() => navigation.navigate("WasteType", { typeId: type.id })}
    >
      <TypeTile type={type} size={largeText ? SIZES.small.tile : look.tile} />
      <Box style={styles.texts}>
        <Box style={styles.names}>
          <AppText variant={look.name}>{type.name}</AppText>
          {type.originalName && (
            <AppText variant="note" color="secondary">
              {type.originalName}
            </AppText>
          )}
        </Box>
        {!!detail && (
          <AppText variant={look.detail} color={detailColor}>
            {detail}
          </AppText>
        )}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 4 },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  names: { flexShrink: 1, maxWidth: "100%" },
});
