import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { WasteType } from "@core/content/types";

import { inkOn } from "@/constants/colors";
import { TYPE_ICONS } from "@/constants/typeIcons";

interface TypeTileProps {
  type: WasteType;
  size?: number;
}

/** A waste type's icon on its colour. */
export function TypeTile({ type, size = 40 }: TypeTileProps): ReactElement {
  const box = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: type.colorHex,
  };
  return (
    <View aria-hidden style={[styles.tile, box]}>
      <Ionicons
        name={TYPE_ICONS[type.iconKey]}
        size={Math.round(size * 0.56)}
        color={inkOn(type.colorHex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
