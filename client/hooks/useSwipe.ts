import { useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";

const CLAIM_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** Props for a view that turns a sideways swipe into a step, and leaves taps and scrolling alone. */
export function useSwipe(onStep: (step: -1 | 1) => void): ViewProps {
  const start = useRef({ pageX: 0, pageY: 0 });

  function sideways({ nativeEvent }: GestureResponderEvent): number {
    const across = nativeEvent.pageX - start.current.pageX;
    return Math.abs(across) > 2 * Math.abs(nativeEvent.pageY - start.current.pageY) ? across : 0;
  }

  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      start.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => Math.abs(sideways(event)) > CLAIM_DISTANCE,
    onResponderTerminationRequest: () => false,
    onResponderRelease(event) {
      const across = sideways(event);
      if (Math.abs(across) > SWIPE_DISTANCE) onStep(across < 0 ? 1 : -1);
    },
  };
}
