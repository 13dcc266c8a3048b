import type { ReactElement } from "react";

import type { WasteType } from "@core/content/types";

import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

import { Chip, ChipStrip } from "../Chip";

interface TypeFilterProps {
  types: WasteType[];
  selectedId: string | undefined;
  onSelect: (wasteTypeId: string | undefined) => void;
}

export function TypeFilter({ types, selectedId, onSelect }: TypeFilterProps): ReactElement {
  const { all } = useText(commonText);
  return (
    <ChipStrip>
      <Chip label={all} selected={selectedId === undefined} onPress={() => onSelect(undefined)} />
      {types.map(({ id, name, colorHex }) => (
        <Chip
          key={id}
          testID={`filter-${id}`}
          label={name}
          dotColor={colorHex}
          selected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? undefined : id)}
        />
      ))}
    </ChipStrip>
  );
}
