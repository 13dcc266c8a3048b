import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState, type ReactElement } from "react";

import { goesIn } from "@core/content/itemTypes";
import type { Item } from "@core/content/types";
import { buildDictionaryIndex } from "@core/search/dictionary";
import { OTHER_GROUP, type ItemGroup } from "@core/search/dictionary/browse";

import { afterPaint } from "@/hooks/afterPaint";
import { startBuilding } from "@/hooks/useBuiltInSlices";
import { useText } from "@/hooks/useText";
import { dictionaryText } from "@/locales/dictionary";
import { useRecordsStore } from "@/store/recordsStore";

import { EmptyState, LoadingState } from "../EmptyState";
import { ItemList, type ItemRow } from "./ItemList";
import { JumpBar } from "./JumpBar";
import { RecentSearches } from "./RecentSearches";
import { useItemGroups } from "./useItemGroups";

interface BrowseListProps {
  items: Item[];
  wasteTypeId: string | undefined;
  onSearch: (query: string) => void;
}

/** Past this offset, a new favourite is added out of sight and must not move the list. */
const PIN_AFTER = 120;

/** The dictionary with an empty search field: recent searches, favourites, then every item. */
export function BrowseList({ items, wasteTypeId, onSearch }: BrowseListProps): ReactElement {
  const text = useText(dictionaryText);
  const favorites = useRecordsStore((records) => records.favorites);
  const list = useRef<FlashListRef<ItemRow>>(null);
  const [pinned, setPinned] = useState(false);

  const groups = useItemGroups(items);
  const shown = useMemo(() => narrow(groups ?? [], wasteTypeId), [groups, wasteTypeId]);
  const sections = useMemo(
    () =>
      shown.map(({ label, items }) =>
        sectionRows(label, label === OTHER_GROUP ? text.otherGroup : label, items),
      ),
    [shown, text],
  );
  const rows = useMemo(() => {
    const ids = favorites.map(({ itemId }) => itemId);
    return sectionRows("favorites", text.favourites, pick(shown, ids)).concat(...sections);
  }, [shown, sections, favorites, text]);

  // The index is built while the resident reaches for the keyboard, once the list is on screen.
  useEffect(
    () => groups && afterPaint(() => void startBuilding(items, buildDictionaryIndex)),
    [groups, items],
  );

  function jumpTo(label: string): void {
    const index = rows.findIndex((row) => row.key === label);
    void list.current?.scrollToIndex({ index, animated: false });
  }

  if (!groups) return <LoadingState />;
  return (
    <>
      {shown.length > 1 && <JumpBar labels={shown.map(({ label }) => label)} onJump={jumpTo} />}
      <ItemList
        ref={list}
        data={rows}
        maintainVisibleContentPosition={{ disabled: !pinned }}
        onScroll={({ nativeEvent }) => setPinned(nativeEvent.contentOffset.y > PIN_AFTER)}
        ListHeaderComponent={<RecentSearches onSearch={onSearch} />}
        ListEmptyComponent={<EmptyState icon="inbox" title={text.noItems} />}
      />
    </>
  );
}

function narrow(groups: ItemGroup[], wasteTypeId: string | undefined): ItemGroup[] {
  if (wasteTypeId === undefined) return groups;
  return groups
    .map(({ label, items }) => ({
      label,
      items: items.filter((item) => goesIn(item, wasteTypeId)),
    }))
    .filter(({ items }) => items.length > 0);
}

/** The items with these ids, in that order. */
function pick(groups: ItemGroup[], ids: string[]): Item[] {
  if (ids.length === 0) return [];
  const byId = new Map<string, Item | undefined>(ids.map((id) => [id, undefined]));
  for (const { items } of groups) {
    for (const item of items) if (byId.has(item.id)) byId.set(item.id, item);
  }
  return [...byId.values()].filter((item) => item !== undefined);
}

/** A favourite is listed twice, so each row's key names its section. */
function sectionRows(key: string, heading: string, items: Item[]): ItemRow[] {
  if (items.length === 0) return [];
  return [{ key, heading }, ...items.map((item) => ({ key: `${key}/${item.id}`, item }))];
}
