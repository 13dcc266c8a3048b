import { AppState } from "react-native";

import { networkService } from "@/services/networkService";

import { loadContent } from "./contentStore";
import { followDevice } from "./deviceStore";
import { followOtherTabs, loadRecords, retryUnsavedRecords } from "./recordsStore";
import { refreshAfresh, refreshContent, useRefreshStore } from "./refreshStore";

/** Reads what the first screen needs. Resolves to whether the records could be read. */
export async function loadStoredState(): Promise<boolean> {
  if (!(await loadRecords())) return false;
  await loadContent();
  return true;
}

/** Calls `listener` whenever the app returns to the foreground. Returns how to stop. */
export function onResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

/** Keeps the clock current while the app runs. Returns how to stop. */
export function keepTime(): () => void {
  let stopClock = followDevice();
  const stopResumes = onResume(() => {
    // Timers sleep with the app, so the pending one may be days late.
    stopClock();
    stopClock = followDevice();
  });
  return () => {
    stopClock();
    stopResumes();
  };
}

/** Keeps the records and the content current while the app runs. Returns how to stop. */
export function keepCurrent(): () => void {
  void refreshContent();
  const stopResumes = onResume(() => {
    retryUnsavedRecords();
    void refreshAfresh();
  });
  const stopNetwork = networkService.watch((connected) => {
    const reconnected = connected && !useRefreshStore.getState().connected;
    useRefreshStore.setState({ connected });
    if (reconnected) void refreshAfresh();
  });
  const stopOtherTabs = followOtherTabs(loadContent);
  return () => {
    stopResumes();
    stopNetwork();
    stopOtherTabs();
  };
}
