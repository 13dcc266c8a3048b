import type { ReactElement, ReactNode, Ref } from "react";
import { RefreshControl, ScrollView } from "react-native";

import { COLUMN } from "@/constants/layout";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { makeStyles } from "@/hooks/useTheme";

import { Box } from "./elements";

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

interface ScrollScreenProps extends ScreenProps {
  /** Pulling down checks the city's server. */
  refreshable?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen that scrolls as a whole, with its children in the centred column. */
export function ScrollScreen({
  children,
  refreshable,
  ...scrollProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const pull = usePullToRefresh();
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={[styles.column, styles.scrolled]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshable ? <RefreshControl {...pull} /> : undefined}
        {...scrollProps}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** The part of a screen that stays in place, such as a list's title and search field. */
export function Column({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return <Box style={styles.column}>{children}</Box>;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { ...COLUMN, gap: 12, paddingTop: 16, paddingBottom: 8 },
  scrolled: { flexGrow: 1, paddingBottom: 24 },
}));
