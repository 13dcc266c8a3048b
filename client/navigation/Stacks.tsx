import { createStackNavigator } from "@react-navigation/stack";
import type { ComponentType, ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { TabHeader } from "@/components/Header";
import { NoContent } from "@/components/NoContent";
import { ScrollScreen } from "@/components/ScrollScreen";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { CalendarScreen } from "@/screens/CalendarScreen";
import { useContentStore } from "@/store/contentStore";
import { useRecordsStore } from "@/store/recordsStore";

import { FocusScope } from "./FocusScope";
import { later } from "./later";
import { DETAIL_NAMES, TAB_ROOTS, type ScreenName, type StackParams, type TabName } from "./routes";

const Stack = createStackNavigator<StackParams>();

const SCREENS = Object.fromEntries(
  [...Object.values(TAB_ROOTS), ...DETAIL_NAMES].map((name) => [
    name,
    name === "Calendar" ? CalendarScreen : later(name),
  ]),
) as Record<ScreenName, ComponentType<object>>;

export function TabStack({ route }: { route: { name: TabName } }): ReactElement {
  const text = useText(commonText);
  const hasContent = useContentStore((state) => state.content !== null);
  const hasArea = useRecordsStore((records) => records.settings !== null);
  if (hasContent) return <ScreenStack names={[TAB_ROOTS[route.name], ...DETAIL_NAMES]} />;
  // On a first launch, area setup waits here for the content that it needs.
  const isSetup = route.name === "HomeTab" && !hasArea;
  return (
    <FocusScope>
      <ScrollScreen>
        <TabHeader title={isSetup ? text.screens.Districts : text.screens[TAB_ROOTS[route.name]]} />
        <NoContent />
      </ScrollScreen>
    </FocusScope>
  );
}

export function SetupStack(): ReactElement {
  return <ScreenStack names={["Districts", "Areas"]} />;
}

function ScreenStack({ names }: { names: ScreenName[] }): ReactElement {
  const text = useText(commonText);
  const still = useReducedMotion() || Platform.OS === "web";
  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        title: text.screens[route.name],
        headerShown: false,
        animation: still ? "none" : "default",
        cardStyle: styles.card,
      })}
      screenLayout={({ children }) => <FocusScope>{children}</FocusScope>}
    >
      {names.map((name) => (
        <Stack.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  // Without this a browser gives the card no height, and a list in it draws every row.
  card: { flex: 1 },
});
