import type { LinkingOptions, ParamListBase } from "@react-navigation/native";

import { deviceService } from "@/services/deviceService";

import {
  DETAIL_NAMES,
  DETAIL_SCREENS,
  TAB_NAMES,
  TAB_ROOTS,
  TAB_SLUGS,
  type TabName,
} from "./routes";

const PREFIXES = deviceService.linkPrefixes();

/** `/type/cans` opens in the Guide; followed from the calendar, it is `/home/type/cans`. */
function pathsOf(tab: TabName): { initialRouteName: string; screens: Record<string, string> } {
  const screens: Record<string, string> = {
    [TAB_ROOTS[tab]]: tab === "HomeTab" ? "" : TAB_SLUGS[tab],
  };
  for (const name of DETAIL_NAMES) {
    const { path, tab: ownTab } = DETAIL_SCREENS[name];
    screens[name] = ownTab === tab ? path : `${TAB_SLUGS[tab]}/${path}`;
  }
  return { initialRouteName: TAB_ROOTS[tab], screens };
}

export const TABS_LINKING = {
  prefixes: PREFIXES,
  config: { screens: Object.fromEntries(TAB_NAMES.map((tab) => [tab, pathsOf(tab)])) },
} as LinkingOptions<ParamListBase>;

export const SETUP_LINKING: LinkingOptions<ParamListBase> = {
  prefixes: PREFIXES,
  config: { initialRouteName: "Districts", screens: { Districts: "setup", Areas: "setup/list" } },
};
