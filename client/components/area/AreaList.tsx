import type { ReactElement } from "react";
import { toRomaji } from "wanakana";

import { formatDay } from "@core/calendar/format";
import { tellingCollections } from "@core/calendar/namesakes";
import { localize } from "@core/content/localize";
import type { Area } from "@core/content/types";
import type { Language } from "@core/language";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { CityAreas } from "@/hooks/useCityAreas";
import { useContent } from "@/hooks/useContent";
import { useLanguage, useText } from "@/hooks/useText";
import { useToday } from "@/hooks/useWallClock";
import { areaText } from "@/locales/area";
import { collectionText } from "@/locales/collection";
import { chooseArea } from "@/store/setupStore";
import { showToast } from "@/store/toastStore";

import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { List } from "../List";
import { ListCard } from "../ListCard";

interface AreaListProps {
  areas: Area[];
  cityAreas: CityAreas;
}

/** Areas to choose from. A tap saves the choice. */
export function AreaList({ areas, cityAreas }: AreaListProps): ReactElement {
  const text = useText(areaText);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const current = useContent().area;

  async function choose(area: Area): Promise<void> {
    await chooseArea(area.id);
    // In setup there is nowhere to return to: the app moves on by itself.
    if (!current) return;
    showToast("success", text.changed(localize(area, language).name));
    const { routes } = navigation.getState();
    const first = routes.findIndex(({ name }) => name === "Districts" || name === "Areas");
    // A second tap, or Back, may have closed these screens meanwhile.
    if (first >= 0) navigation.pop(routes.length - first);
  }

  function renderArea({ item: area }: { item: Area }): ReactElement {
    const { name, districtName } = localize(area, language);
    const isCurrent = area.id === current?.id;
    const details = [
      districtName,
      name === area.name ? readingFor(area.reading, language) : area.name,
      isCurrent && text.current,
    ];
    const namesakes = cityAreas.namesakes.get(area.id);
    return (
      <ListCard
        testID={`area-${area.id}`}
        title={name}
        detail={details.filter(Boolean).join(" · ")}
        icon={isCurrent ? "check" : undefined}
        onPress={() => choose(area)}
      >
        {namesakes && <NextCollections area={area} namesakes={namesakes} cityAreas={cityAreas} />}
      </ListCard>
    );
  }

  return (
    <List
      data={areas}
      keyExtractor={(area) => area.id}
      renderItem={renderArea}
      ListEmptyComponent={
        <EmptyState icon="map-pin" title={text.noMatch} hint={text.noMatchHint} />
      }
    />
  );
}

/** A reading as the resident can read it. Some cities give only an index letter, which is no help. */
export function readingFor(reading: string | undefined, language: Language): string {
  if (!reading || reading.length < 2) return "";
  return language === "ja"
    ? reading
    : toRomaji(reading).replace(/^./, (first) => first.toUpperCase());
}

function NextCollections({
  area,
  namesakes,
  cityAreas,
}: {
  area: Area;
  namesakes: Area[];
  cityAreas: CityAreas;
}): ReactElement {
  const text = useText(areaText);
  const { listSeparator } = useText(collectionText);
  const language = useLanguage();
  const today = useToday();
  const { wasteTypes } = useContent();
  const lines = tellingCollections(cityAreas.city, area, namesakes, today).map(
    ({ date, typeIds }) => {
      const names = wasteTypes.filter((type) => typeIds.includes(type.id)).map((type) => type.name);
      return `${formatDay(date, language)}  ${names.join(listSeparator)}`;
    },
  );
  return (
    <>
      <AppText variant="tag" color="warning">
        {text.sameName}
      </AppText>
      <AppText variant="note">{lines.join("\n")}</AppText>
    </>
  );
}
