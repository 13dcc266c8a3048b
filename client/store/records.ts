import * as v from "valibot";

import { isDay, isTime } from "@core/dates";
import { LANGUAGES } from "@core/language";

/** Raise this with each change of shape, and give the store a tested `migrate` from the last. */
export const RECORDS_VERSION = 1;

export const DEFAULT_ALERT_SETTINGS = {
  dayBeforeEnabled: true,
  dayBeforeTime: "19:00",
  sameDayEnabled: true,
  sameDayTime: "06:30",
  urgentPushEnabled: true,
};

/** A list that loses only its faulty entries. */
function listOf<Entry>(schema: v.GenericSchema<unknown, Entry>) {
  return v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((entries) => entries.filter((entry): entry is Entry => v.is(schema, entry))),
  );
}

const time = v.custom<string>(isTime);

// Every field has a fallback, so a fault in one does not cost the others.
const settingsFields = v.object({
  areaId: v.fallback(v.string(), ""),
  dayBeforeEnabled: v.fallback(v.boolean(), DEFAULT_ALERT_SETTINGS.dayBeforeEnabled),
  dayBeforeTime: v.fallback(time, DEFAULT_ALERT_SETTINGS.dayBeforeTime),
  sameDayEnabled: v.fallback(v.boolean(), DEFAULT_ALERT_SETTINGS.sameDayEnabled),
  sameDayTime: v.fallback(time, DEFAULT_ALERT_SETTINGS.sameDayTime),
  alertTypeIds: v.fallback(v.nullable(v.array(v.string())), null),
  /** Tells a type that is new, and so takes its default, from one the resident turned off. */
  seenTypeIds: v.fallback(v.array(v.string()), []),
  urgentPushEnabled: v.fallback(v.boolean(), DEFAULT_ALERT_SETTINGS.urgentPushEnabled),
  pushToken: v.fallback(v.nullable(v.string()), null),
  createdAt: v.fallback(v.string(), ""),
  updatedAt: v.fallback(v.string(), ""),
});

// With its list of enabled types lost, every type is new again. Otherwise all would be muted.
const settingsSchema = v.pipe(
  settingsFields,
  v.transform(({ alertTypeIds, seenTypeIds, ...rest }) => ({
    ...rest,
    alertTypeIds: alertTypeIds ?? [],
    seenTypeIds: alertTypeIds ? seenTypeIds : [],
  })),
);

const favoriteSchema = v.object({ itemId: v.string(), addedAt: v.string() });
const readNoticeSchema = v.object({ noticeId: v.string(), readAt: v.string() });
const scheduledAlertSchema = v.object({
  localNotificationId: v.string(),
  fireAt: v.string(),
  kind: v.picklist(["dayBefore", "sameDay"]),
  date: v.custom<string>(isDay),
});

const recordsSchema = v.object({
  settings: v.fallback(v.nullable(settingsSchema), null),
  /** `null` follows the device. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  /** Android still allows a second prompt after a refusal, and so does not report the first. */
  promptRefused: v.fallback(v.boolean(), false),
  favorites: v.optional(listOf(favoriteSchema), []),
  readNotices: v.optional(listOf(readNoticeSchema), []),
  scheduledAlerts: v.optional(listOf(scheduledAlertSchema), []),
  recentSearches: v.optional(listOf(v.string()), []),
});

export type Records = v.InferOutput<typeof recordsSchema>;
export type UserSettings = v.InferOutput<typeof settingsSchema>;
export type ScheduledAlert = v.InferOutput<typeof scheduledAlertSchema>;

export const NO_RECORDS: Records = {
  settings: null,
  language: null,
  promptRefused: false,
  favorites: [],
  readNotices: [],
  scheduledAlerts: [],
  recentSearches: [],
};

/** All that is sound in a stored state. */
export function parseRecords(stored: unknown): Records {
  const result = v.safeParse(recordsSchema, stored);
  return result.success ? result.output : NO_RECORDS;
}
