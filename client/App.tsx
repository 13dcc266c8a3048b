import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import {
  SafeAreaProvider,
  SafeAreaView,
  initialWindowMetrics,
} from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { COLORS } from "@/constants/colors";
import { useAppLifecycle } from "@/hooks/useAppLifecycle";
import { SchemeContext } from "@/hooks/useTheme";
import { loadLaterScreens, useLaterScreens } from "@/navigation/later";
import { Root } from "@/navigation/Root";
import { rebuildContent } from "@/store/contentStore";
import { loadStoredState } from "@/store/lifecycle";

// Storage is read while React starts, not after it.
void loadStoredState();

/** Browsers report their insets only after a first frame, which would otherwise be empty. */
const NO_INSETS = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export default function App(): ReactElement {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const [restarted, setRestarted] = useState(false);
  const launching = useAppLifecycle(loadLaterScreens);

  async function restart(): Promise<void> {
    setRestarted(true);
    await rebuildContent();
  }

  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
        <SafeAreaView
          edges={["top", "left", "right"]}
          style={[styles.app, { backgroundColor: COLORS[scheme].page }]}
        >
          <StatusBar style="auto" />
          <ErrorBoundary onRestart={restart}>
            <Root atHome={restarted} launching={launching} />
            <Duties />
          </ErrorBoundary>
        </SafeAreaView>
      </SafeAreaProvider>
    </SchemeContext>
  );
}

function Duties(): ReactElement | null {
  const screens = useLaterScreens((state) => state.screens);
  return screens && <screens.AfterFirstScreen />;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
