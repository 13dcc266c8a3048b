import { findNamesakes } from "@core/calendar/namesakes";
import type { CityContent } from "@core/content/areaContent";
import type { Area } from "@core/content/types";
import {
  groupByDistrict,
  indexAreas,
  type AreaIndexEntry,
  type District,
} from "@core/search/areas";
import type { Work } from "@core/work";

import { useBuiltInSlices } from "./useBuiltInSlices";
import { usePart } from "./usePart";

export interface CityAreas {
  city: CityContent;
  districts: District[];
  searchIndex: AreaIndexEntry[];
  namesakes: Map<string, Area[]>;
}

function* arrange(city: CityContent): Work<CityAreas> {
  const districts = groupByDistrict(city.areas);
  yield;
  const searchIndex = indexAreas(districts);
  yield;
  return { city, districts, searchIndex, namesakes: findNamesakes(city.areas) };
}

/** Every area of the city: `undefined` while they load, `null` when the device has lost them. */
export function useCityAreas(): CityAreas | null | undefined {
  const city = usePart("city");
  const arranged = useBuiltInSlices(city, arrange);
  return city === null ? null : arranged;
}
