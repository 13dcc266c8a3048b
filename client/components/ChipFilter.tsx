import type { ReactElement } from "react";

import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

import { Chip, ChipStrip } from "./Chip";

interface ChipFilterProps {
  choices: { value: string; label: string; dotColor?: string; testID?: string }[];
  /** `undefined` is "All". */
  selected: string | undefined;
  onSelect: (value: string | undefined) => void;
}

/** Narrows a list to one choice. A second tap on it shows everything again. */
export function ChipFilter({ choices, selected, onSelect }: ChipFilterProps): ReactElement {
  const { all } = useText(commonText);
  return (
    <ChipStrip>
      <Chip label={all} selected={selected === undefined} onPress={() => onSelect(undefined)} />
      {choices.map(({ value, ...look }) => (
        <Chip
          key={value}
          {...look}
          selected={value === selected}
          onPress={() => onSelect(value === selected ? undefined : value)}
        />
      ))}
    </ChipStrip>
  );
}
