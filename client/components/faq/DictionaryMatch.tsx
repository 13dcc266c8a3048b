import { Fragment, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { localize } from "@core/content/localize";
import type { Item } from "@core/content/types";
import { buildDictionaryIndex, searchDictionary } from "@core/search/dictionary";

import { AppText } from "@/components/AppText";
import { ListCard } from "@/components/ListCard";
import { TypeChip } from "@/components/TypeChip";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useBuiltInSlices } from "@/hooks/useBuiltInSlices";
import { useWasteTypes } from "@/hooks/useContent";
import { usePart } from "@/hooks/usePart";
import { useLanguage, useText } from "@/hooks/useText";
import { faqText } from "@/locales/faq";

/** The item that a question is about, if the dictionary has one. Its guesses are not offered. */
export function DictionaryMatch({ query }: { query: string }): ReactElement | null {
  const index = useBuiltInSlices(usePart("items"), buildDictionaryIndex);
  const hit = useMemo(() => index && searchDictionary(index, query).results[0], [index, query]);
  return hit ? <MatchedItem item={hit.item} /> : null;
}

function MatchedItem({ item }: { item: Item }): ReactElement {
  const text = useText(faqText);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const types = useWasteTypes([item.wasteTypeId, ...(item.otherWasteTypeIds ?? [])]);
  return (
    <View style={styles.match}>
      <AppText variant="label" color="secondary" heading={2}>
        {text.inDictionary}
      </AppText>
      <ListCard
        testID="faq-dictionary-match"
        title={localize(item, language).name}
        onPress={() => navigation.navigate("Item", { itemId: item.id })}
      >
        <View style={styles.types}>
          {types.map((type, position) => (
            <Fragment key={type.id}>
              {position > 0 && (
                <AppText variant="note" color="secondary">
                  {text.or}
                </AppText>
              )}
              <TypeChip type={type} />
            </Fragment>
          ))}
        </View>
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  match: { paddingTop: 8, paddingBottom: 8 },
  types: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 4, paddingTop: 2 },
});
