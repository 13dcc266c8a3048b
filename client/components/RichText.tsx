import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { parseRichText } from "@core/text/richText";

import { useOpenLink } from "@/hooks/useOpenLink";

import { AppText } from "./AppText";

interface RichTextProps {
  text: string;
  /** Draws each stretch of plain text, for example with its matches marked. */
  renderText?: (text: string) => ReactNode;
}

/** The city's prose: selectable, in paragraphs and lists, with phone numbers and addresses as links. */
export function RichText({ text, renderText = (plain) => plain }: RichTextProps): ReactElement {
  const blocks = useMemo(() => parseRichText(text), [text]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, blockIndex) => (
        <View key={blockIndex} style={styles.block}>
          {block.kind === "listItem" && <AppText style={styles.marker}>{block.marker}</AppText>}
          <AppText selectable style={styles.text}>
            {block.spans.map((span, index) =>
              span.href ? (
                <Link key={index} text={span.text} href={span.href} />
              ) : (
                <AppText key={index}>{renderText(span.text)}</AppText>
              ),
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function Link({ text, href }: { text: string; href: string }): ReactElement {
  const openLink = useOpenLink();
  return (
    <AppText color="accent" style={styles.link} link={{ href, open: () => openLink(href) }}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  block: { flexDirection: "row", gap: 6 },
  marker: { flexShrink: 0 },
  text: { flex: 1 },
  link: { textDecorationLine: "underline" },
});
