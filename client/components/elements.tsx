import type { ComponentType, ReactElement } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import type { BoxProps, PressAreaProps, WordsProps } from "./elements.types";

export const Box: ComponentType<BoxProps> = View;

export function Words({ link, ...rest }: WordsProps): ReactElement {
  return <Text {...(link && { role: "link", onPress: link.open })} {...rest} />;
}

export function PressArea({ style, ...rest }: PressAreaProps): ReactElement {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
