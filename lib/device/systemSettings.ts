import { Linking } from "react-native";

/** Resolves to whether the settings opened. */
export function openSystemSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}

export const SETTINGS_DIRECTIONS =
  "Open this device's Settings, find Picture Board and allow it there.";
