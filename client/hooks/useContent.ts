import { createContext, useContext } from "react";

import type { AreaContent, ShownWasteType } from "@core/content/areaContent";

export const ContentContext = createContext<AreaContent | null>(null);

/** The resident's area, types and notices, translated. Screens are drawn only once it exists. */
export function useContent(): AreaContent {
  const content = useContext(ContentContext);
  if (!content) throw new Error("useContent was called before any content exists");
  return content;
}

/** The types with these ids, in that order. An id that the package lacks is left out. */
export function useWasteTypes(ids: readonly string[]): ShownWasteType[] {
  const { wasteTypes } = useContent();
  return [...new Set(ids)].flatMap((id) => wasteTypes.filter((type) => type.id === id));
}
