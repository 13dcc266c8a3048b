import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TARGET } from "@/constants/layout";

import { PressArea } from "./elements";
import type { PressAreaProps } from "./elements.types";

export type TouchableProps = PressAreaProps;

/** Anything that can be tapped: a button by default, tall enough for a thumb, dimmed when pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  return (
    <PressArea
      role="button"
      style={[styles.target, style, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET },
  disabled: { opacity: 0.4 },
});
