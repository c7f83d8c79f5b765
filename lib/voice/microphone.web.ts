import { AudioModule, type AudioRecorder } from "expo-audio";

import { browserPermission } from "@/lib/device/browserPermission.web";
import type { Permission } from "@/lib/device/permission";

/** Not every browser can record AAC. */
export const RECORDING_EXTENSION = "webm";

export function microphonePermission(): Promise<Permission> {
  return browserPermission("microphone");
}

/** The prompt comes when the recorder opens the microphone. */
export async function requestMicrophone(): Promise<boolean> {
  return (await microphonePermission()) !== "denied";
}

export function createRecorder(): AudioRecorder {
  const web = AudioModule as unknown as {
    AudioRecorderWeb: new (options: object) => AudioRecorder;
  };
  return new web.AudioRecorderWeb({ mimeType: "audio/webm", bitRate: 64_000 });
}
