import { memo, type ReactElement } from "react";

import { bannerNotices } from "@core/calendar/bannerNotices";
import { formatDay, formatTime } from "@core/calendar/format";
import type { Day } from "@core/dates";
import type { Language } from "@core/language";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useReadNoticeIds } from "@/hooks/useReadNoticeIds";
import { useLanguage, useText } from "@/hooks/useText";
import { useIsTravelling, useWallClock } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";
import { commonText } from "@/locales/common";
import { useRefreshStore } from "@/store/refreshStore";

import { Banner } from "../Banner";

const DAYS_LISTED = 3;

/** What the resident should know before trusting the days below. */
export const CalendarBanners = memo(function CalendarBanners(): ReactElement {
  const text = useText(calendarText);
  const { downloading } = useText(commonText);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const content = useContent();
  const now = useWallClock();
  const travelling = useIsTravelling();
  const { onRefresh } = usePullToRefresh();
  const isDownloading = useRefreshStore((state) => state.activity === "downloading");
  const readIds = useReadNoticeIds();
  const [notice, ...others] = bannerNotices(content.notices, readIds, now.day);

  return (
    <>
      {isDownloading && <Banner tone="info" icon="download-cloud" text={downloading} />}
      {now.day > content.calendarTo && (
        <Banner
          icon="refresh-cw"
          text={text.expired}
          detail={text.expiredHint}
          onPress={onRefresh}
        />
      )}
      {travelling && (
        <Banner
          tone="info"
          icon="globe"
          text={text.cityClock(`${formatDay(now.day, language)} ${formatTime(now.time)}`)}
        />
      )}
      {notice && (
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
      )}
    </>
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
