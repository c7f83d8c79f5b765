import { create } from "zustand";

import { isDiskFull } from "@/lib/model/problem";
import { files } from "@/lib/storage/files";

import { currentDraft, useDraft } from "./draftState";

export type MediaKind = "photo" | "recording";

interface Refused {
  uri: string;
  retry(): void;
}

type AwaitingRoom = Record<MediaKind, Refused | null>;

/** What a full disk kept out of the draft. A shot or a take exists nowhere else, so it waits. */
export const useAwaitingRoom = create<AwaitingRoom>(() => ({ photo: null, recording: null }));

export function isAwaitingRoom({ photo, recording }: AwaitingRoom): boolean {
  return photo !== null || recording !== null;
}

function replaceWaiting(kind: MediaKind, next: Refused | null): void {
  const previous = useAwaitingRoom.getState()[kind];
  useAwaitingRoom.setState({ [kind]: next });
  if (previous) files.discard(previous.uri);
}

useDraft.subscribe((now, before) => {
  if (now.draft?.itemId === before.draft?.itemId) return;
  replaceWaiting("photo", null);
  replaceWaiting("recording", null);
});

/** Takes over a temporary file. Resolves, as `store` does, to whether the draft got it. */
export async function storeOrAwaitRoom(
  kind: MediaKind,
  file: Refused,
  store: () => Promise<boolean>,
): Promise<boolean> {
  const itemId = currentDraft()?.itemId;
  const isWaiting = (): boolean => useAwaitingRoom.getState()[kind]?.uri === file.uri;
  if (isWaiting()) useAwaitingRoom.setState({ [kind]: null });
  try {
    const stored = await store();
    if (stored) replaceWaiting(kind, null);
    return stored;
  } catch (error) {
    if (!isDiskFull(error) || currentDraft()?.itemId !== itemId) throw error;
    replaceWaiting(kind, file);
    return false;
  } finally {
    if (!isWaiting()) files.discard(file.uri);
  }
}
