import { NavigationContext } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import { useContext } from "react";

import type { StackParams, TabParams } from "@/navigation/routes";

type AppNavigation = StackNavigationProp<StackParams & TabParams>;

/** For the first frame, which has no navigator, and whose buttons a screen reader can press. */
const NOWHERE = { navigate(): void {} };

/** Opens a detail screen within the current tab, or switches to another tab. */
export function useAppNavigation(): AppNavigation {
  return (useContext(NavigationContext) ?? NOWHERE) as AppNavigation;
}
