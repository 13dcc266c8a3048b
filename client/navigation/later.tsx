import { useEffect, type ComponentType, type ReactElement } from "react";
import { create } from "zustand";

import { AppScreen } from "@/components/AppScreen";
import { LoadingState } from "@/components/EmptyState";
import { ErrorScreen } from "@/components/ErrorScreen";

import type * as LaterScreens from "./laterScreens";

type LaterName = keyof typeof LaterScreens;

// Not React.lazy: Suspense holds a fallback for 300 ms, and keeps a failed load for good.
export const useLaterScreens = create<{ screens: typeof LaterScreens | null; failed: boolean }>(
  () => ({
    screens: null,
    failed: false,
  }),
);

export function loadLaterScreens(): void {
  import("./laterScreens").then(
    (screens) => useLaterScreens.setState({ screens, failed: false }),
    () => useLaterScreens.setState({ failed: true }),
  );
}

/** A screen from `laterScreens`, which is loaded if it has not been yet. */
export function later(name: LaterName): ComponentType<object> {
  return function LaterScreen(props: object): ReactElement {
    const { screens, failed } = useLaterScreens();
    useEffect(() => {
      if (!screens) loadLaterScreens();
    }, [screens]);
    if (failed && !screens) return <ErrorScreen cause="unexpected" onAction={loadLaterScreens} />;
    if (!screens)
      return (
        <AppScreen>
          <LoadingState />
        </AppScreen>
      );
    const Loaded = screens[name] as ComponentType<object>;
    return <Loaded {...props} />;
  };
}
