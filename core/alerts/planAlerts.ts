import { typesOn } from "../calendar/calendarDay";
import { formatDay } from "../calendar/format";
import { instantOf, wallClockAt, type WallClock } from "../clock";
import type { AreaContent } from "../content/areaContent";
import { addDays, type Day, type Time } from "../dates";
import type { Language } from "../language";
import { alertText } from "./alertText";
import { enabledTypeIds, type TypeChoices } from "./alertTypes";

export const MAX_PENDING_ALERTS = 60;
const COLLECTION_DAYS_AHEAD = 30;
const ALERTS_THAT_ASK_TO_OPEN = 4;

export type AlertKind = "dayBefore" | "sameDay";

export interface AlertSettings extends TypeChoices {
  dayBeforeEnabled: boolean;
  dayBeforeTime: Time;
  sameDayEnabled: boolean;
  sameDayTime: Time;
}

export interface PlannedAlert {
  /** Made of kind and date, so that scheduling an alert twice cannot make two. */
  id: string;
  kind: AlertKind;
  /** The day of the collection. */
  date: Day;
  /** Epoch milliseconds. */
  fireAt: number;
  /** `fireAt` on the city's clock. */
  at: WallClock;
  title: string;
  body: string;
}

export interface AlertInputs {
  /** Already translated into `language`. */
  content: AreaContent;
  settings: AlertSettings;
  language: Language;
}

/** The alerts after `now` for the next 30 collection days, in fire order. */
export function planAlerts(inputs: AlertInputs, now: number): PlannedAlert[] {
  const { content, language } = inputs;
  const today = wallClockAt(now, content.city?.utcOffsetMinutes).day;
  const days: PlannedAlert[][] = [];
  for (const date in content.schedule) {
    if (date < today) continue;
    const alerts = alertsFor(inputs, date).filter(({ fireAt }) => fireAt > now);
    if (alerts.length > 0 && days.push(alerts) === COLLECTION_DAYS_AHEAD) break;
  }
  const plan = days.flat().sort((a, b) => a.fireAt - b.fireAt);
  // Whether the window or the calendar ends there, only opening the app is sure to bring more.
  for (const alert of plan.slice(-ALERTS_THAT_ASK_TO_OPEN)) {
    alert.title = alertText[language].lastTitle(formatDay(alert.date, language));
  }
  return plan;
}

/** The alerts for one date's collection, whether or not their time has passed. */
export function alertsFor({ content, settings, language }: AlertInputs, date: Day): PlannedAlert[] {
  const enabled = enabledTypeIds(content, settings);
  const names = typesOn(content, date)
    .filter(({ id }) => enabled.includes(id))
    .map(({ name }) => name);
  if (names.length === 0) return [];

  const text = alertText[language];
  const title = text.title(formatDay(date, language));
  const alert = (kind: AlertKind, at: WallClock): PlannedAlert => ({
    id: `${kind}-${date}`,
    kind,
    date,
    fireAt: instantOf(at, content.city?.utcOffsetMinutes),
    at,
    title,
    body: text[kind](names),
  });
  return [
    settings.dayBeforeEnabled &&
      alert("dayBefore", { day: addDays(date, -1), time: settings.dayBeforeTime }),
    settings.sameDayEnabled && alert("sameDay", { day: date, time: settings.sameDayTime }),
  ].filter((planned) => planned !== false);
}
