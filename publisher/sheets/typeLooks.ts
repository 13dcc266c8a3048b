import type { IconKey } from "@core/content/types";

import { nameKey } from "../values/text";

interface Look {
  /** What an editor may write in the icon column, spaces between them. */
  names: string;
  color: string;
  /** Finds the icon from a type's name in `nameKey` form. The first in this table wins. */
  hint?: RegExp;
}

export const LOOKS: Record<IconKey, Look> = {
  notCollected: {
    names: "収集しない",
    color: "#64748B",
    hint: /(収集|回収|処理)(しない|しません|でき|不可|困難)|notcollected/,
  },
  nonBurnable: {
    names: "不燃",
    color: "#475569",
    hint: /不燃|燃[えやせさ]*ない|もえない|埋め?立|破砕|陶器|non-?burn/,
  },
  burnable: { names: "可燃", color: "#E5533D", hint: /可燃|燃[えや]|もえる|もやす|普通ごみ|burn/ },
  bulky: { names: "粗大", color: "#9A3412", hint: /粗大|大型|bulky/ },
  hazardous: { names: "有害", color: "#DB2777", hint: /^(有害|危険)|すぷれー|蛍光|水銀|hazard/ },
  battery: { names: "電池", color: "#A855F7", hint: /電池|batter/ },
  appliance: { names: "家電", color: "#4F46E5", hint: /家電|appliance/ },
  can: { names: "缶", color: "#0E9F9A", hint: /缶|かん|^cans?/ },
  petBottle: { names: "ペットボトル", color: "#38BDF8", hint: /ぺっと|^pet/ },
  glass: { names: "びん", color: "#3F9C35", hint: /びん|瓶|がらす|glass/ },
  plastic: { names: "プラスチック", color: "#2563EB", hint: /ぷら|plastic/ },
  cardboard: { names: "段ボール", color: "#B45309", hint: /(段|だん)ぼーる|cardboard/ },
  paper: { names: "紙", color: "#F2C200", hint: /紙|ぺーぱー|新聞|雑誌|paper/ },
  cloth: { names: "布", color: "#F472B6", hint: /布|衣類|古着|繊維|cloth/ },
  metal: { names: "金属", color: "#78716C", hint: /金属|金物|metal/ },
  garden: { names: "草木", color: "#65A30D", hint: /枝|草|落ち?葉|garden/ },
  food: { names: "生ごみ", color: "#EA580C", hint: /生ごみ|food/ },
  other: { names: "その他", color: "#0F766E" },
};

export function iconFor(typeName: string): IconKey {
  const key = nameKey(typeName);
  return (Object.keys(LOOKS) as IconKey[]).find((icon) => LOOKS[icon].hint?.test(key)) ?? "other";
}
