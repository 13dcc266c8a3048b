import type { PushService, UrgentNoticeHandler } from "./pushService.types";

const handlers = new Set<UrgentNoticeHandler>();

/** The default: it contacts nobody, and a push comes only from `fireUrgentNotice`. */
export const localPushService: PushService = {
  register: async () => null,
  onUrgentNotice(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  unregister: async () => {},
};

export function fireUrgentNotice(): void {
  handlers.forEach((handler) => handler("opened"));
}
