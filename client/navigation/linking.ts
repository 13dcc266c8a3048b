import type { LinkingOptions, ParamListBase } from "@react-navigation/native";

import { wallClockAt } from "@core/clock";

import { deviceService } from "@/services/deviceService";
import { useContentStore } from "@/store/contentStore";

import {
  DETAIL_NAMES,
  DETAIL_SCREENS,
  TAB_NAMES,
  TAB_ROOTS,
  TAB_SLUGS,
  type TabName,
} from "./routes";

const PREFIXES = deviceService.linkPrefixes();

/** A tab left on a day that has since gone by would reopen on that day's bins. */
function unlessOutlived(date: string): string | undefined {
  const offset = useContentStore.getState().content?.city?.utcOffsetMinutes;
  return deviceService.wasReopened() && date < wallClockAt(Date.now(), offset).day
    ? undefined
    : date;
}

/** `/type/cans` opens in the Guide; followed from the calendar, it is `/home/type/cans`. */
function pathsOf(tab: TabName): { initialRouteName: string; screens: object } {
  const screens: Record<string, string | object> = {
    [TAB_ROOTS[tab]]:
      tab === "HomeTab" ? { path: "", parse: { date: unlessOutlived } } : TAB_SLUGS[tab],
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
