import type { ReactElement } from "react";

import { localize } from "@core/content/localize";

import { AreaList } from "@/components/area/AreaList";
import { GoneScreen } from "@/components/GoneScreen";
import { DetailHeader } from "@/components/Header";
import { PendingScreen } from "@/components/PendingScreen";
import { Column, Screen } from "@/components/Screen";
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
  if (!cityAreas) return <PendingScreen title={screens.Areas} lost={cityAreas === null} />;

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
