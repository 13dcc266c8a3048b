import type { Notice } from "../content/types";
import { addDays, type Day } from "../dates";

/** The schedule changes for Home: those that touch today or tomorrow, and the other unread ones. */
export function bannerNotices(
  notices: Notice[],
  readIds: ReadonlySet<string>,
  today: Day,
): { imminent: Notice[]; unread: Notice[] } {
  const tomorrow = addDays(today, 1);
  const isImminent = ({ affectedDates }: Notice): boolean =>
    (affectedDates ?? []).some((date) => date === today || date === tomorrow);
  const changes = notices.filter((notice) => notice.category === "scheduleChange");
  return {
    imminent: changes.filter(isImminent),
    unread: changes.filter((notice) => !isImminent(notice) && !readIds.has(notice.id)),
  };
}
