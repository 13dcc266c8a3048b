import type { NetworkService } from "./networkService.types";

const EVENTS = ["online", "offline"];

// NetInfo misses these events in browsers that have `navigator.connection`.
export const networkService: NetworkService = {
  watch(listener) {
    const report = () => listener(navigator.onLine);
    report();
    EVENTS.forEach((event) => addEventListener(event, report));
    return () => EVENTS.forEach((event) => removeEventListener(event, report));
  },
};
