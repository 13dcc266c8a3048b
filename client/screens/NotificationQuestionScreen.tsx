import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatTime } from "@core/calendar/format";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { TabHeader } from "@/components/Header";
import { Menu, MenuRow } from "@/components/Menu";
import { ScrollScreen } from "@/components/ScrollScreen";
import { useText } from "@/hooks/useText";
import { settingsText } from "@/locales/settings";
import { askPermission, useAlertsStore } from "@/store/alertsStore";
import { DEFAULT_ALERT_SETTINGS } from "@/store/records";
import { finishSetup } from "@/store/setupStore";

export function NotificationQuestionScreen(): ReactElement {
  const text = useText(settingsText);
  const unsupported = useAlertsStore((state) => state.permission === "unsupported");
  const [asking, setAsking] = useState(false);

  async function allow(): Promise<void> {
    setAsking(true);
    try {
      await askPermission();
    } finally {
      finishSetup();
    }
  }

  return (
    <ScrollScreen>
      <TabHeader title={text.question.title} />
      <AppText color="secondary">{text.question.body}</AppText>
      <Menu>
        <MenuRow
          icon="moon"
          label={text.dayBefore}
          detail={formatTime(DEFAULT_ALERT_SETTINGS.dayBeforeTime)}
        />
        <MenuRow
          icon="sunrise"
          label={text.sameDay}
          detail={formatTime(DEFAULT_ALERT_SETTINGS.sameDayTime)}
        />
      </Menu>
      <AppText variant="note" color="secondary">
        {text.question.hint}
      </AppText>
      {unsupported && <Banner tone="info" icon="smartphone" text={text.phoneOnly} />}
      <View style={styles.actions}>
        <Button icon="bell" label={text.allow} busy={asking} onPress={allow} />
        <Button kind="neutral" label={text.question.later} onPress={finishSetup} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: "flex-end", gap: 8, paddingTop: 12 },
});
