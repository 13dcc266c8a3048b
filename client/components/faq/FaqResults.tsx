import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { searchFaqs, type FaqIndex } from "@core/search/faq";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useText } from "@/hooks/useText";
import { faqText } from "@/locales/faq";

import { CityContact } from "./CityContact";
import { DictionaryMatch } from "./DictionaryMatch";
import { FaqList, type FaqListState } from "./FaqList";
import { resultRows } from "./faqRows";

interface FaqResultsProps extends FaqListState {
  index: FaqIndex;
  query: string;
  category: string | undefined;
  onSearchEverywhere: () => void;
}

export function FaqResults({
  index,
  query,
  category,
  onSearchEverywhere,
  ...list
}: FaqResultsProps): ReactElement {
  const text = useText(faqText);
  const { rows, isElsewhere } = useMemo(() => {
    const hits = searchFaqs(index, query, { category });
    const isFilteredOut = hits.length === 0 && category !== undefined;
    return {
      rows: resultRows(hits),
      isElsewhere: isFilteredOut && searchFaqs(index, query).length > 0,
    };
  }, [index, query, category]);

  const header = (
    <>
      <DictionaryMatch query={query} />
      {rows.length > 0 && (
        <AppText
          variant="label"
          color="secondary"
          heading={2}
          aria-live="polite"
          style={styles.count}
        >
          {text.answerCount(rows.length)}
        </AppText>
      )}
    </>
  );
  const empty = isElsewhere ? (
    <EmptyState icon="filter" title={text.noAnswerInCategory}>
      <Button label={text.searchEverywhere} onPress={onSearchEverywhere} />
    </EmptyState>
  ) : (
    <EmptyState icon="search" title={text.noAnswer} hint={text.noAnswerHint}>
      <CityContact />
    </EmptyState>
  );
  return <FaqList rows={rows} header={header} empty={empty} {...list} />;
}

const styles = StyleSheet.create({
  count: { paddingTop: 8 },
});
