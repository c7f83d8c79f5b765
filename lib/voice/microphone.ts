import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Platform } from "react-native";

import { type Permission, permissionFrom } from "@/lib/device/permission";

export const RECORDING_EXTENSION = "m4a";

export async function microphonePermission(): Promise<Permission> {
  return permissionFrom(await getRecordingPermissionsAsync());
}

export async function requestMicrophone(): Promise<boolean> {
  // On Android even a needless request can pause the app, which would end a hold.
  if ((await microphonePermission()) === "granted") return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

/** Made here and not by useAudioRecorder, which would release a take along with its screen. */
export function createRecorder(): AudioRecorder {
  const codec =
    Platform.OS === "ios"
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
      : { outputFormat: "mpeg4", audioEncoder: "aac" };
  const format = { extension: ".m4a", sampleRate: 44_100, numberOfChannels: 1, bitRate: 64_000 };
  // eslint-disable-next-line import/namespace -- a native class, which the linter cannot see
  return new AudioModule.AudioRecorder({ ...format, isMeteringEnabled: false, ...codec });
}
