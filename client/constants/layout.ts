import { Platform, type TextStyle, type ViewStyle } from "react-native";

export const RADIUS = { chip: 8, button: 12, field: 16, card: 20, hero: 24 };
export const GUTTER = 20;
export const MIN_TARGET = 44;

/** The centred column that holds a screen's content. */
export const COLUMN = {
  width: "100%",
  maxWidth: 640,
  alignSelf: "center",
  paddingHorizontal: GUTTER,
} satisfies ViewStyle;

/** Phones scale text by themselves. Browsers do so only for sizes in `rem`. */
export function textSize(size: number, lineHeight = Math.round(size * 1.4)): TextStyle {
  if (Platform.OS !== "web") return { fontSize: size, lineHeight };
  return {
    fontSize: `${size / 16}rem`,
    lineHeight: `${lineHeight / 16}rem`,
  } as unknown as TextStyle;
}
