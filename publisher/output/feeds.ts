import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { feedFileName } from "@core/content/feedPath";
import { indexSchedules, scheduleAt, type Schedule } from "@core/content/schedules";
import type { Area, ContentPackage, WasteType } from "@core/content/types";
import { addDays, type Day, type Time } from "@core/dates";
import { finish } from "@core/work";

import { cached, groupBy, unique } from "../collections";

export interface Feed {
  areaId: string;
  /** An iCalendar file (RFC 5545). */
  bytes: Buffer;
}

const MAX_LINE_BYTES = 75;
const EVENT_OPENING = "BEGIN:VEVENT\r\nUID:";
const AREA_KEY_LENGTH = 20;
const EPOCH_OF_SEQUENCE = Date.UTC(2020, 0, 1);

/** Writes every area's feed into `folder`. It never overwrites, so no feed can replace another. */
export function writeFeeds(content: ContentPackage, folder: string): void {
  mkdirSync(folder, { recursive: true });
  for (const { areaId, bytes } of feedsOf(content)) {
    writeFileSync(join(folder, feedFileName(areaId)), bytes, { flag: "wx" });
  }
}

/**
 * One feed at a time, since all of a large city's would fill the memory. Events are written once
 * for each schedule: a calendar library would build over a million of them for 5,000 areas.
 */
export function* feedsOf(content: ContentPackage): Generator<Feed> {
  const index = finish(indexSchedules(content));
  const positions = new Map(index.areas);
  const eventsOf = eventWriter(content);
  const groups = groupBy(content.areas, (area) => `${positions.get(area.id)} ${area.deadlineTime}`);
  for (const areas of groups.values()) {
    const position = positions.get(areas[0]!.id);
    const schedule = position === undefined ? {} : scheduleAt(index, position);
    const bodyFor = bodyWriter(eventsOf(schedule, areas[0]!.deadlineTime));
    for (const area of areas) {
      // An event is one area's day, so a change of types replaces it in the resident's calendar.
      const hash = createHash("sha256").update(`${content.city?.name}\0${area.id}`).digest("hex");
      const body = bodyFor(Buffer.from(hash.slice(0, AREA_KEY_LENGTH)));
      yield { areaId: area.id, bytes: Buffer.concat([Buffer.from(headerOf(area, content)), body]) };
    }
  }
}

/** Encodes the events once, and answers with a function that puts an area's key in their UIDs. */
function bodyWriter(events: string[]): (areaKey: Buffer) => Buffer {
  const opening = `${EVENT_OPENING}${"0".repeat(AREA_KEY_LENGTH)}-`;
  const components = events.length > 0 ? opening + events.join(opening) : NO_EVENTS;
  const body = Buffer.from(`${components}END:VCALENDAR\r\n`);
  const sizes = events.map((event) => opening.length + Buffer.byteLength(event));
  return (areaKey) => {
    let at = EVENT_OPENING.length;
    for (const size of sizes) {
      body.set(areaKey, at);
      at += size;
    }
    return body;
  };
}

/** A calendar must hold one component, and a time zone shows nothing. */
const NO_EVENTS = lines(
  "BEGIN:VTIMEZONE",
  "TZID:UTC",
  "BEGIN:STANDARD",
  "DTSTART:19700101T000000",
  "TZOFFSETFROM:+0000",
  "TZOFFSETTO:+0000",
  "END:STANDARD",
  "END:VTIMEZONE",
);

function headerOf(area: Area, { city }: ContentPackage): string {
  const place = unique([city?.name, area.districtName, area.name]).filter(Boolean);
  const title = escapeText(`ごみ収集日 ${place.join(" ")}`);
  return lines(
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//gomi-calendar//publisher//JA",
    "CALSCALE:GREGORIAN",
    `NAME:${title}`,
    `X-WR-CALNAME:${title}`,
    "REFRESH-INTERVAL;VALUE=DURATION:PT12H",
    "X-PUBLISHED-TTL:PT12H",
  );
}

/** Writes a schedule's events, each from the middle of its UID on. */
function eventWriter(content: ContentPackage): (schedule: Schedule, deadline?: Time) => string[] {
  const types = new Map(content.wasteTypes.map((type) => [type.id, type]));
  const stamp = new Date(content.generatedAt).toISOString().replace(/[-:]|\.\d+/g, "");
  // SEQUENCE must rise with the version and fit in 32 bits, which milliseconds do not.
  const { version } = content;
  const sequence =
    version > EPOCH_OF_SEQUENCE ? Math.floor((version - EPOCH_OF_SEQUENCE) / 1000) : version;

  const timings = new Map<Day, string>();
  const timingOf = (day: Day): string =>
    lines(
      `${compact(day)}@gomi-calendar`,
      `DTSTAMP:${stamp}`,
      `SEQUENCE:${sequence % 2 ** 31}`,
      `DTSTART;VALUE=DATE:${compact(day)}`,
      `DTEND;VALUE=DATE:${compact(addDays(day, 1))}`,
    );
  const wordings = new Map<string, string>();
  return (schedule, deadline) =>
    Object.entries(schedule).map(([day, ids]) => {
      const wording = cached(wordings, JSON.stringify([ids, deadline]), () =>
        wordingOf(
          ids.map((id) => types.get(id)!),
          deadline,
        ),
      );
      return cached(timings, day, () => timingOf(day)) + wording;
    });
}

function wordingOf(types: WasteType[], areaDeadline: Time | undefined): string {
  const names = types.map(({ name, pickup }) =>
    pickup === "onRequest" && !/予約|申し?込/.test(name) ? `${name}（申込制）` : name,
  );
  const deadlines = types.flatMap(({ name, deadlineTime }) => {
    const deadline = areaDeadline ?? deadlineTime;
    return deadline ? [`${name} ${deadline.replace(/^0/, "")}まで`] : [];
  });
  return lines(
    `SUMMARY:${escapeText(names.join("、"))}`,
    ...(deadlines.length > 0 ? [`DESCRIPTION:${escapeText(deadlines.join("\n"))}`] : []),
    "TRANSP:TRANSPARENT",
    "END:VEVENT",
  );
}

const compact = (day: Day): string => day.replace(/-/g, "");

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, "\\$&")
    .replace(/\r\n?|[\n\u0085\u2028\u2029]/g, "\\n")
    .replace(/[\0-\x08\x0b-\x1f\x7f]/g, "");
}

function lines(...unfolded: string[]): string {
  return unfolded.map((line) => `${fold(line)}\r\n`).join("");
}

/** Breaks a line every 75 bytes, never inside a character. */
function fold(line: string): string {
  let folded = "";
  let bytes = 0;
  for (const character of line) {
    const size = Buffer.byteLength(character);
    if (bytes + size > MAX_LINE_BYTES) {
      folded += "\r\n ";
      bytes = 1;
    }
    folded += character;
    bytes += size;
  }
  return folded;
}
