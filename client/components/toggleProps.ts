import { Platform, type AccessibilityProps } from "react-native";

/** Says whether a button is on. Browsers want `aria-pressed`, which phones do not know. */
export function toggleProps(on: boolean): AccessibilityProps {
  return { [Platform.OS === "web" ? "aria-pressed" : "aria-selected"]: on };
}
