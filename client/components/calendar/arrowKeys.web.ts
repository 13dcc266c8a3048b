import type { KeyboardEvent } from "react";

const DAYS_MOVED: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
};

/** Props for the month's grid, whose buttons are its days in order. Arrows move the focus. */
export const arrowKeys: object = {
  onKeyDown(event: KeyboardEvent): void {
    const step = DAYS_MOVED[event.key];
    // With Alt or Command, an arrow is the browser's Back.
    if (!step || event.altKey || event.metaKey) return;
    const days = [...event.currentTarget.querySelectorAll("button")];
    const next = days[days.findIndex((day) => day === event.target) + step];
    if (!next) return;
    event.preventDefault();
    next.focus();
  },
};
