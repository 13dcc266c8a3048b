import type { ReactElement } from "react";
import { Platform, Pressable, StyleSheet, Switch, View } from "react-native";

import { MenuRow, type MenuRowProps } from "@/components/Menu";
import { useColors } from "@/hooks/useTheme";

interface SwitchRowProps extends Pick<MenuRowProps, "label" | "detail" | "icon"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Screen readers and keyboards use the switch itself; a thumb can land anywhere on the row. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const isWeb = Platform.OS === "web";
  const control = (
    // In a browser the switch's click would also reach the row, and undo itself.
    <View {...(isWeb && { onClick: (event: Event) => event.stopPropagation() })}>
      <Switch
        aria-label={row.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.muted, true: colors.accent }}
        thumbColor={colors.onHero}
        {...(isWeb && { activeThumbColor: colors.onHero, style: styles.webSwitch })}
      />
    </View>
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <MenuRow {...row} trailing={control} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  webSwitch: { width: 48, height: 24 },
});
