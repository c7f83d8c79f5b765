import { setAudioModeAsync } from "expo-audio";

let playWhenMuted = true;

/** Always the whole mode: iOS takes a missing field as false. */
export function setAudioMode(mode: "playback" | "recording"): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === "recording",
    playsInSilentMode: mode === "recording" || playWhenMuted,
    // Asks for no audio focus, so another app cannot deny the child a voice.
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

export function setPlayWhenMuted(enabled: boolean): Promise<void> {
  playWhenMuted = enabled;
  return setAudioMode("playback");
}
