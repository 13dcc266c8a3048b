import type { ReactElement } from "react";
import { View } from "react-native";

import { localize } from "@core/content/localize";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { TypeRow } from "@/components/TypeRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useWasteTypes } from "@/hooks/useContent";
import { useNextCollectionText } from "@/hooks/useNextCollectionText";
import { usePart } from "@/hooks/usePart";
import { useLanguage, useText } from "@/hooks/useText";
import { makeStyles } from "@/hooks/useTheme";
import { faqText } from "@/locales/faq";

/** The waste types that an answer names, each with the resident's next collection. */
export function LinkedTypes({ ids }: { ids: string[] }): ReactElement | null {
  const styles = useStyles();
  const types = useWasteTypes(ids);
  const nextCollectionOf = useNextCollectionText();
  if (types.length === 0) return null;
  return (
    <View style={styles.links}>
      {types.map((type) => (
        <TypeRow key={type.id} type={type} size="small" detail={nextCollectionOf(type).sentence} />
      ))}
    </View>
  );
}

export function LinkedItems({ ids }: { ids: string[] }): ReactElement | null {
  const styles = useStyles();
  const text = useText(faqText);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const allItems = usePart("items");
  const items = [...new Set(ids)].flatMap((id) => allItems?.find((item) => item.id === id) ?? []);
  if (items.length === 0) return null;
  return (
    <View style={styles.links}>
      <AppText variant="tag" color="secondary">
        {text.linkedItems}
      </AppText>
      <View style={styles.chips}>
        {items.map((item) => (
          <Chip
            key={item.id}
            label={localize(item, language).name}
            onPress={() => navigation.navigate("Item", { itemId: item.id })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  links: { paddingTop: 8, borderTopWidth: 1, borderTopColor: colors.border },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
}));
