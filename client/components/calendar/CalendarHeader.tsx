import { memo, type ReactElement } from "react";

import type { Month } from "@core/dates";

import { MIN_TARGET, RADIUS } from "@/constants/layout";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useContent } from "@/hooks/useContent";
import { useLargeText } from "@/hooks/useLargeText";
import { useText } from "@/hooks/useText";
import { makeStyles, useColors } from "@/hooks/useTheme";
import { commonText } from "@/locales/common";

import { AppText } from "../AppText";
import { Box } from "../elements";
import { Picture } from "../Icon";
import { IconButton } from "../IconButton";

/** The resident's area, and the way to print or subscribe to its calendar. */
export const CalendarHeader = memo(function CalendarHeader({
  month,
}: {
  month: Month;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { screens } = useText(commonText);
  const navigation = useAppNavigation();
  const largeText = useLargeText();
  const { city, area } = useContent();
  return (
    <Box style={styles.header}>
      {!largeText && (
        <Box style={styles.logo}>
          <Picture name="calendar" size={24} color={colors.onHero} />
        </Box>
      )}
      <Box style={styles.names}>
        <AppText variant="note" color="secondary">
          {[...new Set([!largeText && city?.name, area?.districtName])].filter(Boolean).join(" ")}
        </AppText>
        {/* Some names list block numbers, and at large text would push the day off the screen. */}
        <AppText
          variant={largeText ? "label" : "title"}
          heading={1}
          numberOfLines={largeText ? 2 : undefined}
        >
          {area?.name}
        </AppText>
      </Box>
      <IconButton
        icon="share"
        label={screens.Export}
        onPress={() => navigation.navigate("Export", { month })}
      />
    </Box>
  );
});

const useStyles = makeStyles((colors) => ({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  logo: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.button,
    backgroundColor: colors.hero,
  },
  names: { flex: 1 },
}));
