import { wallClockAt } from "@core/clock";
import { describeProblem, MAX_PACKAGE_MEGABYTES } from "@core/content/problems";
import { problemsOf, readPackage } from "@core/content/readPackage";
import type { ContentPackage } from "@core/content/types";
import { finish } from "@core/work";

import { compileCity, type CityContent } from "./compileCity";
import { changesBetween, type Changes } from "./output/changes";
import {
  missingFeeds,
  readStoredPackage,
  readStoredVersion,
  type StoredPackage,
} from "./output/contentFolder";
import { guardAgainstLosses, warnAboutRange, type Permissions } from "./output/safeguards";
import { writeOutput } from "./output/writeOutput";
import { Report, type Finding } from "./report";
import { readSource } from "./source/readSource";

export interface BuildOptions extends Permissions {
  /** A folder of sheets, or one workbook. */
  source: string;
  out: string;
  /** In epoch milliseconds. */
  now?: number;
}

export interface Built {
  content: ContentPackage;
  /** Whether `out` already held this content, whose version then stays. */
  unchanged: boolean;
  /** `null` when there was no previous output to compare with. */
  changes: Changes | null;
}

/** `findings` holds the warnings and, when the build failed, at least one error. */
export type BuildResult = { findings: Finding[] } & (({ ok: true } & Built) | { ok: false });

/** Builds the sheets into a content folder. It prints nothing, and a failure changes nothing. */
export async function buildCity(options: BuildOptions): Promise<BuildResult> {
  const report = new Report();
  try {
    const compiled = await compileCity(await readSource(options.source, report), report);
    const built = compiled && (await publish(compiled, options, report));
    if (built) return { ok: true, ...built, findings: report.findings };
  } catch (error) {
    // Only the file system's refusals are the editor's to fix.
    const { syscall, message } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    report.error("fileSystem", {}, { reason: message });
  }
  return { ok: false, findings: report.findings };
}

async function publish(
  compiled: CityContent,
  { out, now = Date.now(), ...permissions }: Omit<BuildOptions, "source">,
  report: Report,
): Promise<Built | undefined> {
  const stored = await readStoredPackage(out);
  const announced = await readStoredVersion(out);
  const previous = stored?.result.ok ? stored.result.content : undefined;
  if (stored && !previous && isAnotherKindOfFile(stored)) {
    report.error("foreignOutput", {}, { path: out });
    return undefined;
  }

  const textAs = (version: number, generatedAt: string): string =>
    `${JSON.stringify({ version, generatedAt, ...compiled })}\n`;
  const unchanged =
    previous !== undefined &&
    previous.version >= (announced ?? 0) &&
    textAs(previous.version, previous.generatedAt) === stored?.text;
  // The clock makes the version rise even in an empty folder on another computer.
  const version = Math.max(Math.floor(now), (previous?.version ?? 0) + 1, (announced ?? 0) + 1);
  const text = unchanged ? stored.text : textAs(version, new Date(now).toISOString());
  const content = unchanged ? previous : asTheAppReadsIt(text, report);
  if (!content) return undefined;

  const today = wallClockAt(now, content.city?.utcOffsetMinutes).day;
  warnAboutRange(content, today, report);
  if (previous) guardAgainstLosses(previous, content, today, permissions, report);
  else report.warn(stored ? "previousUnreadable" : "noPrevious");
  if (report.hasErrors) return undefined;

  const isWhole =
    unchanged && announced === content.version && (await missingFeeds(out, content)).length === 0;
  if (!isWhole) writeOutput(out, content, text);
  return { content, unchanged, changes: previous ? changesBetween(previous, content) : null };
}

/** npm names its own file package.json too. */
function isAnotherKindOfFile({ text, result }: StoredPackage): boolean {
  const isJson = !result.ok && !["notJson", "tooLarge"].includes(result.problems[0].code);
  return isJson && !text.includes('"collectionDays"');
}

/** Nothing is published that the app would reject or trim. */
function asTheAppReadsIt(text: string, report: Report): ContentPackage | undefined {
  const result = finish(readPackage(text));
  const problems = problemsOf(result);
  for (const problem of problems) {
    if (problem.code === "tooLarge") {
      report.error("packageTooLarge", {}, { limit: MAX_PACKAGE_MEGABYTES });
    } else report.error("appWouldRefuse", {}, { reason: describeProblem(problem, "en") });
  }
  return result.ok && problems.length === 0 ? result.content : undefined;
}
