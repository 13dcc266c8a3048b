import type { ReactElement } from "react";

import { RADIUS } from "@/constants/layout";
import { useLargeText } from "@/hooks/useLargeText";
import { makeStyles } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Box } from "./elements";
import { toggleProps } from "./toggleProps";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Box role="group" aria-label={label} style={[styles.track, largeText && styles.wrapped]}>
      {segments.map((segment) => {
        const selected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            testID={segment.testID}
            {...toggleProps(selected)}
            style={[styles.segment, largeText && styles.half, selected && styles.selected]}
            onPress={() => onChange(segment.value)}
          >
            <AppText variant="label" color={selected ? "accent" : "secondary"} style={styles.label}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: "row",
    padding: 4,
    borderRadius: RADIUS.field,
    backgroundColor: colors.track,
  },
  wrapped: { flexWrap: "wrap" },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "24%",
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: RADIUS.button,
  },
  // A long first label then has a row to itself, and two short ones share the next.
  half: { minWidth: "45%" },
  selected: { backgroundColor: colors.card, boxShadow: "0 1px 3px rgba(15, 23, 42, 0.12)" },
  label: { textAlign: "center" },
}));
