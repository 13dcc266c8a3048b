import { memo, type ReactElement } from "react";

import { formatDay, formatTime } from "@core/calendar/format";

import { useContent } from "@/hooks/useContent";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useLanguage, useText } from "@/hooks/useText";
import { useIsTravelling, useWallClock } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";
import { commonText } from "@/locales/common";
import { useRefreshStore } from "@/store/refreshStore";

import { Banner } from "../Banner";

/** What the resident should know before trusting the days below. */
export const CalendarBanners = memo(function CalendarBanners(): ReactElement {
  const text = useText(calendarText);
  const { downloading } = useText(commonText);
  const language = useLanguage();
  const content = useContent();
  const now = useWallClock();
  const travelling = useIsTravelling();
  const { onRefresh } = usePullToRefresh();
  const isDownloading = useRefreshStore((state) => state.activity === "downloading");
  const behind = useRefreshStore((state) => state.behind);

  return (
    <>
      {isDownloading && <Banner tone="info" icon="download-cloud" text={downloading} />}
      {behind && !isDownloading && (
        <Banner text={text.outdated} detail={text.outdatedHint[behind]} onPress={onRefresh} />
      )}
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
    </>
  );
});
