import type { Item } from "@core/content/types";

import { groupBy, unique, unlessEmpty } from "../collections";
import type { Report } from "../report";
import type { Grid } from "../source/grid";
import { inEnglish, type Row } from "../source/row";
import { openSimpleTable, reportEntriesAbove, type Table } from "../source/table";
import { ITEMS, type FieldOf } from "../source/vocabulary";
import { saysNothing } from "../values/rules";
import { nameKey, oneLine, splitEnglishList, splitList } from "../values/text";
import { givenId, IdRegister } from "./ids";
import type { TypeNames } from "./typeNames";

type Field = FieldOf<typeof ITEMS>;
type Draft = { row: Row<Field>; item: Omit<Item, "id"> };

const CONTENT_FIELDS: Field[] = ["name", "wasteType", "instructions", "precautions", "aliases"];

export function readItems(
  grid: Grid | undefined,
  types: TypeNames | undefined,
  report: Report,
): Item[] {
  const table = openSimpleTable(grid, ITEMS, report);
  if (!table) return [];
  reportEntriesAbove(table, (row) => Boolean(types?.parseList(row.text("wasteType")).ok));
  const drafts = table.rows
    // Numbered rows left for later, and headings such as あ, hold no item.
    .filter((row) => CONTENT_FIELDS.some((field) => row.text(field)))
    .map((row) => ({ row, item: readItem(row, table, types) }))
    .filter(({ item }) => item.name);

  const ids = new IdRegister();
  const distinct = withoutRepeats(drafts);
  const namesakes = groupBy(distinct, ({ item }) => nameKey(item.name));
  return distinct.flatMap(({ row, item }) => {
    const sameName = namesakes.get(nameKey(item.name))!;
    const first = sameName[0]!;
    if (first.item.wasteTypeId !== item.wasteTypeId && !item.instructions && !item.precautions) {
      row.warn("sameItemName", "name", { other: first.row.number });
    }
    // Only what else their rows say can tell namesakes apart in any order of rows.
    const details = sameName.length > 1 ? [Buffer.from(JSON.stringify(item)).toString("hex")] : [];
    const id = ids.claim(row, "name", item.name, ...details);
    return id ? [{ id, ...item }] : [];
  });
}

/** Dictionaries sorted by kana list some items twice. */
function withoutRepeats(drafts: Draft[]): Draft[] {
  const groups = groupBy(drafts, ({ row, item }) => JSON.stringify([givenId(row), item]));
  return [...groups.values()].map(([first, ...repeats]) => {
    for (const { row } of repeats) row.warn("repeatedItem", "name", { other: first!.row.number });
    return first!;
  });
}

function readItem(row: Row<Field>, table: Table<Field>, types?: TypeNames): Draft["item"] {
  const name = row.required("name");
  const [wasteTypeId = "", ...alsoNamed] =
    (row.required("wasteType") && types && row.parse("wasteType", types.parseList)) || [];
  if (alsoNamed.length > 0) row.warn("severalTypes", "wasteType");

  const others = row.text("otherWasteType") ? types?.parseList(row.text("otherWasteType")) : null;
  if (others && !others.ok) row.warn("otherTypeUnknown", "otherWasteType");
  const otherIds = unique([...alsoNamed, ...(others?.ok ? others.value : [])]);

  const fees = (table.columnsOf.get("fee") ?? [])
    .filter((column) => row.cell(column) && !saysNothing(row.cell(column)))
    .map((column) => `${column.name}: ${row.cell(column)}`);
  const size = saysNothing(row.text("size")) ? "" : row.text("size").replace(/\n/g, "・");
  const englishName = row.english("name");
  const englishSize = row.english("size") || size;
  return {
    name: name.replace(/\s*\n\s*/g, " ") + (name && size && `（${size}）`),
    reading: row.text("reading"),
    aliases: splitList(row.text("aliases"), /[\s、､,，;；]/),
    wasteTypeId,
    otherWasteTypeIds: unlessEmpty(otherIds.filter((id) => id !== wasteTypeId)),
    instructions: [withLineBreaks(row.text("instructions")), ...fees].filter(Boolean).join("\n"),
    precautions: withLineBreaks(row.text("precautions")) || null,
    translations: inEnglish({
      name: oneLine(englishName && englishSize ? `${englishName} (${englishSize})` : englishName),
      aliases: splitEnglishList(row.english("aliases")),
      instructions: row.english("instructions"),
      precautions: row.english("precautions"),
    }),
  };
}

const withLineBreaks = (text: string): string => text.replace(/。\//g, "。\n").trim();
