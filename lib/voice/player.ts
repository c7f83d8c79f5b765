import { type AudioStatus, createAudioPlayer } from "expo-audio";
import { Platform } from "react-native";

import { storedUri } from "@/lib/storage/files";

import type { PlayEnding, Player } from "./player.types";

const LOAD_PATIENCE_MS = 5000;
/** A finished player's clock can stop a little short of the recording's length. */
const END_MARGIN_S = 0.1;

export function createPlayer(): Player {
  // Otherwise iOS shuts the audio session after each clip, even while the next one starts.
  const native = createAudioPlayer(null, { keepAudioSessionActive: true });
  let uri = "";
  let broken = false;
  let muted = false;
  let current: { onEnd(ending: PlayEnding): void; started: boolean } | null = null;

  function reload(): void {
    broken = false;
    native.replace({ uri });
  }

  /** Asks the player itself, since an event may date from before the latest `play`. */
  function isHeldUp(): boolean {
    const { isLoaded, isBuffering, playing, playbackState, currentTime, duration } =
      native.currentStatus;
    const atEnd = playbackState === "ended" || duration - currentTime < END_MARGIN_S;
    return isLoaded && !isBuffering && !playing && !atEnd;
  }

  function stop(): void {
    // iOS resumes what it paused, whatever we do, and would be heard before we could stop it.
    if (Platform.OS === "ios" && current && isHeldUp()) native.muted = muted = true;
    current = null;
    // On Android, seeking restarts a finished player unless it is paused.
    native.pause();
    native.seekTo(0).catch(() => {});
  }

  function end(ending: PlayEnding): void {
    const onEnd = current?.onEnd;
    stop();
    onEnd?.(ending);
  }

  native.addListener("playbackStatusUpdate", (status) => {
    broken ||= Boolean(status.error);
    if (!current) {
      // After a call or a trip to the background, players resume by themselves.
      if (status.playing) stop();
      return;
    }
    current.started ||= status.playing;
    if (broken) end("failed");
    else if (status.didJustFinish) end("finished");
    // A normal end can also report a pause, just before it reports the finish.
    else if (current.started && !status.playing && isHeldUp()) end("interrupted");
  });

  return {
    load(path) {
      uri = storedUri(path);
      reload();
    },
    play(onEnd) {
      // The file may have come back from the backup.
      if (broken) reload();
      if (muted) native.muted = muted = false;
      current = { onEnd, started: false };
      native.play();
    },
    isHeldUp,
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
