import type Ionicons from "@expo/vector-icons/Ionicons";

import type { IconKey } from "@core/content/types";

export const TYPE_ICONS: Record<IconKey, keyof typeof Ionicons.glyphMap> = {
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
