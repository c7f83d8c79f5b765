import { type AudioStatus, createAudioPlayer } from "expo-audio";

import { storedUri } from "@/lib/storage/files";

import type { Player } from "./player.types";

const LOAD_PATIENCE_MS = 5000;

export function createPlayer(): Player {
  // Otherwise iOS shuts the audio session after each clip, even while the next one starts.
  const native = createAudioPlayer(null, { keepAudioSessionActive: true });
  let uri = "";
  let broken = false;
  let current: { onEnd(heard: boolean): void; started: boolean } | null = null;

  function reload(): void {
    broken = false;
    native.replace({ uri });
  }

  function stop(): void {
    current = null;
    // On Android, seeking restarts a finished player unless it is paused.
    native.pause();
    native.seekTo(0).catch(() => {});
  }

  native.addListener("playbackStatusUpdate", (status) => {
    broken ||= Boolean(status.error);
    if (!current) {
      // After a call or a trip to the background, players resume by themselves.
      if (status.playing) stop();
      return;
    }
    current.started ||= status.playing;
    const interrupted = current.started && !status.playing && !native.playing;
    if (status.didJustFinish || broken || interrupted) {
      const { onEnd } = current;
      stop();
      onEnd(!broken);
    }
  });

  return {
    load(path) {
      uri = storedUri(path);
      reload();
    },
    play(onEnd) {
      // The file may have come back from the backup.
      if (broken) reload();
      current = { onEnd, started: false };
      native.play();
    },
    stop,
  };
}

/** Recorders report success for files that hold nothing, so a take is proved by loading it. */
export async function canPlay(uri: string): Promise<boolean> {
  const probe = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let patience: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve) => {
      const judge = ({ error, isLoaded }: AudioStatus): void => {
        if (error || isLoaded) resolve(!error);
      };
      // A slow load is no reason to throw a recording away.
      patience = setTimeout(() => resolve(true), LOAD_PATIENCE_MS);
      probe.addListener("playbackStatusUpdate", judge);
      judge(probe.currentStatus);
    });
  } finally {
    clearTimeout(patience);
    probe.release();
  }
}
