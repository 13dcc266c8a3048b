import type { ReactElement, ReactNode } from "react";

import { COLUMN } from "@/constants/layout";
import { makeStyles } from "@/hooks/useTheme";

import { Box } from "./elements";

export const COLUMN_OF_PARTS = { ...COLUMN, gap: 12, paddingTop: 16 };

interface ScreenProps {
  children: ReactNode;
}

/** A screen that holds its own list. Wrap what stands above the `List` in a `Column`. */
export function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Box role="main" style={styles.screen}>
      {children}
    </Box>
  );
}

/** The part of a screen that stays in place, such as a list's title and search field. */
export function Column({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return <Box style={styles.column}>{children}</Box>;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { ...COLUMN_OF_PARTS, paddingBottom: 8 },
}));
