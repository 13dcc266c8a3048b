import { fileService } from "../fileService";
import { fileOf, type Copy } from "./copies";

/** Raise this when a part's shape changes. Older files are then rebuilt from the package. */
export const PART_FORMAT = 1;

/** Says what a derived file was made from. A file with any other stamp is not used. */
const stampOf = (copy: Copy, part: string, areaId: string | null): string =>
  JSON.stringify([PART_FORMAT, copy.name, part, areaId]);

/** A derived file's data, or `undefined` when it is missing, stale or unreadable. */
export async function readPart<Data>(
  copy: Copy,
  part: string,
  areaId: string | null = null,
): Promise<Data | undefined> {
  try {
    const { stamp, data } = JSON.parse((await fileService.read(fileOf(copy, part))) ?? "{}");
    return stamp === stampOf(copy, part, areaId) ? data : undefined;
  } catch {
    return undefined;
  }
}

export async function writePart(
  copy: Copy,
  part: string,
  data: unknown,
  areaId: string | null = null,
): Promise<void> {
  const text = JSON.stringify({ stamp: stampOf(copy, part, areaId), data });
  await fileService.remove(fileOf(copy, part));
  await fileService.create(fileOf(copy, part), text);
}
