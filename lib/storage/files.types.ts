/**
 * The app's documents. A `path` is "folder/name", relative because iOS moves the documents folder
 * on updates. A `uri` is a temporary file, such as a new photo or recording. A file appears whole
 * or not at all, and is never rewritten.
 */
export interface Files {
  /** The paths in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  /** Every file in a folder as text, or null for one that cannot be read. */
  readFolder(folder: string): Promise<Map<string, string | null>>;
  writeText(path: string, text: string): Promise<void>;
  /** Takes over a temporary file. If `path` exists, the temporary file is dropped. */
  moveIn(uri: string, path: string): Promise<void>;
  /** Does nothing for a missing file. */
  remove(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** An address that decoders can read. Give it back to `close`. */
  open(path: string): Promise<string>;
  close(uri: string): void;
  /** SHA-256 in lowercase hex. */
  digest(uri: string): Promise<string>;
  /** Up to `limit` bytes from the start of a temporary or opened file. */
  readStart(uri: string, limit: number): Promise<Uint8Array>;
  sizeOf(uri: string): Promise<number>;
  discard(uri: string): void;
  /** Removes the temporary files that a stopped app left behind. */
  discardLeftovers(): void;
  bytesUsed(): Promise<number>;
}
