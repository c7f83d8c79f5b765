import { create } from "zustand";

import { type Draft, draftSchema } from "@/lib/model/draft";
import { readPreference, writePreference } from "@/lib/storage/preferences";

const KEY = "draft";

/** The Item editor's unsaved work. It is stored on every change, so it outlives the app. */
export const useDraft = create<{ draft: Draft | null }>(() => ({ draft: null }));

export function currentDraft(): Draft | null {
  return useDraft.getState().draft;
}

let known = true;

/** False if storage failed at launch. A draft may then exist, and name any file. */
export function isDraftKnown(): boolean {
  return known;
}

export async function loadDraft(): Promise<void> {
  const draft = await readPreference(KEY, draftSchema);
  known = draft !== undefined;
  useDraft.setState({ draft: draft ?? null });
}

/** Resolves to whether the draft was stored. If not, it is still on screen and can be saved. */
export function setDraft(draft: Draft | null): Promise<boolean> {
  useDraft.setState({ draft });
  return writePreference(KEY, draft).then(
    () => true,
    () => false,
  );
}
