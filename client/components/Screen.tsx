import type { ReactElement, ReactNode, Ref } from "react";
import { RefreshControl, ScrollView, View } from "react-native";

import { COLUMN } from "@/constants/layout";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { makeStyles } from "@/hooks/useTheme";

interface ScreenProps {
  children: ReactNode;
}

/** A screen that holds its own list. Wrap what stands above the `List` in a `Column`. */
export function Screen({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="main" style={styles.screen}>
      {children}
    </View>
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

/** The part of a list screen that stays in place, such as its title and search field. */
export function Column({ children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return <View style={styles.column}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { ...COLUMN, gap: 12, paddingTop: 16, paddingBottom: 8 },
  scrolled: { flexGrow: 1, paddingBottom: 24 },
}));
