import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";

import type { StackParams, TabParams } from "@/navigation/routes";

/** Opens a detail screen within the current tab, or switches to another tab. */
export function useAppNavigation(): StackNavigationProp<StackParams & TabParams> {
  return useNavigation<StackNavigationProp<StackParams & TabParams>>();
}
