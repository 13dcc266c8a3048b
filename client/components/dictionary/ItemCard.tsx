import { Fragment, memo, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { typeIdsOf } from "@core/content/itemTypes";
import { localize } from "@core/content/localize";
import type { Item, WasteType } from "@core/content/types";
import { highlightRanges, type DictionaryHit } from "@core/search/dictionary";
import { firstSentence } from "@core/text/firstSentence";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useWasteTypes } from "@/hooks/useContent";
import { useNextCollectionText } from "@/hooks/useNextCollectionText";
import { useLanguage, useText } from "@/hooks/useText";
import { dictionaryText } from "@/locales/dictionary";

import { AppText } from "../AppText";
import { Card } from "../Card";
import { HighlightedText } from "../HighlightedText";
import { Touchable } from "../Touchable";
import { TypeChip } from "../TypeChip";
import { FavoriteStar } from "./FavoriteStar";

interface ItemCardProps {
  /** Untranslated. */
  item: Item;
  /** How a search found it. */
  hit?: DictionaryHit;
  onOpen?: () => void;
}

/** An item with its bins and a one-line note. The star is beside the link, not inside it. */
export const ItemCard = memo(function ItemCard({ item, hit, onOpen }: ItemCardProps): ReactElement {
  const text = useText(dictionaryText);
  const navigation = useAppNavigation();
  const { name, instructions } = localize(item, useLanguage());
  const types = useWasteTypes(typeIdsOf(item));
  const note = useNote(instructions, types[0]);

  const marked = (shown: string): ReactNode =>
    hit ? <HighlightedText text={shown} ranges={highlightRanges(hit, shown)} /> : shown;
  const otherName = hit && matchedOtherName(hit, name);

  function open(): void {
    Keyboard.dismiss();
    onOpen?.();
    navigation.navigate("Item", { itemId: item.id });
  }

  return (
    <Card style={styles.card}>
      <Touchable testID={`item-${item.id}`} style={styles.link} onPress={open}>
        <AppText variant="row">{marked(name)}</AppText>
        {!!otherName && (
          <AppText variant="note" color="secondary">
            {text.matched}
            {marked(otherName)}
          </AppText>
        )}
        <View style={styles.types}>
          {types.map((type, at) => (
            <Fragment key={at}>
              {at > 0 && (
                <AppText variant="note" color="secondary">
                  {text.or}
                </AppText>
              )}
              <TypeChip type={type} />
            </Fragment>
          ))}
        </View>
        {!!note && (
          <AppText variant="note" color="secondary" numberOfLines={1}>
            {note}
          </AppText>
        )}
      </Touchable>
      <FavoriteStar itemId={item.id} name={name} />
    </Card>
  );
});

/** The item's own first sentence, else its next collection, else how its type goes out. */
function useNote(instructions: string, type: WasteType | undefined): string {
  const nextCollectionOf = useNextCollectionText();
  const own = firstSentence(instructions);
  if (own || !type) return own;
  const next = nextCollectionOf(type);
  return (!next.dated && firstSentence(type.howToPutOut)) || next.sentence;
}

/** The word that explains a hit when the shown name does not: an alias, or the original name. */
function matchedOtherName(hit: DictionaryHit, shownName: string): string | undefined {
  const { matchedAlias, item } = hit;
  if (matchedAlias) return matchedAlias === shownName ? undefined : matchedAlias;
  if (item.name === shownName || highlightRanges(hit, shownName).length > 0) return undefined;
  return item.name;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", marginTop: 8, padding: 0, paddingRight: 6 },
  link: { flex: 1, gap: 6, paddingLeft: 16, paddingVertical: 12 },
  types: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
