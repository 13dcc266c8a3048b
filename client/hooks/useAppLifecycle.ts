import { useEffect } from "react";

import { deviceService } from "@/services/deviceService";
import { useContentStore } from "@/store/contentStore";
import { keepCurrent } from "@/store/lifecycle";
import { useRecordsStatus } from "@/store/recordsStore";

import { useLanguage } from "./useText";

/** Starts all that can wait for the first screen, once that is drawn. */
export function useAppLifecycle(onDrawn: () => void): void {
  const language = useLanguage();
  const loaded = useContentStore((state) => state.loaded);
  const unreadable = useRecordsStatus((status) => status.phase === "unreadable");

  useEffect(() => deviceService.declareLanguage(language), [language]);

  useEffect(() => {
    if (loaded || unreadable) deviceService.hideSplash();
  }, [loaded, unreadable]);

  useEffect(() => {
    if (!loaded) return;
    let stop: (() => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A timer alone can run before the first frame is painted, and hold it back.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => {
        stop = keepCurrent();
        onDrawn();
      });
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      stop?.();
    };
  }, [loaded, onDrawn]);
}
