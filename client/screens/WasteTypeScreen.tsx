import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { calendarTypes, deadlineOf } from "@core/calendar/collections";
import { formatTime } from "@core/calendar/format";
import type { ShownWasteType } from "@core/content/areaContent";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GoneScreen } from "@/components/GoneScreen";
import { DetailHeader } from "@/components/Header";
import { Prose } from "@/components/Prose";
import { ScrollScreen } from "@/components/ScrollScreen";
import { TypeTile } from "@/components/TypeTile";
import { useContent } from "@/hooks/useContent";
import { useNextCollectionText } from "@/hooks/useNextCollectionText";
import { useText } from "@/hooks/useText";
import { collectionText } from "@/locales/collection";
import { commonText } from "@/locales/common";
import { guideText } from "@/locales/guide";
import type { ScreenProps } from "@/navigation/routes";

export function WasteTypeScreen({ route }: ScreenProps<"WasteType">): ReactElement {
  const text = useText(guideText);
  const { screens } = useText(commonText);
  const type = useContent().wasteTypes.find(({ id }) => id === route.params?.typeId);
  if (!type) return <GoneScreen title={screens.WasteType} />;
  return (
    <ScrollScreen>
      <DetailHeader title={type.name} subtitle={type.originalName} />
      <NextCollection type={type} />
      <Prose title={text.mainItems} text={type.mainItems.map((item) => `• ${item}`).join("\n")} />
      <Prose title={text.howToPutOut} text={type.howToPutOut} />
      <Prose title={text.precautions} text={type.precautions} />
    </ScrollScreen>
  );
}

function NextCollection({ type }: { type: ShownWasteType }): ReactElement {
  const { nextCollection, putOutBy } = useText(collectionText);
  const content = useContent();
  const next = useNextCollectionText()(type);
  const isOnCalendar = calendarTypes(content).includes(type);
  const deadline = isOnCalendar ? deadlineOf(content, type) : null;
  return (
    <Card testID="next-collection" style={styles.next}>
      <TypeTile type={type} size={48} />
      <View style={styles.texts}>
        {isOnCalendar && (
          <AppText variant="note" color="secondary">
            {nextCollection}
          </AppText>
        )}
        <AppText variant="section">{next.text}</AppText>
        {deadline && (
          <AppText variant="label" color="accent">
            {putOutBy(formatTime(deadline))}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  next: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
