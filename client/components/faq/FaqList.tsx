import { useState, type ReactElement } from "react";

import { List } from "@/components/List";
import { Section } from "@/components/Section";
import { useLanguage, useText } from "@/hooks/useText";
import { faqText } from "@/locales/faq";

import { categoryName } from "./categoryName";
import { CityContact } from "./CityContact";
import { FaqCard } from "./FaqCard";
import { keyOfRow, type FaqRow } from "./faqRows";

/** What the screen keeps for a list, whether of all the questions or of results. */
export interface FaqListState {
  /** Kept outside the rows, which are recycled as they scroll. */
  expandedIds: ReadonlySet<string>;
  onToggle: (id: string) => void;
  /** The question at which the list opens. */
  startId?: string;
}

interface FaqListProps extends FaqListState {
  rows: FaqRow[];
  header?: ReactElement;
  empty?: ReactElement;
}

export function FaqList({
  rows,
  header,
  empty,
  expandedIds,
  onToggle,
  startId,
}: FaqListProps): ReactElement {
  const text = useText(faqText);
  const language = useLanguage();
  const [start] = useState(() =>
    rows.findIndex((row) => row.kind === "question" && row.faq.id === startId),
  );

  function renderRow({ item: row }: { item: FaqRow }): ReactElement {
    if (row.kind === "heading") return <Section title={categoryName(row.group, language)} />;
    return (
      <FaqCard
        faq={row.faq}
        hit={row.hit}
        expanded={expandedIds.has(row.faq.id)}
        onToggle={onToggle}
      />
    );
  }

  return (
    <List
      data={rows}
      extraData={expandedIds}
      keyExtractor={keyOfRow}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      // The first two rows are in sight anyway, together with their heading.
      initialScrollIndex={start > 1 ? start : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={rows.length > 0 ? <CityContact title={text.stillStuck} /> : null}
    />
  );
}
