import * as v from "valibot";

import type { Work } from "../work";
import { checkCollectionDays, checkSharing } from "./checkSchedule";
import { MAX_PACKAGE_BYTES, type Problem } from "./problems";
import * as schemas from "./schemas";
import type { CollectionDay, ContentPackage, Item } from "./types";

export type PackageResult =
  /** `skipped` has one entry for each item, FAQ, notice or day note that was left out. */
  | { ok: true; content: ContentPackage; skipped: Problem[] }
  | { ok: false; problems: [Problem, ...Problem[]] };

const RECORDS_PER_STEP = 50;

/** The number in a `version.json`, or `null` when the text is anything else. */
export function readVersionFile(text: string): number | null {
  const result = v.safeParse(schemas.versionFileSchema, parseJson(text));
  return result.success ? result.output.version : null;
}

/** Validates the text of a `package.json`. The app and the publisher accept the same packages. */
export function* readPackage(text: string): Work<PackageResult> {
  if (exceedsSizeLimit(text)) return { ok: false, problems: [{ code: "tooLarge" }] };
  const json = parseJson(text);
  if (json === undefined) return { ok: false, problems: [{ code: "notJson" }] };
  yield;
  return yield* checkPackage(json);
}

/** Validates a package that is already parsed. */
export function* checkPackage(json: unknown): Work<PackageResult> {
  const outlined = v.safeParse(schemas.outlineSchema, json);
  if (!outlined.success) {
    const [first, ...rest] = outlined.issues;
    return { ok: false, problems: [problemOf(first), ...rest.map((issue) => problemOf(issue))] };
  }
  const outline = outlined.output;

  const problems: Problem[] = [];
  const readList = <Entry extends object>(
    list: "areas" | "wasteTypes" | "items" | "faqs" | "notices" | "dayNotes",
    schema: v.GenericSchema<unknown, Entry>,
    faultOf?: (entry: Entry) => Problem | undefined,
  ) => readRecords(list, outline[list] ?? [], schema, problems, faultOf);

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
  return { ok: true, content, skipped: problems };
}

/** The sound records of a list. Each of the others adds one problem. */
function* readRecords<Entry extends { id?: string }>(
  list: string,
  records: unknown[],
  schema: v.GenericSchema<unknown, Entry>,
  problems: Problem[],
  faultOf?: (entry: Entry) => Problem | undefined,
): Work<Entry[]> {
  const entries: Entry[] = [];
  const ids = new Set<string>();
  for (let index = 0; index < records.length; index++) {
    if (index % RECORDS_PER_STEP === 0) yield;
    const result = v.safeParse(schema, records[index]);
    if (!result.success) {
      problems.push(problemOf(result.issues[0], `${list}[${index}]`));
      continue;
    }
    const { id } = result.output;
    const fault: Problem | undefined =
      id !== undefined && ids.has(id)
        ? { code: "duplicateId", path: "id", found: id }
        : faultOf?.(result.output);
    if (fault) {
      problems.push({ ...fault, path: `${list}[${index}].${fault.path}` });
      continue;
    }
    if (id !== undefined) ids.add(id);
    entries.push(result.output);
  }
  return entries;
}

function unknownTypeOf(item: Item, typeIds: Set<string>): Problem | undefined {
  if (!typeIds.has(item.wasteTypeId)) {
    return { code: "unknownWasteType", path: "wasteTypeId", found: item.wasteTypeId };
  }
  const found = item.otherWasteTypeIds?.find((id) => !typeIds.has(id));
  if (found !== undefined) return { code: "unknownWasteType", path: "otherWasteTypeIds", found };
  return undefined;
}

function problemOf(issue: v.BaseIssue<unknown>, within?: string): Problem {
  const path = [within, v.getDotPath(issue)].filter(Boolean).join(".");
  return issue.input === undefined
    ? { code: "missing", path }
    : { code: "invalid", path, found: issue.input };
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
