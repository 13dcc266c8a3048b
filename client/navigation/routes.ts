import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";

export const CALENDAR_VIEWS = ["today", "week", "month"] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/**
 * Every tab's stack has all the detail screens, so going back always returns to where a link was
 * followed. Parameters can come from a URL, so a screen trusts none of them.
 */
export type StackParams = {
  /** With a date and no view, the calendar picks the view that shows that date best. */
  Calendar: { view?: string; date?: string } | undefined;
  Dictionary: { q?: string } | undefined;
  Guide: undefined;
  More: undefined;
  Export: { month?: string } | undefined;
  Item: { itemId: string };
  WasteType: { typeId: string };
  Faq: { q?: string; id?: string } | undefined;
  Notices: undefined;
  Notice: { noticeId: string };
  Settings: undefined;
  Districts: undefined;
  Areas: { district: string };
};

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = StackScreenProps<StackParams, Name>;

/** Each tab and its first screen, in the order of the tab bar. */
export const TAB_ROOTS = {
  HomeTab: "Calendar",
  DictionaryTab: "Dictionary",
  GuideTab: "Guide",
  MoreTab: "More",
} as const satisfies Record<string, ScreenName>;

export type TabName = keyof typeof TAB_ROOTS;
export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;

export const TAB_NAMES = Object.keys(TAB_ROOTS) as TabName[];

/** A tab as it appears in URLs and test ids. */
export const TAB_SLUGS: Record<TabName, string> = {
  HomeTab: "home",
  DictionaryTab: "dictionary",
  GuideTab: "guide",
  MoreTab: "more",
};

/** Each detail screen's path, and the tab in which that path opens it. */
export const DETAIL_SCREENS = {
  Export: { path: "export", tab: "HomeTab" },
  Item: { path: "item/:itemId", tab: "DictionaryTab" },
  WasteType: { path: "type/:typeId", tab: "GuideTab" },
  Faq: { path: "faq", tab: "MoreTab" },
  Notices: { path: "notices", tab: "MoreTab" },
  Notice: { path: "notices/:noticeId", tab: "MoreTab" },
  Settings: { path: "settings", tab: "MoreTab" },
  Districts: { path: "area", tab: "MoreTab" },
  Areas: { path: "area/list", tab: "MoreTab" },
} as const satisfies Partial<Record<ScreenName, { path: string; tab: TabName }>>;

export const DETAIL_NAMES = Object.keys(DETAIL_SCREENS) as (keyof typeof DETAIL_SCREENS)[];
