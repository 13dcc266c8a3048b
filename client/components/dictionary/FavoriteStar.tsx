import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useText } from "@/hooks/useText";
import { useColors } from "@/hooks/useTheme";
import { dictionaryText } from "@/locales/dictionary";
import { toggleFavorite } from "@/store/dictionaryActions";
import { useRecordsStore } from "@/store/recordsStore";

import { IconButton } from "../IconButton";
import { toggleProps } from "../toggleProps";

interface FavoriteStarProps {
  itemId: string;
  name: string;
  /** Matches the back button, for use in a header. */
  bordered?: boolean;
}

export function FavoriteStar({ itemId, name, bordered }: FavoriteStarProps): ReactElement {
  const colors = useColors();
  const text = useText(dictionaryText);
  const starred = useRecordsStore(({ favorites }) =>
    favorites.some((favorite) => favorite.itemId === itemId),
  );
  return (
    <IconButton
      icon={
        <View aria-hidden>
          <Ionicons
            name={starred ? "star" : "star-outline"}
            size={24}
            color={starred ? colors.warning : colors.muted}
          />
        </View>
      }
      label={text.favourite(name)}
      bare={!bordered}
      {...toggleProps(starred)}
      onPress={() => toggleFavorite(itemId)}
    />
  );
}
