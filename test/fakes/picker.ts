// expo-image-picker. It copies the chosen bytes as they are, and names any file ".jpeg".
import { randomUUID } from "node:crypto";

import { placeFile } from "./fileSystem";
import { phone } from "./phone";

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

function resultFor(bytes) {
  if (!bytes) return { canceled: true, assets: null };
  const uri = placeFile(`${phone().cache}ImagePicker/${randomUUID()}.jpeg`, bytes);
  return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
}

export async function launchImageLibraryAsync() {
  const { running, picker } = phone();
  if (running.pickerStranded) return resultFor(null);
  running.pickerOpen = true;
  try {
    return resultFor(await picker.answer());
  } finally {
    running.pickerOpen = false;
  }
}

export async function getPendingResultAsync() {
  const { orphan } = phone().picker;
  phone().picker.orphan = null;
  return orphan && resultFor(orphan);
}
