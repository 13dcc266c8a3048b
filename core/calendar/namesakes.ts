import type { CityContent } from "../content/areaContent";
import { scheduleOf } from "../content/schedules";
import type { Area } from "../content/types";
import type { Day } from "../dates";
import { normalize } from "../search/normalize";

export interface TellingCollection {
  date: Day;
  typeIds: string[];
}

const SHOWN_COLLECTIONS = 3;

/** For each area that shares its district and name with another, all the areas of that name. */
export function findNamesakes(areas: Area[]): Map<string, Area[]> {
  const byName = new Map<string, Area[]>();
  for (const area of areas) {
    const key = normalize(`${area.districtName}\0${area.name}`);
    if (byName.has(key)) byName.get(key)!.push(area);
    else byName.set(key, [area]);
  }
  const groups = [...byName.values()].filter((group) => group.length > 1);
  return new Map(groups.flatMap((group) => group.map((area) => [area.id, group])));
}

/** An area's next collections, preferring those that its namesakes do not have. */
export function tellingCollections(
  city: CityContent,
  area: Area,
  namesakes: Area[],
  today: Day,
): TellingCollection[] {
  const others = namesakes
    .filter(({ id }) => id !== area.id)
    .map(({ id }) => scheduleOf(city.scheduleIndex, id));
  const upcoming = Object.entries(scheduleOf(city.scheduleIndex, area.id) ?? {})
    .filter(([date]) => date >= today)
    .map(([date, typeIds]) => ({ date, typeIds }));
  const telling = upcoming.filter(({ date, typeIds }) =>
    others.some((other) => String(other?.[date]) !== String(typeIds)),
  );
  return (telling.length > 0 ? telling : upcoming).slice(0, SHOWN_COLLECTIONS);
}
