import { createNavigationContainerRef } from "@react-navigation/native";

import type { TabParams } from "./routes";

/** The tabs, for code outside any screen. It is not ready during area setup. */
export const navigationRef = createNavigationContainerRef<TabParams>();
