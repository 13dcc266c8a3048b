import type { Day, Time } from "../dates";

export const ICON_KEYS = [
  "burnable",
  "nonBurnable",
  "can",
  "petBottle",
  "glass",
  "plastic",
  "paper",
  "cardboard",
  "cloth",
  "metal",
  "battery",
  "hazardous",
  "appliance",
  "bulky",
  "garden",
  "food",
  "notCollected",
  "other",
] as const;
export const PICKUPS = ["scheduled", "onRequest", "notCollected"] as const;
export const NOTICE_CATEGORIES = ["scheduleChange", "event", "general"] as const;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export type IconKey = (typeof ICON_KEYS)[number];
export type Pickup = (typeof PICKUPS)[number];
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

/** Language, then field name, then that field's text. */
export type Translations = Record<string, Record<string, string | string[]>>;

export interface Translatable {
  translations?: Translations;
}

export interface City extends Translatable {
  name: string;
  utcOffsetMinutes?: number;
  phone?: string;
  url?: string;
  attribution?: string;
}

export interface Area extends Translatable {
  id: string;
  districtName: string;
  districtReading?: string;
  name: string;
  reading: string;
  /** The area whose rows this one shares. */
  sameScheduleAs?: string;
  /** Replaces every type's deadline. */
  deadlineTime?: Time;
}

export interface WasteType extends Translatable {
  id: string;
  name: string;
  shortName?: string;
  /** `#RRGGBB`. */
  colorHex: string;
  iconKey: IconKey;
  /** Empty when the type has no deadline. */
  deadlineTime: Time;
  /** `scheduled` when absent. */
  pickup?: Pickup;
  howToPutOut: string;
  precautions: string;
  mainItems: string[];
  sortOrder: number;
}

export interface CollectionDay {
  areaId: string;
  date: Day;
  wasteTypeIds: string[];
}

export interface Item extends Translatable {
  id: string;
  name: string;
  reading: string;
  aliases: string[];
  wasteTypeId: string;
  /** Where it goes at another size or material. */
  otherWasteTypeIds?: string[];
  instructions: string;
  precautions: string | null;
}

export interface Faq extends Translatable {
  id: string;
  category: string;
  question: string;
  answer: string;
  sortOrder: number;
  keywords?: string[];
  wasteTypeIds?: string[];
  itemIds?: string[];
}

export interface Notice extends Translatable {
  id: string;
  publishedAt: string;
  category: NoticeCategory;
  title: string;
  body: string;
  affectedDates: Day[] | null;
  /** Everyone sees it when absent or empty. */
  areaIds?: string[];
}

/** A holiday's name, or why a day differs. It never changes the schedule. */
export interface DayNote extends Translatable {
  date: Day;
  text: string;
  holiday?: boolean;
  areaIds?: string[];
}

export interface PackageHeader {
  version: number;
  generatedAt: string;
  calendarFrom: Day;
  calendarTo: Day;
  city?: City;
  /** Whether `{base}/calendars/` holds a feed for each area. */
  calendarFeeds?: boolean;
}

export interface ContentPackage extends PackageHeader {
  areas: Area[];
  wasteTypes: WasteType[];
  collectionDays: CollectionDay[];
  items: Item[];
  faqs: Faq[];
  notices: Notice[];
  dayNotes?: DayNote[];
}
