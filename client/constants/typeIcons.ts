import type { IconKey } from "@core/content/types";

import type { PictureName } from "@/components/Icon";

export const TYPE_ICONS: Record<IconKey, PictureName> = {
  burnable: "flame",
  nonBurnable: "trash",
  can: "server",
  petBottle: "water",
  glass: "wine",
  plastic: "bag-handle",
  paper: "documents",
  cardboard: "cube",
  cloth: "shirt",
  metal: "construct",
  battery: "battery-half",
  hazardous: "warning",
  appliance: "tv",
  bulky: "bed",
  garden: "leaf",
  food: "fish",
  notCollected: "ban",
  other: "shapes",
};
