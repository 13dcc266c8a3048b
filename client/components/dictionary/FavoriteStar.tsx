import type { ReactElement } from "react";

import { useText } from "@/hooks/useText";
import { useColors } from "@/hooks/useTheme";
import { dictionaryText } from "@/locales/dictionary";
import { toggleFavorite } from "@/store/dictionaryActions";
import { useRecordsStore } from "@/store/recordsStore";

import { Picture } from "../Icon";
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
        <Picture
          name={starred ? "star" : "star-outline"}
          size={24}
          color={starred ? colors.warning : colors.muted}
        />
      }
      label={text.favourite(name)}
      bare={!bordered}
      {...toggleProps(starred)}
      onPress={() => toggleFavorite(itemId)}
    />
  );
}
