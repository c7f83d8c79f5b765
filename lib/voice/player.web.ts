import { blobAt } from "@/lib/storage/blobs.web";
import { storedBlob } from "@/lib/storage/files.web";

import type { Player } from "./player.types";

let shared: AudioContext | undefined;

/** A decoded Web Audio buffer sounds in half the time that an audio element needs. */
function output(): AudioContext {
  if (shared) return shared;
  // The shortest buffer that the browser offers is enough for playing one recording.
  const context = new AudioContext({ latencyHint: 0 });
  // Browsers keep sound off until a touch, and switch it off again after an interruption.
  for (const type of ["pointerdown", "pointerup", "keydown"]) {
    addEventListener(type, () => context.state !== "running" && void context.resume(), true);
  }
  return (shared = context);
}

async function decode(file: Promise<Blob>): Promise<AudioBuffer> {
  return output().decodeAudioData(await (await file).arrayBuffer());
}

export function createPlayer(): Player {
  let loading: Promise<AudioBuffer | null> = Promise.resolve(null);
  let ready: AudioBuffer | null = null;
  let current: { source?: AudioBufferSourceNode } | null = null;

  return {
    load(path) {
      ready = null;
      const attempt = decode(storedBlob(path)).catch(() => null);
      loading = attempt;
      void attempt.then((buffer) => loading === attempt && (ready = buffer));
    },

    play(onEnd) {
      const playback: typeof current = {};
      const start = (buffer: AudioBuffer | null): void => {
        if (current !== playback) return;
        if (!buffer) return onEnd("failed");
        playback.source = new AudioBufferSourceNode(output(), { buffer });
        playback.source.connect(output().destination);
        playback.source.onended = () => current === playback && onEnd("finished");
        playback.source.start();
      };
      current = playback;
      if (ready) start(ready);
      else void loading.then(start);
    },

    isHeldUp: () => output().state !== "running",

    stop() {
      current?.source?.stop();
      current = null;
    },
  };
}

export function canPlay(uri: string): Promise<boolean> {
  return decode(blobAt(uri)).then(
    () => true,
    () => false,
  );
}
