import { reloadAppAsync } from "expo";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

let unanswered = 0;

/** A temporary copy of the chosen original, or null. The system picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  unanswered++;
  const result = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    // Together these copy the file as it is, so the only lossy save is ours.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).finally(() => unanswered--);
  return result.assets?.[0]?.uri ?? null;
}

/**
 * Call when the app's screen is made. If Android ended the last one behind the picker but kept the
 * process, expo-image-picker neither answers nor opens again until it is reloaded.
 */
export function recoverPicker(): void {
  if (unanswered > 0) void reloadAppAsync();
}

/** The photo that was chosen while Android had ended the app behind the picker. */
export async function orphanedPick(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? (result.assets?.[0]?.uri ?? null) : null;
}
