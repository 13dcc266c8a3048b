import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { TabHeader } from "@/components/Header";
import { Menu, MenuRow } from "@/components/Menu";
import { ScrollScreen } from "@/components/ScrollScreen";
import { TypeTile } from "@/components/TypeTile";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useNextCollectionText } from "@/hooks/useNextCollectionText";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";
import { guideText } from "@/locales/guide";

export function GuideScreen(): ReactElement {
  const text = useText(guideText);
  const { screens } = useText(commonText);
  const navigation = useAppNavigation();
  const { wasteTypes } = useContent();
  const nextCollectionOf = useNextCollectionText();
  return (
    <ScrollScreen>
      <TabHeader title={screens.Guide} />
      {wasteTypes.length === 0 ? (
        <EmptyState icon="book-open" title={text.noTypes} />
      ) : (
        <Menu>
          {wasteTypes.map((type) => (
            <MenuRow
              key={type.id}
              testID={`guide-${type.id}`}
              icon={<TypeTile type={type} />}
              label={type.name}
              detail={[type.originalName, nextCollectionOf(type).text].filter(Boolean).join("\n")}
              onPress={() => navigation.navigate("WasteType", { typeId: type.id })}
            />
          ))}
        </Menu>
      )}
    </ScrollScreen>
  );
}
