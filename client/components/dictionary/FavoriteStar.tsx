import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MIN_TARGET, RADIUS } from "@/constants/layout";
import { useText } from "@/hooks/useText";
import { makeStyles, useColors } from "@/hooks/useTheme";
import { dictionaryText } from "@/locales/dictionary";
import { toggleFavorite } from "@/store/dictionaryActions";
import { useRecordsStore } from "@/store/recordsStore";

import { toggleProps } from "../toggleProps";
import { Touchable } from "../Touchable";

interface FavoriteStarProps {
  itemId: string;
  name: string;
  /** Matches the back button, for use in a header. */
  bordered?: boolean;
}

export function FavoriteStar({ itemId, name, bordered }: FavoriteStarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const text = useText(dictionaryText);
  const starred = useRecordsStore(({ favorites }) =>
    favorites.some((favorite) => favorite.itemId === itemId),
  );
  return (
    <Touchable
      aria-label={text.favourite(name)}
      {...toggleProps(starred)}
      style={[styles.button, bordered && styles.bordered]}
      onPress={() => toggleFavorite(itemId)}
    >
      <View aria-hidden>
        <Ionicons
          name={starred ? "star" : "star-outline"}
          size={24}
          color={starred ? colors.warning : colors.muted}
        />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { width: MIN_TARGET, height: MIN_TARGET, alignItems: "center", justifyContent: "center" },
  bordered: {
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
