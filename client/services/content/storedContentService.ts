import { areaContentOf, type AreaContent } from "@core/content/areaContent";
import { finishInSlices } from "@core/work";

import { fileService } from "../fileService";
import { oneAtATime } from "../oneAtATime";
import { belongsTo, copiesAmong, fileOf, nextCopy, sourceTag, type Copy } from "./copies";
import { readPart, writePart } from "./partFiles";
import { splitPackage, type Parts } from "./splitPackage";

export interface Stored<Data> {
  /** Changes whenever another package is in use. */
  copyName: string;
  data: Data;
}

const inTurn = oneAtATime();
/** Copies whose package no longer validates. They count as absent, so a refresh replaces them. */
const damaged = new Set<string>();

const listCopies = async (): Promise<Copy[]> => copiesAmong(await fileService.list());
/** For writes that only save time later, and so must not fail a read. */
const ignoreFailure = (): void => {};

/** The last good copy of the city's package, and the small files derived from it. */
export const storedContentService = {
  /** The version held from this source, or `null` when any version would be news. */
  version: (sourceId: string): Promise<number | null> =>
    inTurn(async () => {
      const copy = (await listCopies()).find(({ name }) => !damaged.has(name));
      return copy?.source === sourceTag(sourceId) ? copy.version : null;
    }),

  /** All that launch reads. */
  loadArea: (areaId: string | null): Promise<Stored<AreaContent> | null> =>
    fromNewestCopy(async (copy) => {
      const stored = await readPart<AreaContent>(copy, "area", areaId);
      if (stored) return stored;
      const city = await loadPart(copy, "city");
      if (!city) return undefined;
      const content = areaContentOf(city, areaId);
      await writePart(copy, "area", content, areaId).catch(ignoreFailure);
      return content;
    }),

  loadPart: <Name extends keyof Parts>(name: Name): Promise<Stored<Parts[Name]> | null> =>
    fromNewestCopy((copy) => loadPart(copy, name)),

  /** Leaves only the packages, from which the next read derives the rest again. */
  discardParts: (): Promise<void> =>
    inTurn(async () => {
      for (const fileName of await fileService.list()) {
        if (copiesAmong([fileName]).length === 0) await fileService.remove(fileName);
      }
    }),

  /** Makes a validated package the last good copy. If this rejects, the old one still is. */
  save: (text: string, parts: Parts, sourceId: string): Promise<void> =>
    inTurn(async () => {
      const copies = await listCopies();
      const copy = nextCopy(copies, parts.city.version, sourceId);
      await removeAllBut(copies);
      try {
        await writeParts(copy, parts);
        // The package goes last: until it has its name, the files before it are ignored.
        await fileService.create(fileOf(copy, "package"), text);
      } catch (error) {
        await removeAllBut(copies).catch(ignoreFailure);
        throw error;
      }
      // A name comes round again once the folder has been emptied.
      damaged.delete(copy.name);
      await removeAllBut([copy]).catch(ignoreFailure);
    }),
};

function fromNewestCopy<Data>(
  load: (copy: Copy) => Promise<Data | undefined>,
): Promise<Stored<Data> | null> {
  return inTurn(async () => {
    for (const copy of await listCopies()) {
      const data = await load(copy);
      if (data) return { copyName: copy.name, data };
    }
    return null;
  });
}

/** Reads a part, rebuilding every part from the package if that one is unusable. */
async function loadPart<Name extends keyof Parts>(
  copy: Copy,
  name: Name,
): Promise<Parts[Name] | undefined> {
  const stored = await readPart<Parts[Name]>(copy, name);
  if (stored) return stored;
  const text = await fileService.read(fileOf(copy, "package")).catch(() => null);
  const split = await finishInSlices(splitPackage(text ?? ""));
  if (!split.ok) {
    damaged.add(copy.name);
    return undefined;
  }
  damaged.delete(copy.name);
  await writeParts(copy, split.parts).catch(ignoreFailure);
  return split.parts[name];
}

async function writeParts(copy: Copy, parts: Parts): Promise<void> {
  for (const [name, data] of Object.entries(parts)) await writePart(copy, name, data);
}

async function removeAllBut(kept: Copy[]): Promise<void> {
  for (const fileName of await fileService.list()) {
    if (!kept.some((copy) => belongsTo(copy, fileName))) await fileService.remove(fileName);
  }
}
