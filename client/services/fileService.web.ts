import { createStore, del, get, keys, promisifyRequest } from "idb-keyval";

import type { FileService } from "./fileService.types";

// localStorage stops at about 5 MB, and a large city's package is several times that.
const store = createStore("gomi-calendar", "content");

export const fileService: FileService = {
  list: async () => keys<string>(store),
  read: async (name) => (await get<string>(name, store)) ?? null,
  create: async (name, text) =>
    store("readwrite", (files) => {
      files.add(text, name);
      return promisifyRequest(files.transaction);
    }),
  remove: async (name) => del(name, store),
};
