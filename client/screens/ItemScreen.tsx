import type { ReactElement } from "react";

import { isScheduled } from "@core/calendar/collections";
import { typeIdsOf } from "@core/content/itemTypes";
import { localize } from "@core/content/localize";
import type { Item } from "@core/content/types";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { FavoriteStar } from "@/components/dictionary/FavoriteStar";
import { ItemTypeCard } from "@/components/dictionary/ItemTypeCard";
import { GoneScreen } from "@/components/GoneScreen";
import { DetailHeader } from "@/components/Header";
import { PendingScreen } from "@/components/PendingScreen";
import { Prose } from "@/components/Prose";
import { ScrollScreen } from "@/components/ScrollScreen";
import { Section } from "@/components/Section";
import { useWasteTypes } from "@/hooks/useContent";
import { usePart } from "@/hooks/usePart";
import { useLanguage, useText } from "@/hooks/useText";
import { collectionText } from "@/locales/collection";
import { commonText } from "@/locales/common";
import { dictionaryText } from "@/locales/dictionary";
import type { ScreenProps } from "@/navigation/routes";

/** Cities list dozens of aliases, down to misspellings. The first few confirm the item. */
const MAX_ALIASES = 8;

export function ItemScreen({ route }: ScreenProps<"Item">): ReactElement {
  const { screens } = useText(commonText);
  const items = usePart("items");
  if (!items) return <PendingScreen title={screens.Item} lost={items === null} />;
  const item = items.find(({ id }) => id === route.params?.itemId);
  return item ? <ItemDetail original={item} /> : <GoneScreen title={screens.Item} />;
}

function ItemDetail({ original }: { original: Item }): ReactElement {
  const text = useText(dictionaryText);
  const { listSeparator } = useText(collectionText);
  const item = localize(original, useLanguage());
  const types = useWasteTypes(typeIdsOf(item));
  const [usualType] = types;
  // An item with no words of its own goes out like the rest of its type.
  const typeHowTo = usualType && isScheduled(usualType) ? usualType.howToPutOut : "";

  return (
    <ScrollScreen>
      <DetailHeader
        title={item.name}
        subtitle={item.name === original.name ? undefined : original.name}
        action={<FavoriteStar bordered itemId={item.id} name={item.name} />}
      />
      {types.length > 1 ? (
        // The instructions say which of the types applies, so they come first.
        <>
          <Banner tone="info" text={text.severalTypes} />
          <Prose title={text.instructions} text={item.instructions} />
          <Section title={text.wasteType}>
            {types.map((type) => (
              <ItemTypeCard key={type.id} type={type} />
            ))}
          </Section>
        </>
      ) : (
        <>
          {usualType && <ItemTypeCard type={usualType} />}
          <Prose title={text.instructions} text={item.instructions || typeHowTo} />
        </>
      )}
      <Prose title={text.precautions} text={item.precautions} />
      {item.aliases.length > 0 && (
        <Section title={text.aliases}>
          <AppText color="secondary">
            {item.aliases.slice(0, MAX_ALIASES).join(listSeparator)}
          </AppText>
        </Section>
      )}
    </ScrollScreen>
  );
}
