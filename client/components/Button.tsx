import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { ColorName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { filled } from "./paint";
import { Touchable, type TouchableProps } from "./Touchable";

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  /** Shows a spinner in place of the icon. */
  busy?: boolean;
}

const KINDS = {
  primary: { fill: "hero", ink: "onHero" },
  secondary: { fill: "accentTint", ink: "accent" },
  neutral: { fill: "track", ink: "text" },
  danger: { fill: "dangerTint", ink: "danger" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export function Button({
  label,
  icon,
  kind = "primary",
  busy,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable aria-busy={busy} style={[styles.button, filled(colors[fill]), style]} {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <AppText variant="row" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADIUS.button,
  },
  label: { textAlign: "center" },
});
