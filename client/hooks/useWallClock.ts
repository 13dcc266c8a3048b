import { useMemo } from "react";

import { wallClockAt, type WallClock } from "@core/clock";
import type { Day } from "@core/dates";

import { deviceService } from "@/services/deviceService";
import { useDeviceStore } from "@/store/deviceStore";

import { useContent } from "./useContent";

/** The city's day and time. The caller is drawn again each minute. */
export function useWallClock(): WallClock {
  const offset = useContent().city?.utcOffsetMinutes;
  const now = useDeviceStore((state) => state.now);
  return useMemo(() => wallClockAt(now, offset), [now, offset]);
}

/** The city's day. The caller is drawn again only when that changes. */
export function useToday(): Day {
  const offset = useContent().city?.utcOffsetMinutes;
  return useDeviceStore((state) => wallClockAt(state.now, offset).day);
}

/** Whether the device's clock differs from the city's. */
export function useIsTravelling(): boolean {
  const offset = useContent().city?.utcOffsetMinutes;
  return useDeviceStore(() => offset !== undefined && deviceService.isAwayFrom(offset));
}
