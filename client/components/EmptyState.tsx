import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useText } from "@/hooks/useText";
import { useColors } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} color="muted" />
      <AppText variant="section" aria-live="polite" style={styles.centred}>
        {title}
      </AppText>
      {!!hint && (
        <AppText color="secondary" style={styles.centred}>
          {hint}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const text = useText(commonText);
  const colors = useColors();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText color="secondary" style={styles.centred}>
        {label ?? text.loading}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingVertical: 24,
  },
  centred: { textAlign: "center" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 8,
    maxWidth: "100%",
  },
});
