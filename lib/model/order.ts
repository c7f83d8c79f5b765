import type { BoardRecord } from "./records";
import { dragged } from "./stamps";

/** Room for 20 drags into one gap before a neighbour has to move too. */
const ORDER_GAP = 2 ** 20;

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const createdAt = (record: BoardRecord): string => (record.kind === "item" ? record.createdAt : "");

export function byOrder(a: BoardRecord, b: BoardRecord): number {
  return a.order - b.order || compareText(createdAt(a), createdAt(b)) || compareText(a.id, b.id);
}

export function orderAfter(sorted: readonly BoardRecord[]): number {
  return (sorted.at(-1)?.order ?? 0) + ORDER_GAP;
}

/** The records to rewrite so that one takes another's place: just one, while gaps last. */
export function moveOnto<T extends BoardRecord>(
  sorted: readonly T[],
  movedId: string,
  targetId: string,
): T[] {
  const moved = sorted.find((record) => record.id === movedId);
  const place = sorted.findIndex((record) => record.id === targetId);
  if (!moved || place < 0 || movedId === targetId) return [];

  const others = sorted.filter((record) => record !== moved);
  const following = others.slice(place);
  const floor = others[place - 1]?.order ?? (following[0]?.order ?? 0) - 2 * ORDER_GAP;
  const shifted = [moved];
  for (const next of following) {
    const step = Math.floor((next.order - floor) / (shifted.length + 1));
    if (step >= 1) return spread(shifted, floor, step);
    shifted.push(next);
  }
  return spread(shifted, floor, ORDER_GAP);
}

function spread<T extends BoardRecord>(records: T[], floor: number, step: number): T[] {
  return records.map((record, index) => dragged(record, floor + step * (index + 1)));
}
