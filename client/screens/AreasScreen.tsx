import type { ReactElement } from "react";

import { localize } from "@core/content/localize";

import { AreaList } from "@/components/area/AreaList";
import { LoadingState } from "@/components/EmptyState";
import { GoneScreen } from "@/components/GoneScreen";
import { DetailHeader } from "@/components/Header";
import { NoContent } from "@/components/NoContent";
import { Column, Screen } from "@/components/Screen";
import { ScrollScreen } from "@/components/ScrollScreen";
import { useCityAreas } from "@/hooks/useCityAreas";
import { useLanguage, useText } from "@/hooks/useText";
import { areaText } from "@/locales/area";
import { commonText } from "@/locales/common";
import type { ScreenProps } from "@/navigation/routes";

export function AreasScreen({ route }: ScreenProps<"Areas">): ReactElement {
  const text = useText(areaText);
  const { screens } = useText(commonText);
  const language = useLanguage();
  const cityAreas = useCityAreas();
  if (!cityAreas)
    return (
      <ScrollScreen>
        <DetailHeader title={screens.Areas} />
        {cityAreas === null ? <NoContent /> : <LoadingState />}
      </ScrollScreen>
    );

  const district = cityAreas.districts.find(({ name }) => name === (route.params?.district ?? ""));
  if (!district) return <GoneScreen title={screens.Areas} />;
  return (
    <Screen>
      <Column>
        <DetailHeader
          title={localize(district.areas[0]!, language).districtName || text.otherDistrict}
          subtitle={screens.Areas}
        />
      </Column>
      <AreaList areas={district.areas} cityAreas={cityAreas} />
    </Screen>
  );
}
