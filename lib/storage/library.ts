import {
  type BoardRecord,
  decodeRecord,
  encodeRecord,
  mediaOf,
  mediaPath,
  type RecordFault,
} from "@/lib/model/records";

import type { Files } from "./files.types";

const RECORDS = "records";
const RECORD_PATH = /^records\/([^.]+)\.(\d+)\.json$/;

export type Records = ReadonlyMap<string, BoardRecord>;

/** What a task may do while it has the library to itself. */
export interface Turn {
  /** Takes over a temporary file. Name it in a record or the draft before the turn ends. */
  addMedia(uri: string, extension: string): Promise<string>;
  /** Stores a record whose media is in place, then removes what it replaced. */
  put(record: BoardRecord): Promise<void>;
  /** Drops a record without leaving a tombstone. */
  forget(id: string): Promise<void>;
  /** Removes those of these media files that nothing needs. */
  release(paths: string[]): Promise<void>;
}

export interface LibraryHooks {
  /** Media that is in use outside any record. */
  heldMedia(): string[];
  /** Called once after each turn that changed records. */
  onChange(): void;
}

/**
 * Items, categories and their media on this device. Each version of a record is its own file,
 * "records/<id>.<revision>.json", so a stop at any step leaves the old version or the new one.
 */
export class Library {
  /** Why each unreadable record file was passed over. Those files are left untouched. */
  readonly faults: RecordFault[] = [];
  private readonly current = new Map<string, BoardRecord>();
  private readonly pathById = new Map<string, string>();
  private readonly outdated: string[] = [];
  private changed = false;
  private revision = 0;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly files: Files,
    private readonly hooks: LibraryHooks,
  ) {}

  /** Every record by id, tombstones included. */
  get records(): Records {
    return this.current;
  }

  async load(): Promise<void> {
    const versions = Array.from(await this.files.readFolder(RECORDS), ([path, text]) => ({
      path,
      text,
      revision: Number(RECORD_PATH.exec(path)?.[2]),
    }))
      .filter(({ revision }) => revision > 0)
      .sort((a, b) => a.revision - b.revision);

    for (const { path, text, revision } of versions) {
      this.revision = revision;
      const record = decodeRecord(text ?? "");
      if (typeof record === "string") {
        this.faults.push(record);
        continue;
      }
      const older = this.pathById.get(record.id);
      if (older) this.outdated.push(older);
      this.current.set(record.id, record);
      this.pathById.set(record.id, path);
    }
  }

  /** Runs tasks one at a time, so that none removes media that another is about to name. */
  change<T>(task: (turn: Turn) => Promise<T>): Promise<T> {
    const result = this.lastTurn.then(() => task(this.turn)).finally(() => this.announce());
    this.lastTurn = result.catch(() => {});
    return result;
  }

  /** Removes what a stop in mid-save left behind. */
  tidy(): Promise<void> {
    return this.change(async (turn) => {
      await this.removeOutdated();
      await turn.release(await this.files.list("media"));
    });
  }

  private readonly turn: Turn = {
    addMedia: async (uri, extension) => {
      const path = mediaPath(await this.files.digest(uri), extension);
      await this.files.moveIn(uri, path);
      return path;
    },

    put: async (record) => {
      const path = `${RECORDS}/${record.id}.${++this.revision}.json`;
      await this.files.writeText(path, encodeRecord(record));
      const replaced = this.retire(record.id);
      this.current.set(record.id, record);
      this.pathById.set(record.id, path);
      // The record is saved; what cannot be removed now goes at the next launch.
      await this.removeOutdated()
        .then(() => this.turn.release(replaced))
        .catch(() => {});
    },

    forget: async (id) => {
      const media = this.retire(id);
      await this.removeOutdated();
      await this.turn.release(media);
    },

    release: async (paths) => {
      // An unreadable record may name any file.
      if (paths.length === 0 || this.faults.length > 0) return;
      const unused = new Set(paths);
      for (const path of this.hooks.heldMedia()) unused.delete(path);
      for (const record of this.current.values()) {
        for (const path of mediaOf(record)) unused.delete(path);
      }
      for (const path of unused) await this.files.remove(path);
    },
  };

  /** Takes a record's present version out of use and returns its media. */
  private retire(id: string): string[] {
    const record = this.current.get(id);
    const path = this.pathById.get(id);
    if (path) this.outdated.push(path);
    this.current.delete(id);
    this.pathById.delete(id);
    this.changed = true;
    return record ? mediaOf(record) : [];
  }

  private async removeOutdated(): Promise<void> {
    while (this.outdated[0]) {
      await this.files.remove(this.outdated[0]);
      this.outdated.shift();
    }
  }

  private announce(): void {
    if (!this.changed) return;
    this.changed = false;
    this.hooks.onChange();
  }
}
