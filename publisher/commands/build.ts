import type { Language } from "@core/language";

import { buildCity, type BuildOptions } from "../buildCity";
import { abridge, translate } from "../messages/translate";
import { COUNTED_LISTS, type Changes } from "../output/changes";
import { describeContents, printFindings } from "./print";

/** Answers with the exit code. */
export async function runBuild(options: BuildOptions, language: Language): Promise<number> {
  const result = await buildCity(options);
  printFindings(result.findings, language);
  if (!result.ok) {
    const count = result.findings.filter((finding) => finding.level === "error").length;
    console.error(translate(language, "buildFailed", { count }));
    return 1;
  }
  const { content, unchanged, changes } = result;
  const values = { version: content.version, path: options.out };
  console.log(translate(language, unchanged ? "unchanged" : "built", values));
  console.log(describeContents(content, language));
  if (changes && !unchanged) console.log(describeChanges(changes, language));
  return 0;
}

function describeChanges({ days, previousRange, ...lists }: Changes, language: Language): string {
  const lines = [
    previousRange && translate(language, "changedRange", { ...previousRange }),
    days.count > 0
      ? translate(language, "changedDays", { ...days, dates: abridge(days.dates) })
      : translate(language, "noChangedDays"),
    ...COUNTED_LISTS.filter((list) => Object.values(lists[list]).some(Boolean)).map((list) =>
      translate(language, "changedRecords", { list: translate(language, list), ...lists[list] }),
    ),
  ];
  return [translate(language, "changesHeading"), ...lines.filter(Boolean)].join("\n  ");
}
