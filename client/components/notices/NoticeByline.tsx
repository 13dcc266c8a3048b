import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@core/calendar/format";
import { wallClockAt } from "@core/clock";
import type { Notice, NoticeCategory } from "@core/content/types";

import { AppText } from "@/components/AppText";
import { filled } from "@/components/paint";
import type { ColorName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useContent } from "@/hooks/useContent";
import { useLanguage, useText } from "@/hooks/useText";
import { useColors } from "@/hooks/useTheme";
import { noticesText } from "@/locales/notices";

const TONES: Record<NoticeCategory, { fill: ColorName; ink: ColorName }> = {
  scheduleChange: { fill: "warningTint", ink: "warning" },
  event: { fill: "accentTint", ink: "accent" },
  general: { fill: "track", ink: "secondary" },
};

/** A notice's category, and the city's date on which it was published. */
export function NoticeByline({ notice }: { notice: Notice }): ReactElement {
  const text = useText(noticesText);
  const language = useLanguage();
  const colors = useColors();
  const { city } = useContent();
  const { day } = wallClockAt(Date.parse(notice.publishedAt), city?.utcOffsetMinutes);
  const { fill, ink } = TONES[notice.category];
  return (
    <View style={styles.byline}>
      <View style={[styles.tag, filled(colors[fill])]}>
        <AppText variant="tag" color={ink}>
          {text.categories[notice.category]}
        </AppText>
      </View>
      <AppText variant="note" color="secondary">
        {formatDay(day, language, "withYear")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    paddingTop: 4,
  },
  tag: { maxWidth: "100%", paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.chip },
});
