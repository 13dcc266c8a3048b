// Phones read a list's rows by their place on the screen, so there is nothing to put in order.
import type { View } from "react-native";

export const rowNumberProps = (_index: number): object => ({});

export function putRowsInOrder(_list: View | null): void {}
