import { create } from "zustand";

import { MINUTE_MS } from "@core/dates";
import type { Language } from "@core/language";

import { deviceService } from "@/services/deviceService";

import { useRecordsStore } from "./recordsStore";

interface DeviceState {
  /** Epoch milliseconds, at most a minute old. */
  now: number;
  language: Language;
  textScale: number;
}

const readDevice = (): DeviceState => ({
  now: Date.now(),
  language: deviceService.language(),
  textScale: deviceService.textScale(),
});

export const useDeviceStore = create<DeviceState>(readDevice);

/** The interface's language, for code outside React. */
export const currentLanguage = (): Language =>
  useRecordsStore.getState().language ?? useDeviceStore.getState().language;

/** Reads the device now and at the start of each minute. Returns how to stop. */
export function followDevice(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    useDeviceStore.setState(readDevice());
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  return () => clearTimeout(timer);
}
