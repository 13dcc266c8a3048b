import { makePackage, makeType, weeklyRows } from "../../test-support/packages";

export const ALL_ON_WEDNESDAY = [0, 0, 0, 12, 0, 0, 0];

/** A package with twelve types. `perWeekday` says how many go out on each day, from Sunday. */
export function crowdedPackage(nameOf, perWeekday, fields = {}) {
  const wasteTypes = Array.from({ length: 12 }, (_, at) => makeType(`t${at}`, nameOf(at)));
  const ids = wasteTypes.map(({ id }) => id);
  const week = perWeekday.map((count) => count > 0 && ids.slice(-count));
  const collectionDays = weeklyRows("north-1", week, fields.calendarFrom, fields.calendarTo);
  return makePackage({ wasteTypes, collectionDays, items: [], ...fields });
}
