/**
 * One downloaded package. Its files are `<name>.package.json` and the parts derived from it.
 * Phones cannot replace a file atomically, so each copy takes a name that no other has.
 */
export interface Copy {
  /** `<serial>-v<version>-<source>` */
  name: string;
  /** Rises with each download. The version need not: the base URL may have changed. */
  serial: number;
  version: number;
  source: string;
}

const PACKAGE_FILE = /^((\d+)-v(\d+)-(\w+))\.package\.json$/;

export const fileOf = (copy: Copy, part: string): string => `${copy.name}.${part}.json`;

export const belongsTo = (copy: Copy, fileName: string): boolean =>
  fileName.startsWith(`${copy.name}.`);

/** The copies among a folder's files, newest first. */
export function copiesAmong(fileNames: string[]): Copy[] {
  return fileNames
    .flatMap((fileName) => {
      const [, name, serial, version, source] = PACKAGE_FILE.exec(fileName) ?? [];
      return name && source
        ? [{ name, serial: Number(serial), version: Number(version), source }]
        : [];
    })
    .sort((a, b) => b.serial - a.serial);
}

export function nextCopy(copies: Copy[], version: number, sourceId: string): Copy {
  const serial = (copies[0]?.serial ?? 0) + 1;
  const source = sourceTag(sourceId);
  return { name: `${serial}-v${version}-${source}`, serial, version, source };
}

/** A source's id as a few letters that are safe in a file name (FNV-1a). */
export function sourceTag(sourceId: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < sourceId.length; at++) {
    hash = Math.imul(hash ^ sourceId.charCodeAt(at), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}
