import { create } from "zustand";
import { persist, type PersistStorage, type StorageValue } from "zustand/middleware";

import { deviceService } from "@/services/deviceService";
import { recordsService } from "@/services/recordsService";

import {
  NO_RECORDS,
  RECORDS_VERSION,
  parseRecords,
  type Records,
  type UserSettings,
} from "./records";

const STORAGE_KEY = "gomi-calendar.records";

interface RecordsStatus {
  phase: "loading" | "loaded" | "unreadable";
  /** The last write failed, so memory is ahead of the disk. */
  unsaved: boolean;
}

/** Kept apart from the records, where any change would be a write. */
export const useRecordsStatus = create<RecordsStatus>(() => ({ phase: "loading", unsaved: false }));

function isStoredRecords(json: unknown): json is StorageValue<Records> {
  const { state, version } = (json ?? {}) as Partial<StorageValue<unknown>>;
  return (
    typeof version === "number" &&
    typeof state === "object" &&
    state !== null &&
    "settings" in state
  );
}

const storage: PersistStorage<Records> = {
  getItem: (key) => recordsService.read(key, isStoredRecords),
  setItem: (key, value) =>
    recordsService.write(key, value).then(
      () => useRecordsStatus.setState({ unsaved: false }),
      () => useRecordsStatus.setState({ unsaved: true }),
    ),
  removeItem: (key) => recordsService.write(key, null),
};

/** Read it freely; change it only through `updateRecords`. */
export const useRecordsStore = create<Records>()(
  persist(() => NO_RECORDS, {
    name: STORAGE_KEY,
    version: RECORDS_VERSION,
    storage,
    skipHydration: true,
    // Without this, a record of another version would read as empty and then be overwritten.
    migrate: parseRecords,
    merge: parseRecords,
    onRehydrateStorage: () => (_records, error) =>
      useRecordsStatus.setState({ phase: error ? "unreadable" : "loaded" }),
  }),
);

const isLoaded = (): boolean => useRecordsStatus.getState().phase === "loaded";

/** Resolves to whether the records could be read. Once they have been, it does nothing. */
export async function loadRecords(): Promise<boolean> {
  if (!isLoaded()) await useRecordsStore.persist.rehydrate();
  return isLoaded();
}

/** Does nothing until the records have loaded: it would write the defaults over them. */
export function updateRecords(change: (records: Records) => Partial<Records>): void {
  if (isLoaded()) useRecordsStore.setState(change);
}

export function updateSettings(change: Partial<UserSettings>): void {
  updateRecords(({ settings }) => ({
    settings: settings && { ...settings, ...change, updatedAt: new Date().toISOString() },
  }));
}

/** Takes in what another browser tab saves, which the next write here would otherwise undo. */
export function followOtherTabs(onChanged: () => void): () => void {
  return deviceService.onStoredElsewhere(STORAGE_KEY, async () => {
    if (useRecordsStatus.getState().unsaved) return;
    await useRecordsStore.persist.rehydrate();
    onChanged();
  });
}

export function retryUnsavedRecords(): void {
  if (useRecordsStatus.getState().unsaved) updateRecords(() => ({}));
}
