import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { TabHeader } from "@/components/Header";
import { Menu, MenuRow } from "@/components/Menu";
import { ScrollScreen } from "@/components/ScrollScreen";
import { UnreadDot } from "@/components/UnreadDot";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useText } from "@/hooks/useText";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { commonText } from "@/locales/common";

export function MoreScreen(): ReactElement {
  const text = useText(commonText);
  const navigation = useAppNavigation();
  const { city } = useContent();
  const unreadCount = useUnreadCount();
  return (
    <ScrollScreen>
      <TabHeader title={text.screens.More} />
      <Menu>
        <MenuRow
          icon="help-circle"
          label={text.screens.Faq}
          onPress={() => navigation.navigate("Faq")}
        />
        <MenuRow
          icon="bell"
          label={text.screens.Notices}
          detail={unreadCount > 0 ? text.unread(unreadCount) : undefined}
          trailing={unreadCount > 0 && <UnreadDot />}
          onPress={() => navigation.navigate("Notices")}
        />
        <MenuRow
          icon="settings"
          label={text.screens.Settings}
          onPress={() => navigation.navigate("Settings")}
        />
      </Menu>
      {city && (
        <View style={styles.city}>
          <AppText variant="label" color="secondary">
            {city.name}
          </AppText>
          {!!city.attribution && (
            <AppText selectable variant="note" color="secondary">
              {city.attribution}
            </AppText>
          )}
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  city: { gap: 4, paddingHorizontal: 16, paddingTop: 8 },
});
