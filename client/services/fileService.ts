import { Directory, File, Paths } from "expo-file-system";

import type { FileService } from "./fileService.types";

const folder = (): Directory => new Directory(Paths.document, "content");
// A move changes a File's own address, so each step takes a new one.
const file = (name: string): File => new File(folder(), name);

export const fileService: FileService = {
  async list() {
    return folder().exists
      ? folder()
          .list()
          .map((entry) => entry.name)
      : [];
  },

  async read(name) {
    return file(name).exists ? file(name).text() : null;
  },

  async create(name, text) {
    const temporary = `${name}.tmp`;
    folder().create({ idempotent: true });
    try {
      file(temporary).create({ overwrite: true });
      file(temporary).write(text);
      await file(temporary).move(file(name));
    } finally {
      await fileService.remove(temporary);
    }
  },

  async remove(name) {
    if (file(name).exists) file(name).delete();
  },
};
