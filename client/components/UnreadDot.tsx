import type { ReactElement } from "react";

import { makeStyles } from "@/hooks/useTheme";

import { Box } from "./elements";
import type { BoxProps } from "./elements.types";

/** The control that holds it says "unread" in its label. */
export function UnreadDot({ style }: Pick<BoxProps, "style">): ReactElement {
  const styles = useStyles();
  return <Box testID="unread-dot" style={[styles.dot, style]} />;
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger },
}));
