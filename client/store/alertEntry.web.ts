/** A browser has no handlers to define, and this twin keeps alerts out of its first download. */
export function defineAlertHandlers(): void {}
