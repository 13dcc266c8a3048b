import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type NavigationContainerRef,
  type ParamListBase,
} from "@react-navigation/native";
import { useContext, type ComponentProps, type ReactElement, type Ref } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { OfflineBar } from "@/components/OfflineBar";
import { COLORS } from "@/constants/colors";
import { useText } from "@/hooks/useText";
import { SchemeContext } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";

import { SETUP_LINKING, TABS_LINKING } from "./linking";
import { navigationRef } from "./navigationRef";
import { TAB_NAMES, type TabParams } from "./routes";
import { SetupStack, TabStack } from "./Stacks";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

const THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.page } },
};

/** With `atHome`, the link that opened the app is not followed: it may be what broke it. */
export function TabsNavigator({ atHome }: { atHome: boolean }): ReactElement {
  return (
    <Container
      ref={navigationRef as Ref<NavigationContainerRef<ParamListBase>>}
      linking={TABS_LINKING}
      initialState={atHome ? { routes: [{ name: "HomeTab" }] } : undefined}
    >
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <InertUnlessFocused>{children}</InertUnlessFocused>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </Container>
  );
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

/** A browser keeps a hidden tab in the page, where the keyboard could still reach it. */
function InertUnlessFocused({ children }: { children: ReactElement }): ReactElement {
  const inert = !useIsFocused();
  return (
    <View style={styles.fill} {...(Platform.OS === "web" && { inert })}>
      {children}
    </View>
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
