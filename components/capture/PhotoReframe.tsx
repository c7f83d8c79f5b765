import { Redirect, router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { PHOTO_LONG_EDGE } from "@/constants/limits";
import { CENTRED } from "@/lib/model/framing";
import { shrinkPhoto } from "@/lib/photo/shrink";
import { files } from "@/lib/storage/files";
import { reframePhoto } from "@/stores/draftPhoto";
import { useDraft } from "@/stores/draftState";
import { announce } from "@/stores/messages";

import { Framer } from "./Framer";

/** The original may be too large to show, or of a kind that only our decoder reads. */
const PREVIEW_EDGE = 2 * PHOTO_LONG_EDGE;

const backToEditor = (): void => router.dismissTo("/item");

function giveUp(): void {
  announce("The original is no longer here. Choose the photo again to frame it.");
  backToEditor();
}

function usePreview(path: string | undefined): string | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (!path) return;
    const leaving = new AbortController();
    const { signal } = leaving;
    const preview = files
      .open(path)
      .then((original) =>
        shrinkPhoto(original, null, signal, PREVIEW_EDGE).finally(() => files.close(original)),
      );
    preview.then(
      (photo) => setUri(photo.uri),
      () => signal.aborted || giveUp(),
    );
    return () => {
      leaving.abort();
      preview.then((photo) => files.discard(photo.uri)).catch(() => {});
    };
  }, [path]);
  return uri;
}

export function PhotoReframe(): ReactElement {
  const original = useDraft((state) => state.draft?.original);
  const uri = usePreview(original?.path);
  if (!original) return <Redirect href="/" />;
  return (
    <Framer
      uri={uri}
      initial={original.framing ?? CENTRED}
      leaveName="Back"
      onLeave={backToEditor}
      onUnreadable={giveUp}
      onUse={(framing) => {
        void reframePhoto(framing);
        backToEditor();
      }}
    />
  );
}
