import { useState } from "react";

import type { Item } from "@core/content/types";
import type { Language } from "@core/language";
import { buildGroups, type ItemGroup } from "@core/search/dictionary/browse";
import type { Work } from "@core/work";

import { useBuiltInSlices } from "@/hooks/useBuiltInSlices";
import { useLanguage } from "@/hooks/useText";

const BUILDS: Record<Language, (items: Item[]) => Work<ItemGroup[]>> = {
  ja: (items) => buildGroups(items, "ja"),
  en: (items) => buildGroups(items, "en"),
};

/** The list's groups. After an update the old ones stay meanwhile, so the list keeps its place. */
export function useItemGroups(items: Item[]): ItemGroup[] | undefined {
  const groups = useBuiltInSlices(items, BUILDS[useLanguage()]);
  const [latest, setLatest] = useState(groups);
  if (groups && groups !== latest) setLatest(groups);
  return groups ?? latest;
}
