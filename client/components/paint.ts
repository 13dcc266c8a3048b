import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

/** A style for each colour is made once. An inline one would be worked out again on every draw. */
function painter<Style extends TextStyle>(describe: (color: string) => Style) {
  const made: Record<string, Style> = {};
  return (color: string): Style =>
    (made[color] ??= StyleSheet.create({ style: describe(color) }).style);
}

export const inked: (color: string) => TextStyle = painter((color) => ({ color }));

export const filled: (color: string) => ViewStyle = painter((backgroundColor) => ({
  backgroundColor,
}));
