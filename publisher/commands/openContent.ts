import { describeProblem } from "@core/content/problems";
import { problemsOf } from "@core/content/readPackage";
import type { ContentPackage } from "@core/content/types";
import type { Language } from "@core/language";

import { readStoredPackage } from "../output/contentFolder";
import type { Report } from "../report";

/** A folder's package as the app would hold it. Whatever it would leave out is reported. */
export async function openContent(
  folder: string,
  language: Language,
  report: Report,
): Promise<ContentPackage | undefined> {
  const result = (await readStoredPackage(folder))?.result;
  if (!result) {
    report.error("noPackage", {}, { path: folder });
    return undefined;
  }
  for (const problem of problemsOf(result)) {
    report.error("packageProblem", {}, { reason: describeProblem(problem, language) });
  }
  return result.ok ? result.content : undefined;
}
