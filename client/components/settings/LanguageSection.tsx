import type { ReactElement } from "react";

import type { Language } from "@core/language";

import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useText } from "@/hooks/useText";
import { settingsText } from "@/locales/settings";
import { updateRecords, useRecordsStore } from "@/store/recordsStore";

export function LanguageSection(): ReactElement {
  const text = useText(settingsText);
  const chosen = useRecordsStore((records) => records.language);
  return (
    <Section title={text.language}>
      <SegmentedControl<Language | null>
        label={text.language}
        // Each is named in itself, for a resident who cannot read the current one.
        segments={[
          { value: null, label: text.deviceLanguage },
          { value: "ja", label: "日本語" },
          { value: "en", label: "English" },
        ]}
        value={chosen}
        onChange={(language) => updateRecords(() => ({ language }))}
      />
    </Section>
  );
}
