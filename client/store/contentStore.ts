import { create } from "zustand";

import type { AreaContent } from "@core/content/areaContent";

import { launchCopy } from "@/services/content/launchCopy";
import { storedContentService, type Stored } from "@/services/content/storedContentService";
import { oneAtATime } from "@/services/oneAtATime";

import { useRecordsStore } from "./recordsStore";

export interface ContentState {
  /** Whether the device has been searched for content yet. */
  loaded: boolean;
  /** `null` until a package has been downloaded. In the city's own language. */
  content: AreaContent | null;
  /** Changes whenever another package is in use. */
  copyName: string | null;
  /** The saved area for which `content` was loaded. */
  areaId: string | null;
}

export const useContentStore = create<ContentState>(() => ({
  loaded: false,
  content: null,
  copyName: null,
  areaId: null,
}));

const inTurn = oneAtATime();

export const savedAreaId = (): string | null => useRecordsStore.getState().settings?.areaId ?? null;

/** Brings the store in line with the saved area and the last good copy. Never rejects. */
export function loadContent(): Promise<void> {
  return inTurn(async () => {
    const areaId = savedAreaId();
    const spare = !useContentStore.getState().loaded && launchCopy.read(areaId);
    if (spare) show(areaId, spare);

    const stored = await storedContentService.loadArea(areaId).catch(() => null);
    const shown = useContentStore.getState();
    // What is on screen outlives a storage fault, but never stands in for another area.
    const stillRight =
      shown.copyName !== null &&
      shown.areaId === areaId &&
      (!stored || stored.copyName === shown.copyName);
    if (stillRight) return;
    show(areaId, stored);
    launchCopy.write(areaId, stored);
  });
}

function show(areaId: string | null, stored: Stored<AreaContent> | null): void {
  useContentStore.setState({
    loaded: true,
    areaId,
    content: stored?.data ?? null,
    copyName: stored?.copyName ?? null,
  });
}

/** Derives everything again from the package, in case a damaged file is what broke a screen. */
export async function rebuildContent(): Promise<void> {
  await storedContentService.discardParts().catch(() => {});
  useContentStore.setState({ copyName: null });
  await loadContent();
}
