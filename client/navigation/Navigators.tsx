import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from "@react-navigation/native";
import {
  useContext,
  useLayoutEffect,
  type ComponentProps,
  type ReactElement,
  type Ref,
} from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { OfflineBar } from "@/components/OfflineBar";
import { COLORS } from "@/constants/colors";
import { useText } from "@/hooks/useText";
import { SchemeContext } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";

import { SETUP_LINKING, TABS_LINKING } from "./linking";
import { navigationRef } from "./navigationRef";
import { TAB_NAMES, type TabName, type TabParams } from "./routes";
import { SetupStack, TabStack } from "./Stacks";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.page } },
};

interface TabsNavigatorProps {
  /** The link that opened the app is not followed: it may be what broke it. */
  atHome: boolean;
  /** Called before the first tab is painted, so that what stood in for it can go in that frame. */
  onMounted: () => void;
}

export function TabsNavigator({ atHome, onMounted }: TabsNavigatorProps): ReactElement {
  return (
    <Container
      ref={navigationRef as Ref<NavigationContainerRef<ParamListBase>>}
      linking={TABS_LINKING}
      initialState={atHome ? { routes: [{ name: "HomeTab" }] } : undefined}
    >
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <ConnectedTabBar {...props} onMounted={onMounted} />}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </Container>
  );
}

function ConnectedTabBar({
  state,
  navigation,
  onMounted,
}: BottomTabBarProps & Pick<TabsNavigatorProps, "onMounted">): ReactElement {
  useLayoutEffect(onMounted, [onMounted]);

  function open(tab: TabName): void {
    const target = state.routes[TAB_NAMES.indexOf(tab)]?.key;
    // The tab's stack listens for this, and returns to its first screen on a second tap.
    const event = navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(tab);
  }

  return <TabBar current={TAB_NAMES[state.index]!} onOpen={open} />;
}

export function SetupNavigator(): ReactElement {
  return (
    <SafeAreaView edges={["bottom"]} style={styles.fill}>
      <Container linking={SETUP_LINKING}>
        <SetupStack />
      </Container>
      <OfflineBar />
    </SafeAreaView>
  );
}

function Container(props: ComponentProps<typeof NavigationContainer<ParamListBase>>): ReactElement {
  const { appName } = useText(commonText);
  return (
    <NavigationContainer
      theme={THEMES[useContext(SchemeContext)]}
      documentTitle={{
        formatter: (options) => [options?.title, appName].filter(Boolean).join(" | "),
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
