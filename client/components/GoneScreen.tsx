import type { ReactElement } from "react";

import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

import { EmptyState } from "./EmptyState";
import { DetailHeader } from "./Header";
import { ScrollScreen } from "./ScrollScreen";

/** For a link to a type, an item or a notice that the package no longer has. */
export function GoneScreen({ title }: { title: string }): ReactElement {
  const text = useText(commonText);
  return (
    <ScrollScreen>
      <DetailHeader title={title} />
      <EmptyState icon="inbox" title={text.goneTitle} hint={text.goneHint} />
    </ScrollScreen>
  );
}
