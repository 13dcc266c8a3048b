import { useCallback, useContext, useMemo, useState, type ReactElement } from "react";
import DateTimePickerModal from "react-native-modal-datetime-picker";

import { formatTime } from "@core/calendar/format";
import { makeTime, minutesOf } from "@core/dates";

import { Button } from "@/components/Button";
import { useLanguage, useText } from "@/hooks/useText";
import { SchemeContext } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";
import { settingsText } from "@/locales/settings";

import type { TimeFieldProps } from "./TimeField.types";

/** A time that opens the system's picker. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { cancel } = useText(commonText);
  const { confirmTime } = useText(settingsText);
  const language = useLanguage();
  const scheme = useContext(SchemeContext);
  const [open, setOpen] = useState(false);
  // In UTC: after a change of zone, Hermes and the picker would disagree about local time.
  const date = useMemo(() => new Date(Date.UTC(2024, 0, 10, 0, minutesOf(value))), [value]);
  const close = useCallback(() => setOpen(false), []);
  const confirm = useCallback(
    (picked: Date) => {
      setOpen(false);
      onChange(makeTime(picked.getUTCHours(), picked.getUTCMinutes()));
    },
    [onChange],
  );

  return (
    <>
      <Button
        kind="neutral"
        icon="clock"
        label={formatTime(value)}
        aria-label={`${label}, ${formatTime(value)}`}
        onPress={() => setOpen(true)}
      />
      <DateTimePickerModal
        mode="time"
        is24Hour
        timeZoneName="UTC"
        // iOS takes its 24-hour wheel from the locale.
        locale={language === "ja" ? "ja_JP" : "en_GB"}
        isVisible={open}
        date={date}
        isDarkModeEnabled={scheme === "dark"}
        confirmTextIOS={confirmTime}
        cancelTextIOS={cancel}
        onConfirm={confirm}
        onCancel={close}
      />
    </>
  );
}
