import { useState } from "react";
import type { RefreshControlProps } from "react-native";

import { describeOutcome } from "@/locales/updates";
import { currentLanguage } from "@/store/deviceStore";
import { hasSucceeded, refreshContent } from "@/store/refreshStore";
import { showToast } from "@/store/toastStore";

import { useColors } from "./useTheme";

/** Props for a `RefreshControl` that checks the city's server and says what came of it. */
export function usePullToRefresh(): RefreshControlProps {
  const { accent, card } = useColors();
  // Only a pull shows the spinner, not the checks that the app makes by itself.
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    const outcome = await refreshContent();
    setRefreshing(false);
    showToast(
      hasSucceeded(outcome) ? "success" : "error",
      describeOutcome(outcome, currentLanguage()),
    );
  }

  return {
    refreshing,
    onRefresh,
    tintColor: accent,
    colors: [accent],
    progressBackgroundColor: card,
  };
}
