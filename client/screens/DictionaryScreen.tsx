import { useMemo, useRef, useState, type ReactElement } from "react";

import { goesIn } from "@core/content/itemTypes";

import { ChipFilter } from "@/components/ChipFilter";
import { BrowseList } from "@/components/dictionary/BrowseList";
import { SearchResults } from "@/components/dictionary/SearchResults";
import { LoadingState } from "@/components/EmptyState";
import { TabHeader } from "@/components/Header";
import { NoContent } from "@/components/NoContent";
import { Column, Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { useContent } from "@/hooks/useContent";
import { useDebouncedQuery } from "@/hooks/useDebouncedQuery";
import { useLargeText } from "@/hooks/useLargeText";
import { usePart } from "@/hooks/usePart";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { dictionaryText } from "@/locales/dictionary";
import type { ScreenProps } from "@/navigation/routes";
import { rememberSearch } from "@/store/dictionaryActions";

export function DictionaryScreen({ route }: ScreenProps<"Dictionary">): ReactElement {
  const linked = typeof route.params?.q === "string" ? route.params.q : "";
  // A link starts a new search, without the filter of the last.
  return <Dictionary key={linked} linkedQuery={linked} />;
}

function Dictionary({ linkedQuery }: { linkedQuery: string }): ReactElement {
  const text = useText(dictionaryText);
  const { screens } = useText(commonText);
  const largeText = useLargeText();
  const { wasteTypes } = useContent();
  const items = usePart("items");
  const usedTypes = useMemo(
    () => wasteTypes.filter((type) => items?.some((item) => goesIn(item, type.id))),
    [wasteTypes, items],
  );

  const [query, onTyped] = useDebouncedQuery(linkedQuery);
  const [field, setField] = useState({ key: 0, text: linkedQuery });
  // The search key can be pressed before `query` has caught up.
  const typed = useRef(linkedQuery);
  const [chosenTypeId, setChosenTypeId] = useState<string>();
  // An update can remove the chosen type.
  const wasteTypeId = usedTypes.find((type) => type.id === chosenTypeId)?.id;

  function search(next: string): void {
    typed.current = next;
    onTyped(next);
  }

  function fillField(next: string): void {
    setField(({ key }) => ({ key: key + 1, text: next }));
    search(next);
  }

  function renderList(): ReactElement | null {
    if (items === null) return null;
    if (!items) return <LoadingState />;
    if (!query)
      return (
        <BrowseList
          key={wasteTypeId}
          items={items}
          wasteTypeId={wasteTypeId}
          onSearch={fillField}
        />
      );
    return (
      <SearchResults
        key={`${wasteTypeId}/${query}`}
        items={items}
        query={query}
        wasteTypeId={wasteTypeId}
        onShowAllTypes={() => setChosenTypeId(undefined)}
      />
    );
  }

  return (
    <Screen>
      <Column>
        <TabHeader
          title={screens.Dictionary}
          subtitle={items?.length && !largeText ? text.itemCount(items.length) : undefined}
        />
        <SearchField
          key={field.key}
          testID="dictionary-search"
          label={text.search}
          placeholder={text.placeholder}
          initialText={field.text}
          onTyped={search}
          onSubmit={() => rememberSearch(typed.current.trim())}
        />
        {usedTypes.length > 1 && (
          <ChipFilter
            choices={usedTypes.map(({ id, name, colorHex }) => ({
              value: id,
              label: name,
              dotColor: colorHex,
              testID: `filter-${id}`,
            }))}
            selected={wasteTypeId}
            onSelect={setChosenTypeId}
          />
        )}
        {items === null && <NoContent />}
      </Column>
      {renderList()}
    </Screen>
  );
}
