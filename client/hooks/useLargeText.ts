import { useWindowDimensions } from "react-native";

import { useDeviceStore } from "@/store/deviceStore";

const LARGE_TEXT_SCALE = 1.5;
/** The narrowest screen whose month cells hold a short name on one line, at the default text size. */
const GRID_WIDTH = 300;

/** Whether text is so large that rows must stack. */
export function useLargeText(): boolean {
  return useDeviceStore((state) => state.textScale >= LARGE_TEXT_SCALE);
}

/** Whether the month can be a grid at this text size. Otherwise it is a list. */
export function useMonthGridFits(): boolean {
  const { width } = useWindowDimensions();
  const largeText = useLargeText();
  const textScale = useDeviceStore((state) => state.textScale);
  return !largeText && GRID_WIDTH * textScale <= width;
}
