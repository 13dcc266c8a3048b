import type { Language } from "@core/language";

export interface DeviceService {
  /** Japanese on a Japanese device, English on any other. */
  language(): Language;
  /** Tells assistive technology which language the interface is in. */
  declareLanguage(language: Language): void;
  /** Whether the device's clock now reads differently from one at this UTC offset. */
  isAwayFrom(utcOffsetMinutes: number): boolean;
  /** The resident's text size, where 1 is the default. */
  textScale(): number;
  hideSplash(): void;
  /** Whether the app was started by a link to one of its screens. */
  wasOpenedByLink(): boolean;
  /** Whether that link is the app's own earlier address, as when a browser reloads or restores a tab. */
  wasReopened(): boolean;
  /** What stands before the path in a link to this app. */
  linkPrefixes(): string[];
  /** Reports that another window of the app may have changed a stored entry. Returns how to stop. */
  onStoredElsewhere(key: string, listener: () => void): () => void;
  /** Opens a web page, a phone number or another app. Rejects when nothing can. */
  open(url: string): Promise<void>;
}
