import { memo, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { isPublished } from "@core/calendar/calendarDay";
import { datedTypes } from "@core/calendar/collections";
import { formatDay } from "@core/calendar/format";
import { monthGrid, periodStart, weekFrom } from "@core/calendar/periods";
import { shortNames } from "@core/calendar/shortNames";
import type { ShownWasteType } from "@core/content/areaContent";
import { monthOf, type Day } from "@core/dates";

import { useContent } from "@/hooks/useContent";
import { useLanguage, useText } from "@/hooks/useText";
import { useToday } from "@/hooks/useWallClock";
import { calendarText } from "@/locales/calendar";
import { collectionText } from "@/locales/collection";

import { AppText } from "../AppText";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Box } from "../elements";
import { TypeRow } from "../TypeRow";
import { arrowKeys } from "./arrowKeys";
import { dayColor } from "./dayColor";
import { MonthCell } from "./MonthCell";
import { SelectedDay, type SelectedDayProps } from "./SelectedDay";

interface MonthViewProps {
  selected: Day;
  onSelect: (date: Day) => void;
  revealDay: SelectedDayProps["reveal"];
}

export function MonthView({ selected, onSelect, revealDay }: MonthViewProps): ReactElement {
  const language = useLanguage();
  const content = useContent();
  const today = useToday();
  const [pickedId, setPickedId] = useState<string | null>(null);
  const types = useMemo(() => datedTypes(content), [content]);
  const names = useMemo(() => shortNames(types), [types]);
  // The grid is what was asked for, so what stands below it waits a frame for a new month.
  const drawn = useDeferredValue<Day | null>(selected, null);
  const cardDate = drawn && monthOf(drawn) === monthOf(selected) ? selected : drawn;

  const weeks = monthGrid(monthOf(selected));
  const picked = types.find(({ id }) => id === pickedId);

  return (
    <>
      <Card style={styles.grid} {...arrowKeys}>
        <Weekdays today={today} />
        {weeks.map((week, row) => (
          <Box key={row} style={styles.week}>
            {week.map((date, column) =>
              date ? (
                <MonthCell
                  key={column}
                  date={date}
                  content={content}
                  language={language}
                  shortNames={names}
                  isToday={date === today}
                  selected={date === selected}
                  pickedTypeId={picked?.id ?? null}
                  onSelect={onSelect}
                />
              ) : (
                <Box key={column} style={styles.blank} />
              ),
            )}
          </Box>
        ))}
      </Card>
      {cardDate && <Legend types={types} pickedId={pickedId} onPick={setPickedId} />}
      {picked && <PickedType type={picked} dates={weeks.flat().filter((date) => date !== null)} />}
      {cardDate && <SelectedDay date={cardDate} reveal={revealDay} />}
    </>
  );
}

const Weekdays = memo(function Weekdays({ today }: { today: Day }): ReactElement {
  const language = useLanguage();
  return (
    <Box aria-hidden style={styles.week}>
      {weekFrom(periodStart("week", today)).map((date) => (
        <AppText key={date} variant="tiny" color={dayColor(date)} style={styles.weekday}>
          {formatDay(date, language, "weekday")}
        </AppText>
      ))}
    </Box>
  );
});

/** Which of the month's dates have the type that was picked in the legend. */
function PickedType({ type, dates }: { type: ShownWasteType; dates: Day[] }): ReactElement {
  const text = useText(calendarText);
  const { unpublished } = useText(collectionText);
  const language = useLanguage();
  const content = useContent();
  const parts = dates
    .filter((date) => content.schedule?.[date]?.includes(type.id))
    .map((date) => formatDay(date, language));
  if (!dates.every((date) => isPublished(content, date))) parts.push(unpublished);
  return (
    <Card testID="picked-type">
      <TypeRow type={type} detail={parts.join(" · ") || text.noneThisMonth} />
    </Card>
  );
}

interface LegendProps {
  types: ShownWasteType[];
  pickedId: string | null;
  onPick: (typeId: string | null) => void;
}

const Legend = memo(function Legend({ types, pickedId, onPick }: LegendProps): ReactElement {
  const text = useText(calendarText);
  return (
    <Box role="group" aria-label={text.legend} style={styles.legend}>
      {types.map(({ id, name, shortName, originalName, colorHex }) => (
        <Chip
          key={id}
          // Two kanji are a word, but five letters of English need spelling out.
          label={(!originalName && shortName) || name}
          aria-label={name}
          dotColor={colorHex}
          selected={id === pickedId}
          onPress={() => onPick(id === pickedId ? null : id)}
        />
      ))}
    </Box>
  );
});

const styles = StyleSheet.create({
  grid: { gap: 1, paddingHorizontal: 4, paddingVertical: 8 },
  week: { flexDirection: "row", gap: 1 },
  weekday: { flex: 1, paddingVertical: 4, textAlign: "center" },
  blank: { flex: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -4 },
});
