import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { COLORS, type Colors, type Scheme } from "@/constants/colors";

export const SchemeContext = createContext<Scheme>("light");

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** Turns the styles at the foot of a file into a hook that gives the current theme's. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(describe(COLORS[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
