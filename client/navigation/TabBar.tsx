import Ionicons from "@expo/vector-icons/Ionicons";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Platform, Text, View } from "react-native";

import { OfflineBar } from "@/components/OfflineBar";
import { Touchable } from "@/components/Touchable";
import { UnreadDot } from "@/components/UnreadDot";
import { COLUMN, RADIUS } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { makeStyles, useColors } from "@/hooks/useTheme";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { commonText } from "@/locales/common";

import { TAB_SLUGS, type TabName } from "./routes";

const TAB_ICONS: Record<TabName, keyof typeof Ionicons.glyphMap> = {
  HomeTab: "calendar",
  DictionaryTab: "search",
  GuideTab: "book",
  MoreTab: "ellipsis-horizontal",
};

/** As in the systems' own tab bars, labels grow only as far as four fit side by side. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const text = useText(commonText);
  const unread = useUnreadCount();

  function open(route: (typeof state.routes)[number]): void {
    // The tab's stack listens for this, and returns to its first screen on a second tap.
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <>
      <OfflineBar />
      <View
        role="navigation"
        aria-label={text.menu}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const tab = route.name as TabName;
            const selected = index === state.index;
            const color = selected ? colors.accent : colors.muted;
            const hasNews = tab === "MoreTab" && unread > 0;
            return (
              <Touchable
                key={route.key}
                testID={`tab-${TAB_SLUGS[tab]}`}
                // VoiceOver announces nothing for the role "tab".
                role={Platform.OS === "ios" ? "button" : "tab"}
                aria-selected={selected}
                aria-label={hasNews ? `${text.tabs[tab]}, ${text.unread(unread)}` : text.tabs[tab]}
                style={styles.tab}
                onPress={() => open(route)}
              >
                <View aria-hidden style={[styles.pill, selected && styles.selectedPill]}>
                  <Ionicons name={TAB_ICONS[tab]} size={22} color={color} />
                </View>
                {hasNews && <UnreadDot style={styles.dot} />}
                <Text maxFontSizeMultiplier={MAX_LABEL_SCALE} style={[styles.label, { color }]}>
                  {text.tabs[tab]}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { ...COLUMN, flexDirection: "row", paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  pill: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
  },
  selectedPill: { backgroundColor: colors.accentTint },
  dot: { position: "absolute", top: 6, left: "50%", marginLeft: 12 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700", textAlign: "center" },
}));
