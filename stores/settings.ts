import { create } from "zustand";

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/lib/model/settings";
import { readPreference, writePreference } from "@/lib/storage/preferences";

import { announceFailure } from "./messages";

const KEY = "settings";

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
  useSettings.setState((await readPreference(KEY, settingsSchema)) ?? DEFAULT_SETTINGS);
}

export function storeSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  return writePreference(KEY, useSettings.getState());
}

export function changeSettings(changes: Partial<Settings>): void {
  storeSettings(changes).catch(announceFailure);
}
