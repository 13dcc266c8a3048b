import type { Notice } from "../content/types";
import { addDays, type Day } from "../dates";

/** The schedule changes for Home: those that touch today or tomorrow, then the other unread ones. */
export function bannerNotices(
  notices: Notice[],
  readIds: ReadonlySet<string>,
  today: Day,
): Notice[] {
  const tomorrow = addDays(today, 1);
  const changes = notices.filter((notice) => notice.category === "scheduleChange");
  const imminent = changes.filter((notice) =>
    notice.affectedDates?.some((date) => date === today || date === tomorrow),
  );
  return [...new Set([...imminent, ...changes.filter((notice) => !readIds.has(notice.id))])];
}
