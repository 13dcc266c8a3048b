import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";

import { afterPaint } from "@/hooks/afterPaint";

/**
 * Keeps the keyboard on the screen that shows. A browser holds the others in the page, and drops
 * the focus when the screen that had it is hidden.
 */
export function FocusScope({ children }: { children: ReactNode }): ReactElement {
  const shows = useIsFocused();
  const scope = useRef<HTMLDivElement>(null);
  const lastButton = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!shows) return;
    return afterPaint(() => {
      const { activeElement, body } = document;
      if (activeElement !== body && !activeElement?.closest("[inert]")) return;
      const target = lastButton.current?.isConnected ? lastButton.current : scope.current;
      target?.focus({ preventScroll: true });
    });
  }, [shows]);

  return (
    <div
      ref={scope}
      className="box"
      style={{ flex: 1, outline: "none" }}
      tabIndex={-1}
      inert={!shows}
      // Returning to a field would raise a phone's keyboard over the screen.
      onFocus={({ target }) => (lastButton.current = target.closest("button"))}
    >
      {children}
    </div>
  );
}
