import type { AreaContent } from "../content/areaContent";
import { minutesOf, type Time } from "../dates";
import { calendarTypes, deadlineOf } from "./collections";

export interface LateAlert {
  /** `near` is in time as set, but not if the system delays it. */
  kind: "after" | "near";
  /** The earliest deadline at stake. */
  deadline: Time;
  typeNames: string[];
}

/** Which of these types a same-day alert at `time`, up to `delayMinutes` late, would miss. */
export function findLateAlert(
  content: AreaContent,
  typeIds: Iterable<string>,
  time: Time,
  delayMinutes: number,
): LateAlert | null {
  const ids = new Set(typeIds);
  const deadlines = calendarTypes(content).flatMap((type) => {
    const deadline = deadlineOf(content, type);
    return deadline && ids.has(type.id) ? [{ deadline, name: type.name }] : [];
  });
  const deadline = deadlines.map((entry) => entry.deadline).sort()[0];
  if (!deadline || minutesOf(time) + delayMinutes <= minutesOf(deadline)) return null;
  return {
    kind: time > deadline ? "after" : "near",
    deadline,
    typeNames: deadlines.filter((entry) => entry.deadline === deadline).map(({ name }) => name),
  };
}
