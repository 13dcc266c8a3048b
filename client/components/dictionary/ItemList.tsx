import type { ComponentProps, ReactElement } from "react";

import type { Item } from "@core/content/types";
import type { DictionaryHit } from "@core/search/dictionary";

import { List } from "../List";
import { Section } from "../Section";
import { ItemCard } from "./ItemCard";

export type ItemRow = { key: string } & ({ heading: string } | { item: Item; hit?: DictionaryHit });

interface ItemListProps extends Omit<ComponentProps<typeof List<ItemRow>>, "renderItem"> {
  onOpen?: () => void;
}

const keyOf = (row: ItemRow): string => row.key;
const kindOf = (row: ItemRow): string => ("heading" in row ? "heading" : "item");

/** Item cards, with headings among them. */
export function ItemList({ onOpen, ...rest }: ItemListProps): ReactElement {
  return (
    <List
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item: row }) =>
        "heading" in row ? (
          <Section title={row.heading} />
        ) : (
          <ItemCard item={row.item} hit={row.hit} onOpen={onOpen} />
        )
      }
      {...rest}
    />
  );
}
