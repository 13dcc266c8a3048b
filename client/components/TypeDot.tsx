import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Box } from "./elements";
import { filled } from "./paint";

interface TypeDotProps {
  color: string;
  /** Sets it off from a filled background. */
  ringed?: boolean;
}

export function TypeDot({ color, ringed }: TypeDotProps): ReactElement {
  return <Box style={[styles.dot, ringed && styles.ringed, filled(color)]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: 5 },
  ringed: { boxShadow: "0 0 0 1.5px #FFFFFF" },
});
