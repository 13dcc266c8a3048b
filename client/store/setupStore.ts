import { create } from "zustand";

import { loadContent } from "./contentStore";
import { DEFAULT_ALERT_SETTINGS } from "./records";
import { updateRecords, updateSettings, useRecordsStore } from "./recordsStore";

export const useSetupStore = create(() => ({
  /** The step between choosing a first area and Home. */
  askingAboutNotifications: false,
}));

export async function chooseArea(areaId: string): Promise<void> {
  if (useRecordsStore.getState().settings) {
    updateSettings({ areaId });
  } else {
    const now = new Date().toISOString();
    useSetupStore.setState({ askingAboutNotifications: true });
    updateRecords(() => ({
      settings: {
        ...DEFAULT_ALERT_SETTINGS,
        areaId,
        alertTypeIds: [],
        seenTypeIds: [],
        pushToken: null,
        createdAt: now,
        updatedAt: now,
      },
    }));
  }
  await loadContent();
}

export function finishSetup(): void {
  useSetupStore.setState({ askingAboutNotifications: false });
}
