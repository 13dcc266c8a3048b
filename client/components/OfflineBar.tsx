import type { ReactElement } from "react";

import { formatDay } from "@core/calendar/format";
import { wallClockAt } from "@core/clock";

import { useLanguage, useText } from "@/hooks/useText";
import { makeStyles } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";
import { useContentStore } from "@/store/contentStore";
import { isOffline, useRefreshStore } from "@/store/refreshStore";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { Icon } from "./Icon";

export function OfflineBar(): ReactElement | null {
  const styles = useStyles();
  const text = useText(commonText);
  const language = useLanguage();
  const offline = useRefreshStore(isOffline);
  const content = useContentStore((state) => state.content);
  if (!offline || !content) return null;

  const { day } = wallClockAt(Date.parse(content.generatedAt), content.city?.utcOffsetMinutes);
  return (
    <Box testID="offline-bar" role="status" style={styles.bar}>
      <Icon name="wifi-off" size={14} color="secondary" />
      <AppText variant="note" color="secondary">
        {text.offline(formatDay(day, language, "withYear"))}
      </AppText>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    backgroundColor: colors.track,
  },
}));
