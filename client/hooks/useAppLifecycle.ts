import { useEffect, useLayoutEffect, useState } from "react";

import { deviceService } from "@/services/deviceService";
import { useContentStore } from "@/store/contentStore";
import { keepCurrent, keepTime } from "@/store/lifecycle";
import { useRecordsStatus } from "@/store/recordsStore";

import { afterPaint } from "./afterPaint";
import { useLanguage } from "./useText";

/**
 * Starts all that can wait for the first screen, once that is drawn. Returns true until a frame
 * with the stored content has been painted.
 */
export function useAppLifecycle(onDrawn: () => void): boolean {
  const language = useLanguage();
  const loaded = useContentStore((state) => state.loaded);
  const unreadable = useRecordsStatus((status) => status.phase === "unreadable");

  const [launching, setLaunching] = useState(true);

  // Before any paint: the process may have been started last night, by the background task.
  useLayoutEffect(keepTime, []);

  useEffect(() => deviceService.declareLanguage(language), [language]);

  useEffect(() => {
    if (loaded || unreadable) deviceService.hideSplash();
  }, [loaded, unreadable]);

  // Not a deferred render: that yields to taps, which the first frame would drop.
  useEffect(() => (loaded ? afterPaint(() => setLaunching(false)) : undefined), [loaded]);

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
