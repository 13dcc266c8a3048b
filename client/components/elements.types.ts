import type { AccessibilityProps, TextProps, ViewProps } from "react-native";

type AriaProps = Pick<AccessibilityProps, Extract<keyof AccessibilityProps, `aria-${string}`>>;

/** Unlike a `View`, a box anchors absolute children only if its style says `position`. */
export type BoxProps = AriaProps &
  Pick<ViewProps, "children" | "style" | "testID" | "role" | "accessible"> & {
    /** Out of reach of a browser's keyboard. Phones ignore it. */
    inert?: boolean;
  };

export type WordsProps = AriaProps &
  Pick<
    TextProps,
    | "children"
    | "style"
    | "testID"
    | "role"
    | "selectable"
    | "numberOfLines"
    | "maxFontSizeMultiplier"
  > & {
    /** A browser gets a real anchor, which the keyboard can reach. A phone calls `open`. */
    link?: { href: string; open: () => void };
  };

export interface PressAreaProps extends Omit<BoxProps, "accessible"> {
  disabled?: boolean;
  onPress?: () => void;
}
