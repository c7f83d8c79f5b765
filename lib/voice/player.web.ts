import { blobAt } from "@/lib/storage/blobs.web";
import { files } from "@/lib/storage/files";

import type { Player } from "./player.types";

let shared: AudioContext | undefined;

/** A decoded Web Audio buffer sounds in half the time that an audio element needs. */
function output(): AudioContext {
  if (shared) return shared;
  const context = new AudioContext({ latencyHint: "interactive" });
  // Browsers keep sound off until a touch, and switch it off again after an interruption.
  for (const type of ["pointerdown", "pointerup", "keydown"]) {
    addEventListener(type, () => context.state !== "running" && void context.resume(), true);
  }
  return (shared = context);
}

async function decode(uri: string): Promise<AudioBuffer> {
  return output().decodeAudioData(await (await blobAt(uri)).arrayBuffer());
}

async function decodeStored(path: string): Promise<AudioBuffer> {
  const uri = await files.open(path);
  return decode(uri).finally(() => files.close(uri));
}

export function createPlayer(): Player {
  let loading: Promise<AudioBuffer | null> = Promise.resolve(null);
  let ready: AudioBuffer | null = null;
  let current: { source?: AudioBufferSourceNode } | null = null;

  return {
    load(path) {
      ready = null;
      const attempt = decodeStored(path).catch(() => null);
      loading = attempt;
      void attempt.then((buffer) => loading === attempt && (ready = buffer));
    },

    play(onEnd) {
      const playback: typeof current = {};
      const start = (buffer: AudioBuffer | null): void => {
        if (current !== playback) return;
        if (!buffer) return onEnd(false);
        playback.source = new AudioBufferSourceNode(output(), { buffer });
        playback.source.connect(output().destination);
        playback.source.onended = () => current === playback && onEnd(true);
        playback.source.start();
      };
      current = playback;
      if (ready) start(ready);
      else void loading.then(start);
    },

    stop() {
      current?.source?.stop();
      current = null;
    },
  };
}

export function canPlay(uri: string): Promise<boolean> {
  return decode(uri).then(
    () => true,
    () => false,
  );
}
