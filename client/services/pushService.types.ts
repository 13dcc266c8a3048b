/** `arrived` is a push that came while the app was open, and has not been tapped. */
export type UrgentNoticeHandler = (event: "opened" | "arrived") => void;

export interface PushService {
  /** This device's token, or `null` when there is none to be had. Never rejects. */
  register(): Promise<string | null>;
  /** Returns how to stop. */
  onUrgentNotice(handler: UrgentNoticeHandler): () => void;
  unregister(): Promise<void>;
}
