import { never, phone } from "./phone";

const owner = phone.process;
const isAlive = () => phone.process === owner;
const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");

/** A dead process changes nothing more, whatever its remaining code tries. */
function step(name, uri) {
  if (isAlive()) phone.beforeFileStep(name, uri);
  if (!isAlive()) throw new Error("The process was killed");
}

/** expo-file-system as phones have it: no overwriting, no atomic write, no deleting twice. */
export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  create({ overwrite = false } = {}) {
    step("create", this.uri);
    if (!phone.folders.has(this.uri.replace(/\/[^/]*$/, ""))) throw new Error("No such folder");
    if (this.exists && !overwrite) throw new Error("The file already exists");
    phone.files.set(this.uri, "");
  }
  write(text) {
    step("write", this.uri);
    phone.files.set(this.uri, text.slice(0, text.length / 2));
    step("finish writing", this.uri);
    phone.files.set(this.uri, text);
  }
  async text() {
    if (!isAlive()) return never();
    step("read", this.uri);
    if (!this.exists) throw new Error("No such file");
    return phone.files.get(this.uri);
  }
  async move(target) {
    await Promise.resolve();
    step("move", this.uri);
    if (target.exists) throw new Error("The destination already exists");
    if (!this.exists) throw new Error("No such file");
    phone.files.set(target.uri, phone.files.get(this.uri));
    phone.files.delete(this.uri);
    this.uri = target.uri;
  }
  delete() {
    step("delete", this.uri);
    if (!phone.files.delete(this.uri)) throw new Error("No such file");
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return phone.folders.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("The folder already exists");
    phone.folders.add(this.uri);
  }
  list() {
    step("list", this.uri);
    if (!this.exists) throw new Error("No such folder");
    return [...phone.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const Paths = { document: "file:///documents", cache: "file:///cache" };
