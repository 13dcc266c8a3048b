import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { makeStyles } from "@/hooks/useTheme";

/** The control that holds it says "unread" in its label. */
export function UnreadDot({ style }: Pick<ViewProps, "style">): ReactElement {
  const styles = useStyles();
  return <View testID="unread-dot" style={[styles.dot, style]} />;
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger },
}));
