import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { localize } from "@core/content/localize";
import type { Faq } from "@core/content/types";
import { faqHighlightRanges, type FaqHit } from "@core/search/faq";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { HighlightedText } from "@/components/HighlightedText";
import { Icon } from "@/components/Icon";
import { RichText } from "@/components/RichText";
import { Touchable } from "@/components/Touchable";
import { useLanguage } from "@/hooks/useText";

import { LinkedItems, LinkedTypes } from "./AnswerLinks";
import { excerpt } from "./excerpt";

interface FaqCardProps {
  faq: Faq;
  /** Given to a search result, whose matching words are marked. */
  hit?: FaqHit;
  expanded: boolean;
  onToggle: (id: string) => void;
}

export function FaqCard({ faq, hit, expanded, onToggle }: FaqCardProps): ReactElement {
  const { question, answer } = localize(faq, useLanguage());
  const mark = (text: string): ReactNode =>
    hit ? <HighlightedText text={text} ranges={faqHighlightRanges(hit, text)} /> : text;
  return (
    <Card style={styles.card}>
      <Touchable
        testID={`faq-${faq.id}`}
        aria-label={question}
        aria-expanded={expanded}
        style={styles.question}
        onPress={() => onToggle(faq.id)}
      >
        <View style={styles.texts}>
          <AppText variant="row">{mark(question)}</AppText>
          {hit && !expanded && <Excerpt answer={answer} hit={hit} />}
        </View>
        <Icon name={expanded ? "chevron-up" : "chevron-down"} size={18} color="muted" />
      </Touchable>
      {expanded && (
        <View style={styles.answer}>
          <RichText text={answer} renderText={mark} />
          {faq.wasteTypeIds && <LinkedTypes ids={faq.wasteTypeIds} />}
          {!!faq.itemIds?.length && <LinkedItems ids={faq.itemIds} />}
        </View>
      )}
    </Card>
  );
}

// Finding the first match reads the whole answer, and every card is drawn again at each tap.
const Excerpt = memo(function Excerpt({
  answer,
  hit,
}: {
  answer: string;
  hit: FaqHit;
}): ReactElement {
  const text = excerpt(answer, faqHighlightRanges(hit, answer)[0]?.start ?? 0);
  return (
    <AppText variant="note" color="secondary" numberOfLines={2}>
      <HighlightedText text={text} ranges={faqHighlightRanges(hit, text)} />
    </AppText>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 8, padding: 0 },
  question: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 4 },
  answer: { gap: 8, paddingHorizontal: 16, paddingBottom: 14 },
});
