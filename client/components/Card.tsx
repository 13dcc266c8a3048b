import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS } from "@/constants/layout";
import { makeStyles } from "@/hooks/useTheme";

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...rest} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: 16,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
