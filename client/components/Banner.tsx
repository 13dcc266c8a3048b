import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useLargeText } from "@/hooks/useLargeText";
import { useColors } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { Icon, type IconName } from "./Icon";
import { filled } from "./paint";
import { Touchable } from "./Touchable";

interface BannerProps {
  text: string;
  /** A second, lighter line. */
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  onPress?: () => void;
  testID?: string;
}

const TONES = {
  warning: { fill: "warningTint", ink: "warning", icon: "alert-triangle" },
  info: { fill: "track", ink: "secondary", icon: "info" },
} satisfies Record<string, { fill: ColorName; ink: ColorName; icon: IconName }>;

export function Banner({
  text,
  detail,
  tone = "warning",
  icon,
  onPress,
  testID,
}: BannerProps): ReactElement {
  const colors = useColors();
  const largeText = useLargeText();
  const look = TONES[tone];
  const frame = { testID, style: [styles.banner, filled(colors[look.fill])] };
  const body = (
    <>
      {!largeText && <Icon name={icon ?? look.icon} size={18} color={look.ink} />}
      <Box style={styles.texts}>
        <AppText variant="label" color={look.ink}>
          {text}
        </AppText>
        {!!detail && (
          <AppText variant="note" color={look.ink}>
            {detail}
          </AppText>
        )}
      </Box>
    </>
  );
  if (!onPress) return <Box {...frame}>{body}</Box>;
  return (
    <Touchable {...frame} onPress={onPress}>
      {body}
      <Icon name="chevron-right" size={18} color={look.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderRadius: RADIUS.field,
  },
  texts: { flex: 1 },
});
