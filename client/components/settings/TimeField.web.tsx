import { useContext, useState, type ReactElement } from "react";

import { isTime } from "@core/dates";

import { MIN_TARGET, RADIUS } from "@/constants/layout";
import { SchemeContext, useColors } from "@/hooks/useTheme";

import type { TimeFieldProps } from "./TimeField.types";

/** The browser's own time field: the phones' picker draws nothing here. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const colors = useColors();
  const scheme = useContext(SchemeContext);
  // A half-typed time reads as empty. It is not saved, and leaving the field drops it.
  const [incomplete, setIncomplete] = useState(false);
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={incomplete ? "" : value}
      onChange={({ target }) => {
        setIncomplete(!isTime(target.value));
        if (isTime(target.value)) onChange(target.value);
      }}
      onBlur={() => setIncomplete(false)}
      style={{
        boxSizing: "border-box",
        minHeight: MIN_TARGET,
        maxWidth: "100%",
        padding: "0 12px",
        border: "none",
        borderRadius: RADIUS.button,
        font: "600 1rem system-ui, sans-serif",
        color: colors.text,
        backgroundColor: colors.track,
        colorScheme: scheme,
      }}
    />
  );
}
