import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

// Nothing moves until the system has said that it may.
const useMotionStore = create(() => ({ reduced: true }));
const report = (reduced: boolean): void => useMotionStore.setState({ reduced });

void AccessibilityInfo.isReduceMotionEnabled().then(report);
AccessibilityInfo.addEventListener("reduceMotionChanged", report);

export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.reduced);
}
