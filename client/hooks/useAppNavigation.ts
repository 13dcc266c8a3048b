import { NavigationContext } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import { useContext } from "react";

import type { StackParams, TabParams } from "@/navigation/routes";

/** Opens a detail screen within the current tab, or switches to another tab. */
export function useAppNavigation(): StackNavigationProp<StackParams & TabParams> {
  // `useNavigation` would throw in the first frame, which has no navigator and takes no taps.
  return useContext(NavigationContext) as unknown as StackNavigationProp<StackParams & TabParams>;
}
