import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { WasteType } from "@core/content/types";

import { inkOn } from "@/constants/colors";
import { TYPE_ICONS } from "@/constants/typeIcons";

import { Box } from "./elements";
import { Picture } from "./Icon";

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
    <Box aria-hidden style={[styles.tile, box]}>
      <Picture
        name={TYPE_ICONS[type.iconKey]}
        size={Math.round(size * 0.56)}
        color={inkOn(type.colorHex)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
