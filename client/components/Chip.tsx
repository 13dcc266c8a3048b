import type { ReactElement, ReactNode } from "react";

import { GUTTER, MIN_TARGET, RADIUS } from "@/constants/layout";
import { makeStyles } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { Strip } from "./Strip";
import { toggleProps } from "./toggleProps";
import { Touchable, type TouchableProps } from "./Touchable";
import { TypeDot } from "./TypeDot";

interface ChipProps extends TouchableProps {
  label: string;
  /** Given only to a chip that stays on, such as a filter. */
  selected?: boolean;
  /** A waste type's colour. */
  dotColor?: string;
}

/** A filter or a shortcut. It looks small, and its target is still a thumb's size. */
export function Chip({ label, selected, dotColor, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      style={styles.target}
      {...(selected !== undefined && toggleProps(selected))}
      {...rest}
    >
      <Box style={[styles.chip, selected && styles.selected]}>
        {dotColor && <TypeDot color={dotColor} ringed={selected} />}
        <AppText variant="tag" color={selected ? "onHero" : "text"}>
          {label}
        </AppText>
      </Box>
    </Touchable>
  );
}

/** Chips in one line that scrolls out to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Strip style={styles.strip} contentContainerStyle={styles.stripContent}>
      {children}
    </Strip>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: "center", minWidth: MIN_TARGET, maxWidth: "100%", paddingVertical: 4 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.hero, backgroundColor: colors.hero },
  strip: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -4 },
  stripContent: { gap: 8, paddingHorizontal: GUTTER },
}));
