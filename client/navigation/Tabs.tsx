import { useCallback, useContext, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Box } from "@/components/elements";
import { ContentContext } from "@/hooks/useContent";
import { deviceService } from "@/services/deviceService";

import { FirstFrame } from "./FirstFrame";
import { TabsNavigator } from "./Navigators";

export interface TabsProps {
  /** Starts on Home, whatever link opened the app. */
  atHome: boolean;
  launching: boolean;
}

/** The four tabs. Their navigators cost more than Home does, so a launch draws Home first. */
export function Tabs({ atHome, launching }: TabsProps): ReactElement {
  const hasContent = useContext(ContentContext) !== null;
  const [standingIn, setStandingIn] = useState(
    () => launching && hasContent && !deviceService.wasOpenedByLink(),
  );
  const standDown = useCallback(() => setStandingIn(false), []);
  return (
    <Box style={styles.tabs}>
      {!(standingIn && launching) && <TabsNavigator atHome={atHome} onMounted={standDown} />}
      {standingIn && hasContent && <FirstFrame />}
    </Box>
  );
}

const styles = StyleSheet.create({
  tabs: { position: "relative", flex: 1 },
});
