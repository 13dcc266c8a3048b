import { useCallback, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { goesIn } from "@core/content/itemTypes";
import type { Item } from "@core/content/types";
import {
  buildDictionaryIndex,
  findByName,
  searchDictionary,
  type DictionaryHit,
  type DictionaryIndex,
} from "@core/search/dictionary";
import type { Work } from "@core/work";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useBuiltInSlices } from "@/hooks/useBuiltInSlices";
import { useText } from "@/hooks/useText";
import { dictionaryText } from "@/locales/dictionary";
import { rememberSearch } from "@/store/dictionaryActions";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { EmptyState, LoadingState } from "../EmptyState";
import { ItemList, type ItemRow } from "./ItemList";

interface SearchResultsProps {
  items: Item[];
  query: string;
  wasteTypeId: string | undefined;
  onShowAllTypes: () => void;
}

/** No question is longer, and the text becomes part of a URL. */
const MAX_FAQ_QUERY_LENGTH = 200;

const rowOf = (item: Item, hit?: DictionaryHit): ItemRow => ({ key: `hit/${item.id}`, item, hit });
const findEarly = ({ items, query }: { items: Item[]; query: string }): Work<Item[]> =>
  findByName(items, query);

/**
 * Results, then guesses. With guesses alone, the no-results message still stands above them.
 * Until the index is ready, only what is sure to come first is shown.
 */
export function SearchResults(props: SearchResultsProps): ReactElement {
  const { items, query, wasteTypeId } = props;
  const text = useText(dictionaryText);
  const index = useBuiltInSlices(items, buildDictionaryIndex);
  const found = useMemo(
    () => index && searchDictionary(index, query, { wasteTypeId }),
    [index, query, wasteTypeId],
  );
  const request = useMemo(() => ({ items, query }), [items, query]);
  const early = useBuiltInSlices(index ? null : request, findEarly);
  const remember = useCallback(() => rememberSearch(query), [query]);

  if (!index || !found) {
    const sure = early?.filter((item) => wasteTypeId === undefined || goesIn(item, wasteTypeId));
    if (!sure?.length) return <LoadingState />;
    const rows = sure.map((item) => rowOf(item));
    return <ItemList data={rows} onOpen={remember} ListFooterComponent={<LoadingState />} />;
  }
  const { results, similar } = found;
  const rows: ItemRow[] = [
    ...results.map((hit) => rowOf(hit.item, hit)),
    ...(similar.length > 0 ? [{ key: "similar", heading: text.similar }] : []),
    ...similar.map((hit) => rowOf(hit.item, hit)),
  ];
  return (
    <ItemList
      data={rows}
      onOpen={remember}
      ListHeaderComponent={
        results.length === 0 ? (
          <NoMatch {...props} index={index} compact={similar.length > 0} />
        ) : null
      }
    />
  );
}

interface NoMatchProps extends SearchResultsProps {
  index: DictionaryIndex;
  /** Leaves room for the guesses above an open keyboard. */
  compact: boolean;
}

function NoMatch({
  index,
  query,
  wasteTypeId,
  onShowAllTypes,
  compact,
}: NoMatchProps): ReactElement {
  const text = useText(dictionaryText);
  const navigation = useAppNavigation();
  // A forgotten filter must not pass for a gap in the dictionary.
  const hiddenCount = useMemo(
    () => (wasteTypeId === undefined ? 0 : searchDictionary(index, query).results.length),
    [index, query, wasteTypeId],
  );
  const askFaq = (): void =>
    navigation.navigate("Faq", { q: [...query].slice(0, MAX_FAQ_QUERY_LENGTH).join("") });
  const openGuide = (): void => navigation.navigate("GuideTab", { screen: "Guide", pop: true });
  const showAll = hiddenCount > 0 && (
    <Button label={text.inOtherTypes(hiddenCount)} onPress={onShowAllTypes} />
  );

  if (compact)
    return (
      <View style={styles.compact}>
        <AppText variant="label" color="secondary" aria-live="polite">
          {text.noMatch}
        </AppText>
        <View style={styles.chips}>
          <Chip label={text.checkFaq} onPress={askFaq} />
          <Chip label={text.openGuide} onPress={openGuide} />
        </View>
        {showAll}
      </View>
    );
  return (
    <EmptyState icon="search" title={text.noMatch}>
      <View style={styles.buttons}>
        {showAll}
        <Button kind="secondary" icon="help-circle" label={text.checkFaq} onPress={askFaq} />
        <Button kind="secondary" icon="book-open" label={text.openGuide} onPress={openGuide} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  compact: { gap: 4, paddingTop: 8 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  buttons: { gap: 8, maxWidth: "100%" },
});
