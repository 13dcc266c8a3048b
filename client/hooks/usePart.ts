import { useEffect } from "react";

import { useContentStore } from "@/store/contentStore";
import { loadPart, usePartsStore, type PartName, type Parts } from "@/store/partsStore";
import { useRefreshStore } from "@/store/refreshStore";

/**
 * A large part of the package, untranslated: `undefined` while it loads, and `null` when the
 * device has lost it. The same package always gives the same object.
 */
export function usePart<Name extends PartName>(name: Name): Parts[Name] | null | undefined {
  const copyName = useContentStore((state) => state.copyName);
  const part = usePartsStore((parts) => parts[name]);
  // Each refresh is another chance for a part that could not be read.
  const outcome = useRefreshStore((state) => (part?.data === null ? state.outcome : null));

  useEffect(() => {
    void loadPart(name);
  }, [name, copyName, outcome]);

  // After an update the old part stays until the new one is read, so an open screen keeps its place.
  return part?.data as Parts[Name] | null | undefined;
}
