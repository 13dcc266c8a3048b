import * as v from "valibot";

import { isDay, isTime } from "../dates";
import { ICON_KEYS, MAX_UTC_OFFSET_MINUTES, NOTICE_CATEGORIES, PICKUPS } from "./types";

const DEFAULT_COLOR = "#64748B";

/** An optional field, which exporters also write as `null` or `""`. */
function optional<Schema extends v.GenericSchema>(schema: Schema) {
  return v.optional(
    v.pipe(
      v.unknown(),
      v.transform((value) => (value === null || value === "" ? undefined : value)),
      v.optional(schema),
    ),
  );
}

function sixDigitColor(color: string): string {
  const digits = /^#?([\da-f]{6}|[\da-f]{3})$/i.exec(color.trim())?.[1];
  if (!digits) return DEFAULT_COLOR;
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}

function isInstant(text: string): boolean {
  const shape = /^.{10}(T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:?\d{2})?)?$/;
  return shape.test(text) && isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

const id = v.pipe(v.string(), v.nonEmpty());
const texts = v.array(v.string());
const day = v.pipe(v.string(), v.check<string>(isDay));
const time = v.pipe(v.string(), v.check<string>(isTime));
const instant = v.pipe(v.string(), v.check(isInstant));
const version = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const records = v.custom<unknown[]>(Array.isArray);
const translations = optional(
  v.record(v.string(), v.record(v.string(), v.union([v.string(), texts]))),
);

export const versionFileSchema = v.object({ version });

/** The header, with each list still unread. */
export const outlineSchema = v.object({
  version,
  generatedAt: instant,
  calendarFrom: day,
  calendarTo: day,
  city: optional(
    v.object({
      name: v.string(),
      utcOffsetMinutes: optional(
        v.pipe(
          v.number(),
          v.integer(),
          v.minValue(-MAX_UTC_OFFSET_MINUTES),
          v.maxValue(MAX_UTC_OFFSET_MINUTES),
        ),
      ),
      phone: optional(v.string()),
      url: optional(v.string()),
      attribution: optional(v.string()),
      translations,
    }),
  ),
  calendarFeeds: optional(v.boolean()),
  areas: records,
  wasteTypes: records,
  collectionDays: records,
  items: records,
  faqs: records,
  notices: records,
  dayNotes: optional(records),
});

export const areaSchema = v.object({
  id,
  districtName: v.string(),
  districtReading: optional(v.string()),
  name: v.string(),
  reading: v.string(),
  sameScheduleAs: optional(id),
  deadlineTime: optional(time),
  translations,
});

export const wasteTypeSchema = v.object({
  id,
  name: v.string(),
  shortName: optional(v.string()),
  colorHex: v.pipe(v.string(), v.transform(sixDigitColor)),
  iconKey: v.pipe(v.string(), v.fallback(v.picklist(ICON_KEYS), "other")),
  deadlineTime: v.union([v.literal(""), time]),
  pickup: optional(v.picklist(PICKUPS)),
  howToPutOut: v.string(),
  precautions: v.string(),
  mainItems: texts,
  sortOrder: v.number(),
  translations,
});

export const itemSchema = v.object({
  id,
  name: v.string(),
  reading: v.string(),
  aliases: texts,
  wasteTypeId: id,
  otherWasteTypeIds: optional(texts),
  instructions: v.string(),
  precautions: v.optional(v.nullable(v.string()), null),
  translations,
});

export const faqSchema = v.object({
  id,
  category: v.string(),
  question: v.string(),
  answer: v.string(),
  sortOrder: v.number(),
  keywords: optional(texts),
  wasteTypeIds: optional(texts),
  itemIds: optional(texts),
  translations,
});

export const noticeSchema = v.object({
  id,
  publishedAt: instant,
  category: v.pipe(v.string(), v.fallback(v.picklist(NOTICE_CATEGORIES), "general")),
  title: v.string(),
  body: v.string(),
  affectedDates: v.optional(v.nullable(v.array(day)), null),
  areaIds: optional(texts),
  translations,
});

export const dayNoteSchema = v.object({
  date: day,
  text: v.string(),
  holiday: optional(v.boolean()),
  areaIds: optional(texts),
  translations,
});
