import type { ReactElement } from "react";

import { TabHeader } from "@/components/Header";
import { ScrollScreen } from "@/components/Screen";
import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

export function FaqScreen(): ReactElement {
  const text = useText(commonText);
  return (
    <ScrollScreen>
      <TabHeader title={text.screens.Faq} />
    </ScrollScreen>
  );
}
