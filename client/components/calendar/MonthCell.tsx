import { memo, type ReactElement } from "react";

import { calendarDay } from "@core/calendar/calendarDay";
import type { AreaContent } from "@core/content/areaContent";
import { dayParts, type Day } from "@core/dates";
import type { Language } from "@core/language";

import { RADIUS, textSize } from "@/constants/layout";
import { makeStyles, useColors } from "@/hooks/useTheme";
import { calendarText, describeDay } from "@/locales/calendar";

import { Box, Words } from "../elements";
import { inked } from "../paint";
import { toggleProps } from "../toggleProps";
import { Touchable } from "../Touchable";
import { TypeDot } from "../TypeDot";
import { dayColor } from "./dayColor";

interface MonthCellProps {
  date: Day;
  content: AreaContent;
  language: Language;
  shortNames: Map<string, string>;
  isToday: boolean;
  selected: boolean;
  /** When set, only this type is drawn. */
  pickedTypeId: string | null;
  onSelect: (date: Day) => void;
}

// A month draws up to 31 of these at once, so a cell is given its data and subscribes to nothing.
export const MonthCell = memo(function MonthCell(props: MonthCellProps): ReactElement {
  const { date, content, language, shortNames, isToday, selected, pickedTypeId, onSelect } = props;
  const styles = useStyles();
  const colors = useColors();
  const text = calendarText[language];
  const day = calendarDay(content, date);
  const types = pickedTypeId ? day.types.filter(({ id }) => id === pickedTypeId) : day.types;
  const names = types.map(({ id, pickup }) =>
    pickup === "onRequest" ? `${shortNames.get(id)}\n${text.cellBooking}` : shortNames.get(id),
  );
  const lines = names.length > 2 ? [names[0], `+${names.length - 1}`] : names;
  const isMarked = day.changes.length > 0 || (day.explained && !day.paused);
  const numberColor = isToday
    ? "onHero"
    : day.published
      ? dayColor(date, day.holiday)
      : "secondary";

  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={describeDay(day, language, isToday ? text.today : undefined)}
      {...toggleProps(selected)}
      style={[
        styles.cell,
        !day.published && styles.unpublished,
        pickedTypeId !== null && types.length > 0 && styles.picked,
        selected && styles.selected,
        isMarked && styles.marked,
      ]}
      onPress={() => onSelect(date)}
    >
      <Words
        style={[
          styles.number,
          isToday && styles.today,
          !day.published && styles.faint,
          inked(colors[numberColor]),
        ]}
      >
        {dayParts(date).date}
      </Words>
      <Marks
        colors={types.map((type) => type.colorHex).join()}
        label={day.paused ? text.cellPaused : lines.join("\n")}
      />
      {isMarked && <Words style={styles.mark}>!</Words>}
    </Touchable>
  );
});

// Given plain strings, it is not drawn again when the next month has the same types in this place.
const Marks = memo(function Marks({
  colors,
  label,
}: {
  colors: string;
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      {colors !== "" && (
        <Box style={styles.dots}>
          {colors.split(",").map((color, at) => (
            <TypeDot key={at} color={color} />
          ))}
        </Box>
      )}
      {label !== "" && <Words style={styles.names}>{label}</Words>}
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  cell: {
    flex: 1,
    gap: 1,
    minHeight: 60,
    paddingTop: 4,
    paddingBottom: 2,
    borderRadius: RADIUS.button,
  },
  unpublished: { backgroundColor: colors.track },
  marked: { position: "relative" },
  picked: { backgroundColor: colors.accentTint },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  number: {
    ...textSize(15, 26),
    alignSelf: "center",
    minWidth: 26,
    fontWeight: "700",
    textAlign: "center",
  },
  faint: { fontWeight: "400" },
  today: { overflow: "hidden", borderRadius: 13, backgroundColor: colors.hero },
  dots: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 1,
  },
  names: {
    ...textSize(10, 13),
    color: colors.secondary,
    fontWeight: "600",
    textAlign: "center",
  },
  mark: {
    ...textSize(10, 13),
    position: "absolute",
    top: 0,
    right: 0,
    minWidth: 13,
    overflow: "hidden",
    borderRadius: 7,
    color: colors.warningTint,
    backgroundColor: colors.warning,
    fontWeight: "800",
    textAlign: "center",
  },
}));
