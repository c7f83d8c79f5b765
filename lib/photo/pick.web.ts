import { blobUri } from "@/lib/storage/blobs.web";

/** expo-image-picker's web version judges a file by its name, and loads it before any limit. */
export function pickPhoto(): Promise<string | null> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept: "image/*,.heic,.heif", hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? blobUri(file) : null);
    };
    input.click();
  });
}

export function recoverPicker(): void {}

export async function orphanedPick(): Promise<string | null> {
  return null;
}
