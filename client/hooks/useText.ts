import type { Catalogue, Language } from "@core/language";

import { useDeviceStore } from "@/store/deviceStore";
import { useRecordsStore } from "@/store/recordsStore";

export function useLanguage(): Language {
  const chosen = useRecordsStore((records) => records.language);
  const device = useDeviceStore((state) => state.language);
  return chosen ?? device;
}

/** One of the catalogues in `locales/`, in the interface's language. */
export function useText<Text>(catalogue: Catalogue<Text>): Text {
  return catalogue[useLanguage()];
}
