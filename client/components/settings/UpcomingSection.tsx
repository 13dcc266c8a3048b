import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay, formatTime } from "@core/calendar/format";

import { AppText } from "@/components/AppText";
import { Menu, MenuRow } from "@/components/Menu";
import { Section } from "@/components/Section";
import { useLanguage, useText } from "@/hooks/useText";
import { settingsText } from "@/locales/settings";
import { useAlertsStore } from "@/store/alertsStore";

const SHOWN_COUNT = 4;

export function UpcomingSection(): ReactElement {
  const text = useText(settingsText);
  const language = useLanguage();
  const { permission, upcoming } = useAlertsStore();
  const blocked = permission === "denied" || permission === "canAsk";
  const last = upcoming.at(-1);

  function summary(): string {
    if (blocked) return text.upcomingBlocked;
    return last ? text.reach(formatDay(last.date, language)) : text.noUpcoming;
  }

  return (
    <Section title={text.upcoming}>
      <View testID="upcoming-alerts" style={styles.list}>
        {last && (
          <Menu>
            {upcoming.slice(0, SHOWN_COUNT).map(({ id, at, body }) => (
              <MenuRow
                key={id}
                testID="upcoming-alert"
                label={body}
                detail={`${formatDay(at.day, language)} ${formatTime(at.time)}`}
              />
            ))}
          </Menu>
        )}
        <AppText variant="note" color="secondary">
          {summary()}
        </AppText>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
