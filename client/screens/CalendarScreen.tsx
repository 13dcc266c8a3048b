import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { TabHeader } from "@/components/Header";
import { ScrollScreen } from "@/components/Screen";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

export function CalendarScreen(): ReactElement {
  const text = useText(commonText);
  return (
    <ScrollScreen>
      <Card testID="today-card" />
      <TabHeader title={text.screens.Calendar} />
    </ScrollScreen>
  );
}
