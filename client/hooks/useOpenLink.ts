import { useCallback } from "react";

import { commonText } from "@/locales/common";
import { deviceService } from "@/services/deviceService";
import { showToast } from "@/store/toastStore";

import { useText } from "./useText";

/** Opens a web address or a phone number, and says so when the device cannot. */
export function useOpenLink(): (url: string) => void {
  const text = useText(commonText);
  return useCallback(
    (url) => void deviceService.open(url).catch(() => showToast("error", text.cannotOpen)),
    [text],
  );
}
