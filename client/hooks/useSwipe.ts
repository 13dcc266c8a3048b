import { useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";

const CLAIM_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** Props for a view that turns a sideways swipe into a step, and leaves other gestures alone. */
export function useSwipe(onStep: (step: -1 | 1) => void): ViewProps {
  const start = useRef({ pageX: 0, pageY: 0 });
  const pinching = useRef(false);

  function sideways({ nativeEvent }: GestureResponderEvent): number {
    if (nativeEvent.touches.length > 1) pinching.current = true;
    if (pinching.current) return 0;
    const across = nativeEvent.pageX - start.current.pageX;
    return Math.abs(across) > 2 * Math.abs(nativeEvent.pageY - start.current.pageY) ? across : 0;
  }

  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, touches } }) {
      pinching.current = touches.length > 1;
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
