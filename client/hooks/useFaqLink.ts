import { useState } from "react";

import type { ScreenProps } from "@/navigation/routes";

/** What a link to the FAQ asks for: a search, an open question, or both. */
export interface FaqLink {
  q?: string;
  id?: string;
}

interface FaqLinkState {
  link: FaqLink;
  setLink: (link: FaqLink) => void;
  /** Rises when a link is followed, and not when the screen rewrites its own. */
  arrivals: number;
}

const textOf = (value: unknown): string | undefined =>
  typeof value === "string" && value !== "" ? value : undefined;
const addressOf = ({ q, id }: FaqLink): string => JSON.stringify([q, id]);

export function useFaqLink({ route, navigation }: ScreenProps<"Faq">): FaqLinkState {
  const link = { q: textOf(route.params?.q), id: textOf(route.params?.id) };
  const address = addressOf(link);
  const [seen, setSeen] = useState({ address, arrivals: 0 });
  const [written, setWritten] = useState<string>();

  if (seen.address !== address) {
    setSeen({ address, arrivals: seen.arrivals + (address === written ? 0 : 1) });
    setWritten(undefined);
  }

  function setLink(next: FaqLink): void {
    setWritten(addressOf(next));
    navigation.setParams(next);
  }

  return { link, setLink, arrivals: seen.arrivals };
}
