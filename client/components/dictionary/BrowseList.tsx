import type { FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactElement } from "react";

import { goesIn } from "@core/content/itemTypes";
import type { Item } from "@core/content/types";
import { OTHER_GROUP, type ItemGroup } from "@core/search/dictionary/browse";

import { useText } from "@/hooks/useText";
import { dictionaryText } from "@/locales/dictionary";
import { useRecordsStore } from "@/store/recordsStore";

import { EmptyState } from "../EmptyState";
import { ItemList, type ItemRow } from "./ItemList";
import { JumpBar } from "./JumpBar";
import { RecentSearches } from "./RecentSearches";

interface BrowseListProps {
  groups: ItemGroup[];
  wasteTypeId: string | undefined;
  onSearch: (query: string) => void;
}

/** Past this offset, a new favourite is added out of sight and must not move the list. */
const PIN_AFTER = 120;

/** The dictionary with an empty search field: recent searches, favourites, then every item. */
export function BrowseList({ groups, wasteTypeId, onSearch }: BrowseListProps): ReactElement {
  const text = useText(dictionaryText);
  const favorites = useRecordsStore((records) => records.favorites);
  const list = useRef<FlashListRef<ItemRow>>(null);
  const [pinned, setPinned] = useState(false);

  const shown = useMemo(() => narrow(groups, wasteTypeId), [groups, wasteTypeId]);
  const rows = useMemo(() => {
    const byId = new Map(shown.flatMap(({ items }) => items.map((item) => [item.id, item])));
    const starred = favorites.flatMap(({ itemId }) => byId.get(itemId) ?? []);
    return [
      ...sectionRows("favorites", text.favourites, starred),
      ...shown.flatMap(({ label, items }) =>
        sectionRows(label, label === OTHER_GROUP ? text.otherGroup : label, items),
      ),
    ];
  }, [shown, favorites, text]);

  function jumpTo(label: string): void {
    const index = rows.findIndex((row) => row.key === label);
    void list.current?.scrollToIndex({ index, animated: false });
  }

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

/** A favourite is listed twice, so each row's key names its section. */
function sectionRows(key: string, heading: string, items: Item[]): ItemRow[] {
  if (items.length === 0) return [];
  return [{ key, heading }, ...items.map((item) => ({ key: `${key}/${item.id}`, item }))];
}
