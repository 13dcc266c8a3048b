import { create } from "zustand";

import type { Parts } from "@/services/content/splitPackage";
import { storedContentService } from "@/services/content/storedContentService";

import { useContentStore } from "./contentStore";

export type { Parts };
export type PartName = keyof Parts;

/** `data` is `null` when the device no longer holds the part. */
type LoadedParts = { [Name in PartName]?: { data: Parts[Name] | null } };

/** The large parts of the package, each loaded when a screen first asks for it. */
export const usePartsStore = create<LoadedParts>(() => ({}));

/** The copy from which each part was last asked for. */
const requested = new Map<PartName, string>();

// With no copy in use, as during a rebuild, what was read before may be the very thing at fault.
useContentStore.subscribe(({ copyName }, before) => {
  if (copyName !== null || before.copyName === null) return;
  requested.clear();
  usePartsStore.setState({}, true);
});

export async function loadPart(name: PartName): Promise<void> {
  const { copyName } = useContentStore.getState();
  if (!copyName || requested.get(name) === copyName) return;
  requested.set(name, copyName);
  const stored = await storedContentService.loadPart(name).catch(() => null);
  if (!stored) requested.delete(name);
  usePartsStore.setState({ [name]: { data: stored?.data ?? null } });
}
