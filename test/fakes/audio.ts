// expo-audio's modes and permissions. A clip is a file of JSON: what it says, and for how long.
import { Platform } from "react-native";

import { AudioPlayer } from "./audioPlayer";
import { AudioRecorder } from "./audioRecorder";
import { getPermission, requestPermission } from "./permission";
import { phone } from "./phone";

export const AudioModule = { AudioRecorder };
export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { MPEG4AAC: "aac " };

export const createAudioPlayer = (source) => new AudioPlayer(source);

export async function setAudioModeAsync(mode) {
  if (Platform.OS === "ios" && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error("Impossible audio mode");
  }
  phone().audio.mode = mode;
}

export const getRecordingPermissionsAsync = () => getPermission("microphone");
export const requestRecordingPermissionsAsync = () => requestPermission("microphone");
