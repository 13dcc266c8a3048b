import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Box, Words } from "@/components/elements";
import { Picture, type PictureName } from "@/components/Icon";
import { OfflineBar } from "@/components/OfflineBar";
import { inked } from "@/components/paint";
import { Touchable } from "@/components/Touchable";
import { UnreadDot } from "@/components/UnreadDot";
import { COLUMN, RADIUS } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { makeStyles, useColors } from "@/hooks/useTheme";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { commonText } from "@/locales/common";

import { TAB_NAMES, TAB_SLUGS, type TabName } from "./routes";

const TAB_ICONS: Record<TabName, PictureName> = {
  HomeTab: "calendar",
  DictionaryTab: "search",
  GuideTab: "book",
  MoreTab: "ellipsis-horizontal",
};

/** As in the systems' own tab bars, labels grow only as far as four fit side by side. */
const MAX_LABEL_SCALE = 1.2;

interface TabBarProps {
  current: TabName;
  onOpen: (tab: TabName) => void;
}

export function TabBar({ current, onOpen }: TabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const text = useText(commonText);
  const unread = useUnreadCount();
  const insets = useSafeAreaInsets();

  return (
    <>
      <OfflineBar />
      <Box
        role="navigation"
        aria-label={text.menu}
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        <Box role="tablist" style={styles.tabs}>
          {TAB_NAMES.map((tab) => {
            const selected = tab === current;
            const color = selected ? colors.accent : colors.muted;
            const hasNews = tab === "MoreTab" && unread > 0;
            return (
              <Touchable
                key={tab}
                testID={`tab-${TAB_SLUGS[tab]}`}
                // VoiceOver announces nothing for the role "tab".
                role={Platform.OS === "ios" ? "button" : "tab"}
                aria-selected={selected}
                aria-label={hasNews ? `${text.tabs[tab]}, ${text.unread(unread)}` : text.tabs[tab]}
                style={styles.tab}
                onPress={() => onOpen(tab)}
              >
                <Box style={[styles.pill, selected && styles.selectedPill]}>
                  <Picture name={TAB_ICONS[tab]} size={22} color={color} />
                </Box>
                {hasNews && <UnreadDot style={styles.dot} />}
                <Words maxFontSizeMultiplier={MAX_LABEL_SCALE} style={[styles.label, inked(color)]}>
                  {text.tabs[tab]}
                </Words>
              </Touchable>
            );
          })}
        </Box>
      </Box>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { ...COLUMN, flexDirection: "row", paddingHorizontal: 0 },
  tab: { position: "relative", flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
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
