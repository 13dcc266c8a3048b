import { wallClockAt } from "@core/clock";
import { indexSchedules } from "@core/content/schedules";
import type { ContentPackage } from "@core/content/types";
import type { Language } from "@core/language";
import { finish } from "@core/work";

import { abridge, translate } from "../messages/translate";
import { missingFeeds, readStoredVersion } from "../output/contentFolder";
import { warnAboutRange } from "../output/safeguards";
import { Report } from "../report";
import { openContent } from "./openContent";
import { describeContents, printFindings } from "./print";

/** Answers with the exit code. */
export async function runCheck(folder: string, language: Language): Promise<number> {
  const report = new Report();
  const content = await openContent(folder, language, report);
  const announced = await readStoredVersion(folder);
  if (announced === null) report.error("badVersionFile");
  if (content) {
    const { version } = content;
    if (announced !== null && announced !== version) {
      report.error("versionsDiffer", {}, { announced, version });
    }
    const files = await missingFeeds(folder, content);
    if (files.length > 0) {
      report.error("missingFeeds", {}, { count: files.length, files: abridge(files) });
    }
    warnAboutEmptyAreas(content, report);
    warnAboutRange(content, wallClockAt(Date.now(), content.city?.utcOffsetMinutes).day, report);
  }

  printFindings(report.findings, language);
  if (!content || report.hasErrors) return 1;
  console.log(translate(language, "checkPassed", { version: content.version, path: folder }));
  console.log(describeContents(content, language));
  return 0;
}

function warnAboutEmptyAreas(content: ContentPackage, report: Report): void {
  const served = new Map(finish(indexSchedules(content)).areas);
  const names = content.areas.filter((area) => !served.has(area.id)).map((area) => area.name);
  if (names.length > 0) report.warn("areasWithoutDays", {}, { areas: abridge(names) });
}
