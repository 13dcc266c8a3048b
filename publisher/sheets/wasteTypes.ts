import { ICON_KEYS, type IconKey, type Pickup, type WasteType } from "@core/content/types";
import type { Time } from "@core/dates";

import { LIMITS } from "../limits";
import type { Report } from "../report";
import type { Grid } from "../source/grid";
import { inEnglish, type Row } from "../source/row";
import { openSimpleTable, warnOfEntriesAbove } from "../source/table";
import { WASTE_TYPES, type FieldOf } from "../source/vocabulary";
import { choiceOf, type Vocabulary } from "../values/choices";
import { accept, refuse, type Parser } from "../values/parsed";
import { oneLine, plain, splitEnglishList, splitList } from "../values/text";
import { parseTime } from "../values/times";
import { IdRegister } from "./ids";
import { iconFor, LOOKS } from "./typeLooks";
import { TypeNames } from "./typeNames";

type TypeRow = Row<FieldOf<typeof WASTE_TYPES>>;

export interface WasteTypeSheet {
  types: { type: WasteType; row: TypeRow }[];
  names: TypeNames;
}

const parsePickup = choiceOf<Pickup>({
  scheduled: "定期収集 定期 定日収集 通常 通常収集",
  onRequest: "申込制 申し込み制 申込み制 予約制 事前申込 申込 予約",
  notCollected: "収集しない 収集なし 収集不可 収集しません",
});

const parseIcon = choiceOf(
  Object.fromEntries(ICON_KEYS.map((icon) => [icon, LOOKS[icon].names])) as Vocabulary<IconKey>,
);

const parseColor: Parser<string> = (text) => {
  const digits = /^(?:#?([\da-f]{6})|#([\da-f]{3}))$/i.exec(plain(text));
  if (!digits) return refuse("badColor");
  return accept(`#${digits[1] ?? digits[2]!.replace(/./g, "$&$&")}`.toUpperCase());
};

/** `undefined` when the sheet cannot be used, so that other sheets do not report every type. */
export function readWasteTypes(
  grid: Grid | undefined,
  cityDeadline: Time | undefined,
  report: Report,
): WasteTypeSheet | undefined {
  const table = openSimpleTable(grid, WASTE_TYPES, report);
  if (!table) return undefined;
  warnOfEntriesAbove(table);
  if (table.rows.length === 0 || table.rows.length > LIMITS.wasteTypes) {
    report.error("rowCount", { sheet: table.sheet }, { limit: LIMITS.wasteTypes });
    return undefined;
  }

  const ids = new IdRegister();
  const types: WasteTypeSheet["types"] = [];
  for (const row of table.rows) {
    const name = oneLine(row.required("name"));
    const id = name && ids.claim(row, "name", name);
    if (!id) continue;
    const iconKey = row.parse("iconKey", parseIcon) ?? iconFor(name);
    const type: WasteType = {
      id,
      name,
      shortName: row.text("shortName") || undefined,
      colorHex: row.parse("colorHex", parseColor) ?? LOOKS[iconKey].color,
      iconKey,
      deadlineTime: row.parse("deadlineTime", parseTime) ?? cityDeadline ?? "",
      pickup: row.parse("pickup", parsePickup),
      howToPutOut: row.text("howToPutOut"),
      precautions: row.text("precautions"),
      mainItems: splitList(row.text("mainItems")),
      sortOrder: types.length + 1,
      translations: inEnglish({
        name: row.english("name"),
        shortName: row.english("shortName"),
        howToPutOut: row.english("howToPutOut"),
        precautions: row.english("precautions"),
        mainItems: splitEnglishList(row.english("mainItems")),
      }),
    };
    types.push({ type, row });
  }
  return { types, names: new TypeNames(types) };
}
