import type { AudioRecorder, RecordingStatus } from "expo-audio";

import { MAX_RECORDING_MS, MIN_RECORDING_MS } from "@/constants/limits";
import { Problem } from "@/lib/model/problem";
import { files } from "@/lib/storage/files";

import { setAudioMode } from "./audioMode";
import { createRecorder } from "./microphone";
import { canPlay } from "./player";

const POLL_MS = 100;
const FINISH_PATIENCE_MS = 2000;

export interface Take {
  uri: string;
  durationMs: number;
}

/** Records until `stop` aborts, the limit comes or a call interrupts. Throws for a useless take. */
export async function recordTake(
  stop: AbortSignal,
  onElapsed: (ms: number) => void,
): Promise<Take> {
  const recorder = createRecorder();
  let uri: string | null = null;
  try {
    await setAudioMode("recording");
    await recorder.prepareToRecordAsync();
    const durationMs = await run(recorder, stop, onElapsed);
    uri = recorder.uri;
    if (durationMs < MIN_RECORDING_MS) throw new Problem("Too short, try again");
    // The file decides: a recorder can report an error for a good one, and success for a bad one.
    if (!uri || (await files.sizeOf(uri)) === 0 || !(await canPlay(uri))) {
      throw new Problem("That recording could not be kept. Check free space, then try again.");
    }
    return { uri, durationMs: Math.min(Math.round(durationMs), MAX_RECORDING_MS) };
  } catch (error) {
    if (uri) files.discard(uri);
    throw error;
  } finally {
    recorder.release();
    // iOS stays in its recording mode until told otherwise.
    await setAudioMode("playback").catch(() => {});
  }
}

/** Resolves to the length of the take. */
function run(
  recorder: AudioRecorder,
  stop: AbortSignal,
  onElapsed: (ms: number) => void,
): Promise<number> {
  return new Promise((resolve) => {
    const startedAt = Date.now();
    let durationMs: number | undefined;
    let patience: ReturnType<typeof setTimeout> | undefined;

    function finish(): void {
      clearInterval(poll);
      clearTimeout(patience);
      stop.removeEventListener("abort", halt);
      listener.remove();
      resolve(durationMs ?? Date.now() - startedAt);
    }

    function halt(): void {
      if (patience) return;
      // The duration reads 0 once the recorder has stopped, as it does by itself at the limit.
      durationMs = recorder.getStatus().durationMillis || Date.now() - startedAt;
      patience = setTimeout(finish, FINISH_PATIENCE_MS);
      recorder.stop().catch(() => {});
    }

    // Even a take that is already unwanted starts: in a browser only stopping frees the microphone.
    recorder.record({ forDuration: MAX_RECORDING_MS / 1000 });
    const listener = recorder.addListener("recordingStatusUpdate", (status: RecordingStatus) => {
      if (status.isFinished) finish();
    });
    const poll = setInterval(() => {
      const { isRecording, durationMillis } = recorder.getStatus();
      if (!isRecording || durationMillis >= MAX_RECORDING_MS) halt();
      else onElapsed(durationMillis);
    }, POLL_MS);
    stop.addEventListener("abort", halt);
    if (stop.aborted) halt();
    else onElapsed(0);
  });
}
