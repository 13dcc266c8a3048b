import { useMemo, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { enabledTypeIds } from "@core/alerts/alertTypes";
import { formatTime } from "@core/calendar/format";
import { findLateAlert } from "@core/calendar/lateAlert";

import { Banner } from "@/components/Banner";
import { Menu, MenuRow } from "@/components/Menu";
import { Section } from "@/components/Section";
import { useContent } from "@/hooks/useContent";
import { useText } from "@/hooks/useText";
import { collectionText } from "@/locales/collection";
import { settingsText } from "@/locales/settings";
import { canOpenExactAlarmSettings, openExactAlarmSettings } from "@/store/alertsStore";
import type { UserSettings } from "@/store/records";
import { updateSettings } from "@/store/recordsStore";

import { AlertRow } from "./AlertRow";
import { PermissionNotice } from "./PermissionNotice";
import { SwitchRow } from "./SwitchRow";

/** How late Android may deliver an alarm that is not exact. */
const ANDROID_DELAY_MINUTES = 60;

export function AlertsSection({ settings }: { settings: UserSettings }): ReactElement {
  const text = useText(settingsText);
  return (
    <Section title={text.alerts}>
      <PermissionNotice />
      <Menu>
        <AlertRow kind="dayBefore" settings={settings} />
        <AlertRow kind="sameDay" settings={settings}>
          {settings.sameDayEnabled && <DeadlineWarning settings={settings} />}
        </AlertRow>
        <SwitchRow
          label={text.urgentPush}
          detail={text.urgentPushHint}
          icon="alert-triangle"
          value={settings.urgentPushEnabled}
          onChange={(urgentPushEnabled) => updateSettings({ urgentPushEnabled })}
        />
        {canOpenExactAlarmSettings && (
          <MenuRow
            label={text.exactAlarms}
            detail={text.exactAlarmsHint}
            icon="clock"
            onPress={() => void openExactAlarmSettings()}
          />
        )}
      </Menu>
    </Section>
  );
}

function DeadlineWarning({ settings }: { settings: UserSettings }): ReactElement | null {
  const text = useText(settingsText);
  const { listSeparator } = useText(collectionText);
  const content = useContent();
  const late = useMemo(() => {
    const delay = Platform.OS === "android" ? ANDROID_DELAY_MINUTES : 0;
    return findLateAlert(content, enabledTypeIds(content, settings), settings.sameDayTime, delay);
  }, [content, settings]);
  if (!late) return null;
  return (
    <View style={styles.warning}>
      <Banner
        testID="deadline-warning"
        text={text.late[late.kind](formatTime(late.deadline))}
        detail={late.typeNames.join(listSeparator)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { paddingBottom: 8 },
});
