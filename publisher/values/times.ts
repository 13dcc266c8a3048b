import { MAX_UTC_OFFSET_MINUTES } from "@core/content/types";
import { isTime, makeTime, type Day, type Time } from "@core/dates";

import { DATE_PATTERN, parseDay } from "./days";
import { accept, refuse, type Parsed } from "./parsed";
import { nameKey, plain } from "./text";

const TIME =
  /^(?<before>午前|朝|午後|夜|am|pm)?(?<hours>\d{1,2})(?::(?<minutes>\d\d)(?::[0-5]\d)?|時(?:(?<spelled>\d{1,2})分|(?<half>半))?|(?=[ap]m))(?<after>am|pm)?(?:までに?)?$/;
const AFTERNOON = ["午後", "夜", "pm"];
const DATE_THEN_TIME = new RegExp(String.raw`^(?<date>${DATE_PATTERN})(?:[\st]*(?<time>.+))?$`);
/** Only the minutes that zones have, so that Japan's 540 minutes are not read as 5:40. */
const OFFSET = /^(?:utc|gmt)?([+-]?)(\d{1,2})(?::?(00|30|45)(?::00)?)?$/;
const JAPAN_OFFSET_MINUTES = 9 * 60;

export function parseTime(text: string): Parsed<Time> {
  const parts = TIME.exec(nameKey(text).replace(/([ap])\.m\./, "$1m"))?.groups;
  if (!parts) return refuse("badTime");
  const period = parts.before ?? parts.after;
  let hours = Number(parts.hours);
  // 午前12時 is noon to some and midnight to others.
  if (period && (hours > 12 || (hours === 12 && !period.endsWith("m")))) return refuse("badTime");
  if (period) hours = (hours % 12) + (AFTERNOON.includes(period) ? 12 : 0);
  const time = makeTime(hours, parts.half ? 30 : Number(parts.minutes ?? parts.spelled ?? 0));
  return isTime(time) ? accept(time) : refuse("badTime");
}

/** A date, with or without a time of day. */
export function parseMoment(text: string): Parsed<{ day: Day; time: Time }> {
  const parts = DATE_THEN_TIME.exec(plain(text).toLowerCase())?.groups;
  if (!parts) return refuse("badDate");
  const day = parseDay(parts.date!);
  if (!day.ok) return day;
  const time = parseTime(parts.time ?? "0:00");
  return time.ok ? accept({ day: day.value, time: time.value }) : time;
}

/** In minutes. Excel turns a typed `+09:00` into the time 9:00, so the sign may be missing. */
export function parseUtcOffset(text: string): Parsed<number> {
  const written = nameKey(text);
  if (["jst", "asia/tokyo", "日本", "日本時間"].includes(written)) {
    return accept(JAPAN_OFFSET_MINUTES);
  }
  const match = OFFSET.exec(written);
  const minutes = match ? Number(match[2]) * 60 + Number(match[3] ?? 0) : Infinity;
  if (minutes > MAX_UTC_OFFSET_MINUTES) return refuse("badOffset");
  return accept(match?.[1] === "-" ? 0 - minutes : minutes);
}

/** As an ISO 8601 time ends: `+09:00`. */
export function formatUtcOffset(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? "-" : "+"}${makeTime(Math.floor(size / 60), size % 60)}`;
}
