import { Platform } from "react-native";

import { icloud } from "@/modules/icloud";

import { folderStore } from "./folderStore";
import { icloudStore } from "./icloudStore";
import type { BackupStore } from "./store";

export function platformStore(): BackupStore {
  return Platform.OS === "android" ? folderStore() : icloudStore(icloud);
}
