import type { BoardRecord } from "./records";

const iso = (time: number): string => new Date(time).toISOString();

/** Stamps an edit so that it follows the version it changed, even if the clock went back. */
export function edited<T extends BoardRecord>(record: T, changes: Partial<T>, now: number): T {
  const updatedAt = iso(Math.max(now, Date.parse(record.updatedAt) + 1));
  return { ...record, ...changes, updatedAt };
}

/** A drag adds only 1 ms, so it does not beat another device's new recording or delete. */
export function dragged<T extends BoardRecord>(record: T, order: number): T {
  return { ...record, order, updatedAt: iso(Date.parse(record.updatedAt) + 1) };
}

export function tombstone(record: BoardRecord, now: number): BoardRecord {
  return record.kind === "item"
    ? edited(record, { deleted: true, label: "" }, now)
    : edited(record, { deleted: true }, now);
}

export function firstStamps(now: number): { updatedAt: string; deleted: false } {
  return { updatedAt: iso(now), deleted: false };
}
