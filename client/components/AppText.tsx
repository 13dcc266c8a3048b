import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/colors";
import { textSize } from "@/constants/layout";
import { useColors } from "@/hooks/useTheme";

import { Words } from "./elements";
import type { WordsProps } from "./elements.types";
import { inked } from "./paint";

export interface AppTextProps extends WordsProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  /** Makes it a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  color = "text",
  heading,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Words
      {...(heading && { role: "heading", "aria-level": heading })}
      style={[styles.text, variants[variant], inked(colors[color]), style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  tabTitle: { ...textSize(28, 36), fontWeight: "800" },
  title: { ...textSize(24, 32), fontWeight: "800" },
  section: { ...textSize(18, 26), fontWeight: "700" },
  row: { ...textSize(16), fontWeight: "600" },
  body: textSize(16, 26),
  label: { ...textSize(14), fontWeight: "700" },
  note: textSize(13, 19),
  tag: { ...textSize(13), fontWeight: "700" },
  tiny: { ...textSize(11, 14), fontWeight: "600" },
});

const styles = StyleSheet.create({
  // In a row, text would otherwise run off the screen instead of wrapping.
  text: { flexShrink: 1, maxWidth: "100%" },
});
