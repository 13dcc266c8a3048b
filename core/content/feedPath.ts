/**
 * The file in `calendars/` that holds an area's feed: `<areaId>.ics`, with every character that
 * could name another folder, or that some system refuses, written as `~` and its hex code.
 */
export function feedFileName(areaId: string): string {
  const escape = (character: string) => `~${character.charCodeAt(0).toString(16).padStart(2, "0")}`;
  return `${areaId.replace(/^\.|[\0-\x1f\x7f~/\\:*?"<>|%#]/g, escape)}.ics`;
}

/** The feed's address below the base URL. */
export function feedPath(areaId: string): string {
  return `calendars/${encodeURIComponent(feedFileName(areaId))}`;
}
