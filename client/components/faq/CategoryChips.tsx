import type { ReactElement } from "react";

import { Chip, ChipStrip } from "@/components/Chip";
import { useLanguage, useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

import { categoryName } from "./categoryName";
import type { FaqGroup } from "./faqRows";

interface CategoryChipsProps {
  groups: FaqGroup[];
  selected: string | undefined;
  onSelect: (category: string | undefined) => void;
}

export function CategoryChips({ groups, selected, onSelect }: CategoryChipsProps): ReactElement {
  const text = useText(commonText);
  const language = useLanguage();
  return (
    <ChipStrip>
      <Chip
        label={text.all}
        selected={selected === undefined}
        onPress={() => onSelect(undefined)}
      />
      {groups.map((group) => (
        <Chip
          key={group.category}
          label={categoryName(group, language)}
          selected={group.category === selected}
          onPress={() => onSelect(group.category === selected ? undefined : group.category)}
        />
      ))}
    </ChipStrip>
  );
}
