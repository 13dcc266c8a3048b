import type { ReactElement } from "react";

import { DetailHeader } from "@/components/Header";
import { Menu, MenuRow } from "@/components/Menu";
import { ScrollScreen } from "@/components/ScrollScreen";
import { AlertsSection } from "@/components/settings/AlertsSection";
import { AlertTypesSection } from "@/components/settings/AlertTypesSection";
import { ContentSection } from "@/components/settings/ContentSection";
import { LanguageSection } from "@/components/settings/LanguageSection";
import { ResetRow } from "@/components/settings/ResetRow";
import { UpcomingSection } from "@/components/settings/UpcomingSection";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { settingsText } from "@/locales/settings";
import { useRecordsStore } from "@/store/recordsStore";

export function SettingsScreen(): ReactElement | null {
  const text = useText(settingsText);
  const { screens } = useText(commonText);
  const navigation = useAppNavigation();
  const { area } = useContent();
  const settings = useRecordsStore((records) => records.settings);
  // A reset clears them a moment before this screen is closed.
  if (!settings) return null;

  return (
    <ScrollScreen>
      <DetailHeader title={screens.Settings} />
      <Menu>
        <MenuRow
          icon="map-pin"
          label={text.changeArea}
          detail={[area?.districtName, area?.name].filter(Boolean).join(" · ")}
          onPress={() => navigation.navigate("Districts")}
        />
      </Menu>
      <AlertsSection settings={settings} />
      <AlertTypesSection settings={settings} />
      <UpcomingSection />
      <LanguageSection />
      <ContentSection />
      <ResetRow />
    </ScrollScreen>
  );
}
