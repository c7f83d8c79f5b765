import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

const ORPHAN_POLL_MS = 500;

/** A temporary copy of the chosen original, or null. The system picker needs no permission. */
export function pickPhoto(signal: AbortSignal): Promise<string | null> {
  let watch: ReturnType<typeof setInterval> | undefined;
  signal.addEventListener("abort", () => clearInterval(watch));
  return new Promise<string | null>((resolve, reject) => {
    openPicker().then(resolve, reject);
    // If Android ends the app's screen but not its process, that call never answers.
    watch = setInterval(
      () => orphanedPick().then((uri) => uri && resolve(uri), reject),
      ORPHAN_POLL_MS,
    );
  }).finally(() => clearInterval(watch));
}

async function openPicker(): Promise<string | null> {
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
