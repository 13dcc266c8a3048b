import type { ReactElement, ReactNode } from "react";

import { useText } from "@/hooks/useText";
import { commonText } from "@/locales/common";

import { TabHeader } from "./Header";
import { ScrollScreen } from "./ScrollScreen";

/** A wait or an error under the app's name, where no screen of its own can be drawn. */
export function AppScreen({ children }: { children: ReactNode }): ReactElement {
  const { appName } = useText(commonText);
  return (
    <ScrollScreen>
      <TabHeader title={appName} />
      {children}
    </ScrollScreen>
  );
}
