/** A flat folder of text files. Any call may reject, as on a full disk. */
export interface FileService {
  list(): Promise<string[]>;
  /** `null` when there is no such file. */
  read(name: string): Promise<string | null>;
  /** The file appears whole or not at all. Rejects if the name is taken. */
  create(name: string, text: string): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
}
