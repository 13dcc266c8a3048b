import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { deadlineOf, isScheduled } from "@core/calendar/collections";
import { formatTime } from "@core/calendar/format";
import type { ShownWasteType } from "@core/content/areaContent";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useNextCollectionText } from "@/hooks/useNextCollectionText";
import { useText } from "@/hooks/useText";
import { collectionText } from "@/locales/collection";
import { dictionaryText } from "@/locales/dictionary";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { RichText } from "../RichText";
import { TypeRow } from "../TypeRow";

interface ItemTypeCardProps {
  type: ShownWasteType;
}

/** One of an item's bins: when it next goes out, or how to apply when it has no day. */
export function ItemTypeCard({ type }: ItemTypeCardProps): ReactElement {
  const text = useText(dictionaryText);
  const { nextCollection, putOutBy } = useText(collectionText);
  const navigation = useAppNavigation();
  const content = useContent();
  const next = useNextCollectionText()(type);
  const deadline = deadlineOf(content, type);

  return (
    <Card style={styles.card}>
      <TypeRow type={type} size="large" />
      <View>
        {next.dated && (
          <AppText variant="note" color="secondary">
            {nextCollection}
          </AppText>
        )}
        <AppText variant="section" color={next.dated ? "accent" : "warning"}>
          {next.text}
        </AppText>
        {next.dated && !!deadline && (
          <AppText variant="note" color="secondary">
            {putOutBy(formatTime(deadline))}
          </AppText>
        )}
      </View>
      {!isScheduled(type) && !!type.howToPutOut && (
        <View>
          <AppText variant="label" color="secondary" heading={2}>
            {type.pickup === "onRequest" ? text.howToApply : text.whatToDo}
          </AppText>
          <RichText text={type.howToPutOut} />
        </View>
      )}
      <Button
        kind="secondary"
        icon="book-open"
        label={text.seeGuide(type.name)}
        onPress={() => navigation.navigate("WasteType", { typeId: type.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
