import { useMemo, useState, type ReactElement } from "react";

import type { Faq } from "@core/content/types";
import { buildFaqIndex } from "@core/search/faq";

import { ChipFilter } from "@/components/ChipFilter";
import { EmptyState, LoadingState } from "@/components/EmptyState";
import { categoryName } from "@/components/faq/categoryName";
import { CityContact } from "@/components/faq/CityContact";
import { DictionaryMatch } from "@/components/faq/DictionaryMatch";
import { FaqList } from "@/components/faq/FaqList";
import { FaqResults } from "@/components/faq/FaqResults";
import { browsingRows, groupFaqs } from "@/components/faq/faqRows";
import { DetailHeader } from "@/components/Header";
import { PendingScreen } from "@/components/PendingScreen";
import { Column, Screen } from "@/components/Screen";
import { ScrollScreen } from "@/components/ScrollScreen";
import { SearchField } from "@/components/SearchField";
import { useBuiltInSlices } from "@/hooks/useBuiltInSlices";
import { useDebouncedQuery } from "@/hooks/useDebouncedQuery";
import { useFaqLink, type FaqLink } from "@/hooks/useFaqLink";
import { usePart } from "@/hooks/usePart";
import { useLanguage, useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { faqText } from "@/locales/faq";
import type { ScreenProps } from "@/navigation/routes";

export function FaqScreen(props: ScreenProps<"Faq">): ReactElement {
  const text = useText(faqText);
  const { screens } = useText(commonText);
  const faqs = usePart("faqs");
  const { link, setLink, arrivals } = useFaqLink(props);
  if (!faqs) return <PendingScreen title={screens.Faq} lost={faqs === null} />;
  if (faqs.length > 0)
    return <Questions key={arrivals} faqs={faqs} link={link} setLink={setLink} />;
  return (
    <ScrollScreen>
      <DetailHeader title={screens.Faq} />
      {!!link.q && <DictionaryMatch query={link.q} />}
      <EmptyState icon="help-circle" title={text.noFaqs} hint={text.noFaqsHint}>
        <CityContact />
      </EmptyState>
    </ScrollScreen>
  );
}

interface QuestionsProps {
  faqs: Faq[];
  link: FaqLink;
  setLink: (link: FaqLink) => void;
}

function Questions({ faqs, link, setLink }: QuestionsProps): ReactElement {
  const text = useText(faqText);
  const { screens } = useText(commonText);
  const language = useLanguage();
  const [arrival] = useState(link);
  const [query, onTyped] = useDebouncedQuery(arrival.q);
  const [chosenCategory, setCategory] = useState<string>();
  // Several may be open: closing one above would move the tapped one from under the thumb.
  const [expandedIds, setExpandedIds] = useState(() => new Set(arrival.id ? [arrival.id] : []));
  const index = useBuiltInSlices(faqs, buildFaqIndex);
  const groups = useMemo(() => groupFaqs(faqs), [faqs]);
  // An update may have removed the chosen category.
  const category = groups.find((group) => group.category === chosenCategory)?.category;
  const rows = useMemo(() => browsingRows(groups, category), [groups, category]);

  function onToggle(id: string): void {
    const next = new Set(expandedIds);
    if (!next.delete(id)) next.add(id);
    setExpandedIds(next);
    setLink({ q: query || undefined, id: next.has(id) ? id : undefined });
  }

  const isAsLinked = category === undefined && query === (arrival.q?.trim() ?? "");
  const list = { expandedIds, onToggle, startId: isAsLinked ? arrival.id : undefined };
  const listKey = JSON.stringify([query, category]);
  return (
    <Screen>
      <Column>
        <DetailHeader title={screens.Faq} />
        <SearchField
          testID="faq-search"
          label={text.search}
          placeholder={text.placeholder}
          initialText={arrival.q}
          onTyped={onTyped}
        />
        {groups.length > 1 && (
          <ChipFilter
            choices={groups.map((group) => ({
              value: group.category,
              label: categoryName(group, language),
            }))}
            selected={category}
            onSelect={setCategory}
          />
        )}
      </Column>
      {!query && <FaqList key={listKey} rows={rows} {...list} />}
      {!!query && !index && <LoadingState />}
      {!!query && index && (
        <FaqResults
          key={listKey}
          index={index}
          query={query}
          category={category}
          onSearchEverywhere={() => setCategory(undefined)}
          {...list}
        />
      )}
    </Screen>
  );
}
