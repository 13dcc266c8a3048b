import type { ReactElement } from "react";

import { RADIUS } from "@/constants/layout";
import { makeStyles } from "@/hooks/useTheme";

import { Box } from "./elements";
import type { BoxProps } from "./elements.types";

export function Card({ style, ...rest }: BoxProps): ReactElement {
  const styles = useStyles();
  return <Box style={[styles.card, style]} {...rest} />;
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
