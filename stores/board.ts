import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { draftMedia } from "@/lib/model/draft";
import { byOrder, moveOnto, orderAfter } from "@/lib/model/order";
import type { BoardRecord, Category, Item, RecordFault } from "@/lib/model/records";
import { edited, firstStamps, tombstone } from "@/lib/model/stamps";
import { files } from "@/lib/storage/files";
import { Library } from "@/lib/storage/library";

import { currentDraft } from "./draftState";

interface BoardState {
  /** In board order, without tombstones. */
  items: Item[];
  categories: Category[];
  faults: RecordFault[];
}

export type CategoryFields = Pick<Category, "name" | "color" | "icon">;

export const useBoard = create<BoardState>(() => ({ items: [], categories: [], faults: [] }));

export const library = new Library(files, {
  heldMedia: () => draftMedia(currentDraft()),
  onChange: publish,
});

function publish(): void {
  const live = [...library.records.values()].filter((record) => !record.deleted).sort(byOrder);
  useBoard.setState({
    items: live.filter((record) => record.kind === "item"),
    categories: live.filter((record) => record.kind === "category"),
    faults: library.faults,
  });
}

export async function loadBoard(): Promise<void> {
  await library.load();
  publish();
}

/** The item with this id, even if it is deleted. */
export function storedItem(id: string): Item | undefined {
  const record = library.records.get(id);
  return record?.kind === "item" ? record : undefined;
}

export function saveCategory(id: string | undefined, fields: CategoryFields): Promise<Category> {
  return library.change(async (turn) => {
    const { categories } = useBoard.getState();
    const saved = categories.find((category) => category.id === id);
    const now = Date.now();
    const category: Category = saved
      ? edited(saved, fields, now)
      : {
          kind: "category",
          id: randomUUID(),
          order: orderAfter(categories),
          ...firstStamps(now),
          ...fields,
        };
    await turn.put(category);
    return category;
  });
}

/** A deleted category's items are not rewritten: they keep an id that no tab has. */
export function deleteRecord(id: string): Promise<void> {
  return library.change(async (turn) => {
    const record = library.records.get(id);
    if (record && !record.deleted) await turn.put(tombstone(record, Date.now()));
  });
}

export function moveRecord(id: string, targetId: string): Promise<void> {
  return library.change(async (turn) => {
    const { items, categories } = useBoard.getState();
    const peers: BoardRecord[] = storedItem(id) ? items : categories;
    for (const record of moveOnto(peers, id, targetId)) await turn.put(record);
  });
}
