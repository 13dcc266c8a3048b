import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay, formatTime } from "@core/calendar/format";
import { wallClockAt } from "@core/clock";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { useContent } from "@/hooks/useContent";
import { useLanguage, useText } from "@/hooks/useText";
import { settingsText } from "@/locales/settings";
import { describeOutcome } from "@/locales/updates";
import { hasSucceeded, refreshContent, useRefreshStore } from "@/store/refreshStore";

export function ContentSection(): ReactElement {
  const text = useText(settingsText);
  const language = useLanguage();
  const { generatedAt, version, skippedCount, city } = useContent();
  const { activity, outcome } = useRefreshStore();
  const { day, time } = wallClockAt(Date.parse(generatedAt), city?.utcOffsetMinutes);
  const busy = activity !== "idle";
  const fine = busy || hasSucceeded(outcome);

  return (
    <Section title={text.content}>
      <Card style={styles.card}>
        <View>
          <AppText variant="row">{text.lastUpdate}</AppText>
          <AppText testID="content-version" variant="note" color="secondary">
            {`${formatDay(day, language, "withYear")} ${formatTime(time)} · ${text.version(version)}`}
          </AppText>
          {skippedCount > 0 && (
            <AppText variant="note" color="warning">
              {text.skipped(skippedCount)}
            </AppText>
          )}
        </View>
        <AppText
          testID="update-outcome"
          variant="label"
          color={fine ? "secondary" : "danger"}
          aria-live="polite"
        >
          {busy ? text.checking : outcome && describeOutcome(outcome, language)}
        </AppText>
        <Button
          kind="secondary"
          icon="refresh-cw"
          label={text.checkForUpdates}
          busy={busy}
          onPress={() => void refreshContent()}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
