import type { Time } from "@core/dates";

export interface TimeFieldProps {
  label: string;
  value: Time;
  /** Must keep its identity: Android reopens its dialog whenever a callback changes. */
  onChange: (time: Time) => void;
}
