import type { ReactElement } from "react";

import { enabledTypeIds } from "@core/alerts/alertTypes";
import { calendarTypes } from "@core/calendar/collections";

import { Menu } from "@/components/Menu";
import { Section } from "@/components/Section";
import { TypeTile } from "@/components/TypeTile";
import { useContent } from "@/hooks/useContent";
import { useText } from "@/hooks/useText";
import { settingsText } from "@/locales/settings";
import { setTypeAlert } from "@/store/alertsStore";
import type { UserSettings } from "@/store/records";

import { SwitchRow } from "./SwitchRow";

export function AlertTypesSection({ settings }: { settings: UserSettings }): ReactElement | null {
  const text = useText(settingsText);
  const content = useContent();
  const types = calendarTypes(content);
  const enabled = new Set(enabledTypeIds(content, settings));
  if (types.length === 0) return null;
  return (
    <Section title={text.alertTypes}>
      <Menu>
        {types.map((type) => (
          <SwitchRow
            key={type.id}
            label={type.name}
            detail={type.originalName}
            icon={<TypeTile type={type} />}
            value={enabled.has(type.id)}
            onChange={(on) => setTypeAlert(type.id, on)}
          />
        ))}
      </Menu>
    </Section>
  );
}
