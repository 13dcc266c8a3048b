import { memo, type ReactElement } from "react";

import { bannerNotices } from "@core/calendar/bannerNotices";
import { formatDay } from "@core/calendar/format";
import type { Day } from "@core/dates";
import type { Language } from "@core/language";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useReadNoticeIds } from "@/hooks/useReadNoticeIds";
import { useLanguage, useText } from "@/hooks/useText";
import { useToday } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";

import { Banner } from "../Banner";

const DAYS_LISTED = 3;

/** Leads to the most pressing schedule change. */
export const ChangeBanner = memo(function ChangeBanner({
  only,
}: {
  only?: "imminent" | "unread";
}): ReactElement | null {
  const text = useText(calendarText);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const readIds = useReadNoticeIds();
  const changes = bannerNotices(useContent().notices, readIds, useToday());
  const [notice, ...others] = only ? changes[only] : [...changes.imminent, ...changes.unread];
  if (!notice) return null;

  return (
    <Banner
      testID="change-banner"
      text={notice.title}
      detail={[
        listDays(notice.affectedDates ?? [], language),
        others.length > 0 && text.more(others.length),
      ]
        .filter(Boolean)
        .join("\n")}
      onPress={() =>
        // Once the first is read, the list is the only way on to the others.
        readIds.has(notice.id) && others.length > 0
          ? navigation.navigate("Notices")
          : navigation.navigate("Notice", { noticeId: notice.id })
      }
    />
  );
});

/** Without its dates, "Plastics move to Thursday" would seem to be about this week. */
function listDays(days: Day[], language: Language): string {
  const listed = [...days]
    .sort()
    .slice(0, DAYS_LISTED)
    .map((day) => formatDay(day, language));
  return [...listed, ...(days.length > DAYS_LISTED ? ["…"] : [])].join(" · ");
}
