import { useCallback, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Time } from "@core/dates";

import { AppText } from "@/components/AppText";
import { useText } from "@/hooks/useText";
import { settingsText } from "@/locales/settings";
import type { UserSettings } from "@/store/records";
import { updateSettings } from "@/store/recordsStore";

import { SwitchRow } from "./SwitchRow";
import { TimeField } from "./TimeField";

interface AlertRowProps {
  kind: "dayBefore" | "sameDay";
  settings: UserSettings;
  /** A warning under the time. */
  children?: ReactNode;
}

/** One of the two alerts: its switch and its time. */
export function AlertRow({ kind, settings, children }: AlertRowProps): ReactElement {
  const text = useText(settingsText);
  const setTime = useCallback((time: Time) => updateSettings({ [`${kind}Time`]: time }), [kind]);
  return (
    <View style={styles.alert}>
      <SwitchRow
        label={text[kind]}
        icon={kind === "dayBefore" ? "moon" : "sunrise"}
        value={settings[`${kind}Enabled`]}
        onChange={(on) => updateSettings({ [`${kind}Enabled`]: on })}
      />
      <View style={styles.time}>
        <AppText color="secondary">{text.time}</AppText>
        <TimeField label={text[`${kind}Time`]} value={settings[`${kind}Time`]} onChange={setTime} />
      </View>
      <View aria-live="polite">{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { paddingBottom: 4 },
  time: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
    paddingBottom: 8,
  },
});
