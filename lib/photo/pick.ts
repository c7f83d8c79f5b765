import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

/** A temporary copy of the chosen original, or null. The system picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    // Together these copy the file as it is, so the only lossy save is ours.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return result.assets?.[0]?.uri ?? null;
}

/** The photo that was chosen while Android had ended the app behind the picker. */
export async function orphanedPick(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? (result.assets?.[0]?.uri ?? null) : null;
}
