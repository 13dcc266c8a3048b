import { normalize } from "@core/search/normalize";

import { updateRecords } from "./recordsStore";

const MAX_RECENT_SEARCHES = 8;
/** Anything longer was pasted, and would not fit on a chip. */
const MAX_RECENT_LENGTH = 40;

/** The newest favourite comes first. */
export function toggleFavorite(itemId: string): void {
  updateRecords(({ favorites }) => {
    const others = favorites.filter((favorite) => favorite.itemId !== itemId);
    if (others.length < favorites.length) return { favorites: others };
    return { favorites: [{ itemId, addedAt: new Date().toISOString() }, ...others] };
  });
}

export function rememberSearch(query: string): void {
  const key = normalize(query);
  if (!key || query.length > MAX_RECENT_LENGTH) return;
  updateRecords(({ recentSearches }) => {
    const others = recentSearches.filter((recent) => normalize(recent) !== key);
    return { recentSearches: [query, ...others].slice(0, MAX_RECENT_SEARCHES) };
  });
}

export function clearRecentSearches(): void {
  updateRecords(() => ({ recentSearches: [] }));
}
