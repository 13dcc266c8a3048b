import * as v from "valibot";

import type { Work } from "../work";
import { checkCollectionDays, checkSharing } from "./checkSchedule";
import { MAX_PACKAGE_BYTES, type Problem } from "./problems";
import { readRecord, readRecords, type Faults } from "./readRecords";
import * as schemas from "./schemas";
import type { CollectionDay, ContentPackage, Item } from "./types";

export type PackageResult =
  | {
      ok: true;
      content: ContentPackage;
      /** One for each item, FAQ, notice or day note that was left out. */
      skipped: Problem[];
      /** One for each faulty optional field that was left out of a record. */
      droppedFields: Problem[];
    }
  | { ok: false; problems: [Problem, ...Problem[]] };

/** The number in a `version.json`, or `null` when the text is anything else. */
export function readVersionFile(text: string): number | null {
  const result = v.safeParse(schemas.versionFileSchema, parseJson(text));
  return result.success ? result.output.version : null;
}

/** Validates the text of a `package.json`. The app and the publisher accept the same packages. */
export function* readPackage(text: string): Work<PackageResult> {
  if (exceedsSizeLimit(text)) return { ok: false, problems: [{ code: "tooLarge" }] };
  // Parsing cannot be paused, so it gets a turn to itself.
  yield;
  const json = parseJson(text);
  if (json === undefined) return { ok: false, problems: [{ code: "notJson" }] };
  yield;
  return yield* checkPackage(json);
}

/** Everything that is wrong with a package, whether or not the app would accept it. */
export function problemsOf(result: PackageResult): Problem[] {
  return result.ok ? [...result.droppedFields, ...result.skipped] : result.problems;
}

function* checkPackage(json: unknown): Work<PackageResult> {
  const faults: Faults = { records: [], fields: [] };
  const problems = faults.records;
  const outline = readRecord(json, schemas.outlineSchema, faults);
  if (!outline) return { ok: false, problems: [problems[0]!] };

  const readList = <Entry extends object>(
    list: "areas" | "wasteTypes" | "items" | "faqs" | "notices" | "dayNotes",
    schema: v.GenericSchema<unknown, Entry>,
    faultOf?: (entry: Entry) => Problem | undefined,
  ) => readRecords(list, outline[list] ?? [], schema, faults, faultOf);

  if (outline.calendarTo < outline.calendarFrom) {
    problems.push({ code: "reversedRange", path: "calendarTo", found: outline.calendarTo });
  }
  if (outline.areas.length === 0) problems.push({ code: "noAreas" });
  const areas = yield* readList("areas", schemas.areaSchema);
  const wasteTypes = yield* readList("wasteTypes", schemas.wasteTypeSchema);
  const typeIds = new Set(wasteTypes.map((type) => type.id));
  // A faulty area or type would be reported again by each of its rows.
  if (problems.length === 0) {
    checkSharing(areas, problems);
    yield* checkCollectionDays(outline.collectionDays, areas, typeIds, problems);
  }
  const [firstProblem, ...otherProblems] = problems;
  if (firstProblem) return { ok: false, problems: [firstProblem, ...otherProblems] };

  // From here a fault costs only its own record: it must not hold back a schedule change.
  const content: ContentPackage = {
    ...outline,
    areas,
    wasteTypes,
    collectionDays: outline.collectionDays as CollectionDay[],
    items: yield* readList("items", schemas.itemSchema, (item) => unknownTypeOf(item, typeIds)),
    faqs: yield* readList("faqs", schemas.faqSchema),
    notices: yield* readList("notices", schemas.noticeSchema),
    dayNotes: yield* readList("dayNotes", schemas.dayNoteSchema),
  };
  return { ok: true, content, skipped: problems, droppedFields: faults.fields };
}

function unknownTypeOf(item: Item, typeIds: Set<string>): Problem | undefined {
  if (!typeIds.has(item.wasteTypeId)) {
    return { code: "unknownWasteType", path: "wasteTypeId", found: item.wasteTypeId };
  }
  const found = item.otherWasteTypeIds?.find((id) => !typeIds.has(id));
  if (found !== undefined) return { code: "unknownWasteType", path: "otherWasteTypeIds", found };
  return undefined;
}

function parseJson(text: string): unknown {
  try {
    // Phones keep the byte-order mark that browsers drop.
    return JSON.parse(text.startsWith("\uFEFF") ? text.slice(1) : text);
  } catch {
    return undefined;
  }
}

function exceedsSizeLimit(text: string): boolean {
  // A character takes one to three bytes, so most texts need no counting.
  if (text.length * 3 <= MAX_PACKAGE_BYTES) return false;
  return (
    text.length > MAX_PACKAGE_BYTES || new TextEncoder().encode(text).length > MAX_PACKAGE_BYTES
  );
}
