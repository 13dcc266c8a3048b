import type { ContentPackage } from "@core/content/types";
import type { Language } from "@core/language";

import { describeFinding } from "../messages/describeFinding";
import { translate } from "../messages/translate";
import type { Finding } from "../report";

/** Errors come last, where they stay in sight. */
export function printFindings(findings: Finding[], language: Language): void {
  for (const level of ["warning", "error"]) {
    for (const finding of findings.filter((entry) => entry.level === level)) {
      console.error(describeFinding(finding, language));
    }
  }
}

export function describeContents(content: ContentPackage, language: Language): string {
  return translate(language, "contents", {
    from: content.calendarFrom,
    to: content.calendarTo,
    areas: content.areas.length,
    wasteTypes: content.wasteTypes.length,
    items: content.items.length,
    faqs: content.faqs.length,
    notices: content.notices.length,
  });
}
