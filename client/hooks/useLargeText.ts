import { useDeviceStore } from "@/store/deviceStore";

const LARGE_TEXT_SCALE = 1.5;

/** Whether text is so large that rows must stack and the month becomes a list. */
export function useLargeText(): boolean {
  return useDeviceStore((state) => state.textScale >= LARGE_TEXT_SCALE);
}
