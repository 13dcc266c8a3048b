import { useEffect, useState, type ReactElement } from "react";
import { Animated, Platform, type ViewProps } from "react-native";

import { useReducedMotion } from "@/hooks/useReducedMotion";

const DURATION_MS = 160;

/** Fades its children in once, unless the resident asked for less motion. */
export function FadeIn({ style, ...rest }: ViewProps): ReactElement {
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(reduced ? 1 : 0));

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: DURATION_MS,
      useNativeDriver: Platform.OS !== "web",
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} {...rest} />;
}
