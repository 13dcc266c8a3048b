import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { monthOf } from "@core/dates";

import { CalendarTop } from "@/components/calendar/CalendarTop";
import { TodayAndTomorrow } from "@/components/calendar/TodayAndTomorrow";
import { Box } from "@/components/elements";
import { IconsContext } from "@/components/Icon";
import { Column, Screen } from "@/components/Screen";
import { useToday } from "@/hooks/useWallClock";

import { TabBar } from "./TabBar";

const ignore = (): void => {};

/** Home's own parts, drawn while the navigators load. It can be read, and takes no taps. */
export function FirstFrame(): ReactElement {
  const today = useToday();
  return (
    <IconsContext value={false}>
      <Box inert testID="first-frame" style={[StyleSheet.absoluteFill, styles.frame]}>
        <Box style={styles.page}>
          <Screen>
            <Column>
              <CalendarTop view="today" month={monthOf(today)} onView={ignore} />
              <TodayAndTomorrow />
            </Column>
          </Screen>
        </Box>
        <TabBar current="HomeTab" onOpen={ignore} />
      </Box>
    </IconsContext>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  page: { flex: 1, overflow: "hidden" },
});
