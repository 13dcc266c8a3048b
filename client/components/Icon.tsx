import { createContext, memo, useContext, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/useTheme";

import { Box } from "./elements";
import { Feather, Ionicons } from "./iconSets";

export type IconName = keyof typeof Feather.glyphMap;
export type PictureName = keyof typeof Ionicons.glyphMap;

/** Off in the first frame, where an icon would only wait for its font. */
export const IconsContext = createContext(true);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A control's icon. It is decoration: the label belongs to the control. */
export const Icon = memo(function Icon({ name, size = 20, color = "text" }: IconProps) {
  const colors = useColors();
  return (
    <Slot size={size} draw={() => <Feather name={name} size={size} color={colors[color]} />} />
  );
});

interface PictureProps {
  name: PictureName;
  size: number;
  color: string;
}

/** The solid icon of a tab, a waste type or a favourite. */
export const Picture = memo(function Picture(props: PictureProps) {
  return <Slot size={props.size} draw={() => <Ionicons {...props} />} />;
});

/** Keeps an icon's place while its font loads. */
function Slot({ size, draw }: { size: number; draw: () => ReactElement }): ReactElement {
  return (
    <Box aria-hidden style={[styles.slot, { width: size, height: size }]}>
      {useContext(IconsContext) && draw()}
    </Box>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: "center", justifyContent: "center" },
});
