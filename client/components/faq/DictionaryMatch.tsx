import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { buildDictionaryIndex, searchDictionary } from "@core/search/dictionary";

import { AppText } from "@/components/AppText";
import { ItemCard } from "@/components/dictionary/ItemCard";
import { useBuiltInSlices } from "@/hooks/useBuiltInSlices";
import { usePart } from "@/hooks/usePart";
import { useText } from "@/hooks/useText";
import { faqText } from "@/locales/faq";

/** The item that a question is about, if the dictionary has one. Its guesses are not offered. */
export function DictionaryMatch({ query }: { query: string }): ReactElement | null {
  const text = useText(faqText);
  const index = useBuiltInSlices(usePart("items"), buildDictionaryIndex);
  const hit = useMemo(() => index && searchDictionary(index, query).results[0], [index, query]);
  if (!hit) return null;
  return (
    <View testID="faq-dictionary-match" style={styles.match}>
      <AppText variant="label" color="secondary" heading={2}>
        {text.inDictionary}
      </AppText>
      <ItemCard item={hit.item} hit={hit} />
    </View>
  );
}

const styles = StyleSheet.create({
  match: { paddingVertical: 8 },
});
