import debounce from "lodash.debounce";
import { useCallback, useEffect, useMemo, useState } from "react";

const DEBOUNCE_MS = 150;

/** A search field's text, once typing has paused. An emptied field counts at once. */
export function useDebouncedQuery(initial = ""): [query: string, onTyped: (text: string) => void] {
  const [query, setQuery] = useState(initial.trim());
  const setAfterPause = useMemo(() => debounce(setQuery, DEBOUNCE_MS), []);
  useEffect(() => setAfterPause.cancel, [setAfterPause]);

  const onTyped = useCallback(
    (text: string) => {
      setAfterPause(text.trim());
      if (text === "") setAfterPause.flush();
    },
    [setAfterPause],
  );
  return [query, onTyped];
}
