import type { ReactElement } from "react";

import { Card } from "./Card";
import { RichText } from "./RichText";
import { Section } from "./Section";

/** The city's text under a heading, or nothing when the city wrote none. */
export function Prose({
  title,
  text,
}: {
  title: string;
  text: string | null;
}): ReactElement | null {
  if (!text?.trim()) return null;
  return (
    <Section title={title}>
      <Card>
        <RichText text={text} />
      </Card>
    </Section>
  );
}
