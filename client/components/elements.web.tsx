// react-native-web gives every View, Text and Pressable a dozen hooks and a paint layer, and a
// month has some 200 of them. These are plain elements, whose base rules are in public/index.html.
import type { CSSProperties, HTMLAttributes, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { linkTarget } from "@core/text/link";

import type { BoxProps, PressAreaProps, WordsProps } from "./elements.types";

/** In a browser, calling `StyleSheet` turns styles into class names and an inline style. */
const resolveStyles = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties?];

function attributes(
  kind: string,
  styles: unknown[],
  { testID, style: _style, accessible: _accessible, ...rest }: BoxProps,
): HTMLAttributes<HTMLElement> {
  const [classes, style] = resolveStyles(styles);
  return { ...rest, className: `${kind} ${classes}`, style, "data-testid": testID } as object;
}

export function Box(props: BoxProps): ReactElement {
  return <div {...attributes("box", [props.style], props)} />;
}

export function Words({
  link,
  style,
  selectable,
  numberOfLines,
  maxFontSizeMultiplier: _forPhones,
  ...rest
}: WordsProps): ReactElement {
  const clamp = numberOfLines && { WebkitLineClamp: numberOfLines };
  const kind = `words${selectable ? " selectable" : ""}${clamp ? " clamped" : ""}`;
  const shared = attributes(kind, [style, clamp], rest);
  if (!link) return <span {...shared} />;
  return <a href={link.href} target={linkTarget(link.href)} rel="noreferrer" {...shared} />;
}

export function PressArea({ onPress, disabled, ...rest }: PressAreaProps): ReactElement {
  // The `disabled` attribute would drop the keyboard's focus.
  const action = disabled ? { "aria-disabled": true } : { onClick: onPress };
  return <button type="button" {...action} {...attributes("box", [rest.style], rest)} />;
}
