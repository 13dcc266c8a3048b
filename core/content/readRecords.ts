import * as v from "valibot";

import type { Work } from "../work";
import type { Problem } from "./problems";

type Issue = v.BaseIssue<unknown>;

/** What reading has found wrong so far. */
export interface Faults {
  /** One for each record that cannot be used. */
  records: Problem[];
  /** One for each field that was left out of a record that can. */
  fields: Problem[];
}

const RECORDS_PER_STEP = 50;

/** Optional fields that can change no day, time or bin. A fault in one costs only that field. */
const DISPENSABLE = new Set<unknown>([
  "phone",
  "url",
  "attribution",
  "calendarFeeds",
  "dayNotes",
  "districtReading",
  "shortName",
  "translations",
]);

/** The sound records of a list. */
export function* readRecords<Entry extends { id?: string }>(
  list: string,
  records: unknown[],
  schema: v.GenericSchema<unknown, Entry>,
  faults: Faults,
  faultOf?: (entry: Entry) => Problem | undefined,
): Work<Entry[]> {
  const entries: Entry[] = [];
  const ids = new Set<string>();
  for (let index = 0; index < records.length; index++) {
    if (index % RECORDS_PER_STEP === 0) yield;
    const place = `${list}[${index}]`;
    const entry = readRecord(records[index], schema, faults, place);
    if (!entry) continue;
    const { id } = entry;
    const fault: Problem | undefined =
      id !== undefined && ids.has(id)
        ? { code: "duplicateId", path: "id", found: id }
        : faultOf?.(entry);
    if (fault) {
      faults.records.push({ ...fault, path: `${place}.${fault.path}` });
      continue;
    }
    if (id !== undefined) ids.add(id);
    entries.push(entry);
  }
  return entries;
}

/** The record, or `undefined` when it cannot be used. It deletes faulty dispensable fields. */
export function readRecord<Entry>(
  record: unknown,
  schema: v.GenericSchema<unknown, Entry>,
  faults: Faults,
  place?: string,
): Entry | undefined {
  const result = v.safeParse(schema, record);
  if (result.success) return result.output;

  const fatal = result.issues.find((issue) => !dispensableFieldOf(issue));
  if (fatal) {
    faults.records.push(problemOf(fatal, place));
    return undefined;
  }
  for (const issue of result.issues) {
    const { input, key } = dispensableFieldOf(issue)!;
    delete (input as Record<string, unknown>)[key as string];
    faults.fields.push(problemOf(issue, place));
  }
  return v.parse(schema, record);
}

function dispensableFieldOf({ path }: Issue): v.IssuePathItem | undefined {
  // A `city` that is no object holds no clock to lose.
  if (path?.length === 1 && path[0].key === "city") return path[0];
  return path?.find(({ key }) => DISPENSABLE.has(key));
}

function problemOf(issue: Issue, place?: string): Problem {
  const path = [place, v.getDotPath(issue)].filter(Boolean).join(".");
  return issue.input === undefined
    ? { code: "missing", path }
    : { code: "invalid", path, found: issue.input };
}
