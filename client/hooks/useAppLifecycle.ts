import { useDeferredValue, useEffect } from "react";

import { deviceService } from "@/services/deviceService";
import { useContentStore } from "@/store/contentStore";
import { keepCurrent } from "@/store/lifecycle";
import { useRecordsStatus } from "@/store/recordsStore";

import { afterPaint } from "./afterPaint";
import { useLanguage } from "./useText";

/**
 * Starts all that can wait for the first screen, once that is drawn. Returns true up to and
 * including the first render that has the stored content.
 */
export function useAppLifecycle(onDrawn: () => void): boolean {
  const language = useLanguage();
  const loaded = useContentStore((state) => state.loaded);
  const launching = !useDeferredValue(loaded);
  const unreadable = useRecordsStatus((status) => status.phase === "unreadable");

  useEffect(() => deviceService.declareLanguage(language), [language]);

  useEffect(() => {
    if (loaded || unreadable) deviceService.hideSplash();
  }, [loaded, unreadable]);

  useEffect(() => {
    if (launching) return;
    let stop: (() => void) | undefined;
    const cancel = afterPaint(() => {
      stop = keepCurrent();
      onDrawn();
    });
    return () => {
      cancel();
      stop?.();
    };
  }, [launching, onDrawn]);

  return launching;
}
