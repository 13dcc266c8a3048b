import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TARGET } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { dictionaryText } from "@/locales/dictionary";
import { clearRecentSearches } from "@/store/dictionaryActions";
import { useRecordsStore } from "@/store/recordsStore";

import { AppText } from "../AppText";
import { Chip, ChipStrip } from "../Chip";
import { Touchable } from "../Touchable";

interface RecentSearchesProps {
  onSearch: (query: string) => void;
}

export function RecentSearches({ onSearch }: RecentSearchesProps): ReactElement | null {
  const text = useText(dictionaryText);
  const { clear } = useText(commonText);
  const searches = useRecordsStore((records) => records.recentSearches);
  if (searches.length === 0) return null;
  return (
    <View style={styles.recent}>
      <View style={styles.header}>
        <AppText variant="label" color="secondary" heading={2}>
          {text.recent}
        </AppText>
        <Touchable aria-label={text.clearRecent} style={styles.clear} onPress={clearRecentSearches}>
          <AppText variant="label" color="accent">
            {clear}
          </AppText>
        </Touchable>
      </View>
      <ChipStrip>
        {searches.map((query) => (
          <Chip key={query} label={query} onPress={() => onSearch(query)} />
        ))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  recent: { paddingBottom: 8 },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  clear: { minWidth: MIN_TARGET, alignItems: "flex-end", justifyContent: "center" },
});
