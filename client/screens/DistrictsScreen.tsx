import { useMemo, type ReactElement } from "react";

import { localize } from "@core/content/localize";
import { searchAreas, type District } from "@core/search/areas";

import { AreaList, readingFor } from "@/components/area/AreaList";
import { Banner } from "@/components/Banner";
import { LoadingState } from "@/components/EmptyState";
import { DetailHeader, TabHeader } from "@/components/Header";
import { List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { NoContent } from "@/components/NoContent";
import { Column, Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCityAreas, type CityAreas } from "@/hooks/useCityAreas";
import { useContent } from "@/hooks/useContent";
import { useDebouncedQuery } from "@/hooks/useDebouncedQuery";
import { useLanguage, useText } from "@/hooks/useText";
import { areaText } from "@/locales/area";
import { commonText } from "@/locales/common";
import { useRecordsStore } from "@/store/recordsStore";

export function DistrictsScreen(): ReactElement {
  const text = useText(areaText);
  const { screens } = useText(commonText);
  const { area, city } = useContent();
  const hadArea = useRecordsStore((records) => records.settings !== null);
  const cityAreas = useCityAreas();
  const [query, onTyped] = useDebouncedQuery();
  const Header = area ? DetailHeader : TabHeader;

  return (
    <Screen>
      <Column>
        <Header title={screens.Districts} subtitle={city?.name} />
        {hadArea && !area && <Banner text={text.gone} detail={text.goneHint} />}
        <SearchField testID="area-search" label={text.search} onTyped={onTyped} />
        {cityAreas === null && <NoContent />}
      </Column>
      {cityAreas === undefined && <LoadingState />}
      {cityAreas &&
        (query ? (
          <Matches key={query} cityAreas={cityAreas} query={query} />
        ) : (
          <Districts cityAreas={cityAreas} />
        ))}
    </Screen>
  );
}

function Matches({ cityAreas, query }: { cityAreas: CityAreas; query: string }): ReactElement {
  const areas = useMemo(() => searchAreas(cityAreas.searchIndex, query), [cityAreas, query]);
  return <AreaList areas={areas} cityAreas={cityAreas} />;
}

function Districts({ cityAreas }: { cityAreas: CityAreas }): ReactElement {
  const text = useText(areaText);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { districts } = cityAreas;
  // A town that names no districts goes straight to its areas.
  if (districts.length === 1 && !districts[0]!.name)
    return <AreaList areas={districts[0]!.areas} cityAreas={cityAreas} />;

  function renderDistrict({ item: { name, areas } }: { item: District }): ReactElement {
    const { districtName, districtReading } = localize(areas[0]!, language);
    const details = [
      districtName === name ? readingFor(districtReading, language) : name,
      text.areaCount(areas.length),
    ];
    return (
      <ListCard
        title={districtName || text.otherDistrict}
        detail={details.filter(Boolean).join(" · ")}
        onPress={() => navigation.navigate("Areas", { district: name })}
      />
    );
  }

  return <List data={districts} keyExtractor={({ name }) => name} renderItem={renderDistrict} />;
}
