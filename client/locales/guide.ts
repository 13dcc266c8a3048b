import type { Catalogue } from "@core/language";

const en = {
  mainItems: "Main items",
  howToPutOut: "How to put out",
  precautions: "Precautions",
  noTypes: "No waste types published yet",
};

const ja: typeof en = {
  mainItems: "主な品目",
  howToPutOut: "出し方",
  precautions: "注意すること",
  noTypes: "ごみの種類はまだ掲載されていません",
};

export const guideText: Catalogue<typeof en> = { en, ja };
