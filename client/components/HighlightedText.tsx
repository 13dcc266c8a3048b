import type { ReactElement, ReactNode } from "react";

import type { TextRange } from "@core/search/textRange";

import { makeStyles } from "@/hooks/useTheme";

import { Words } from "./elements";

interface HighlightedTextProps {
  text: string;
  /** In order, and not overlapping. */
  ranges: TextRange[];
}

/** Text with its matches marked. It goes inside an `AppText`, whose look it takes. */
export function HighlightedText({ text, ranges }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const pieces = ranges.flatMap(({ start, end }, index): ReactNode[] => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    <Words key={start} style={styles.match}>
      {text.slice(start, end)}
    </Words>,
  ]);
  return <>{[...pieces, text.slice(ranges.at(-1)?.end ?? 0)]}</>;
}

const useStyles = makeStyles((colors) => ({
  match: { backgroundColor: colors.accentTint },
}));
