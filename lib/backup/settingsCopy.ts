import { type Settings, settingsSchema } from "@/lib/model/settings";
import { stampDigits } from "@/lib/model/stamps";

import { settingsPath, type VersionFile } from "./inventory";
import { noteSent } from "./push";
import { readText, type Run } from "./run";

/** Settings that nobody chose rank below any that somebody did. */
const UNTOUCHED = stampDigits(0);

function decodeSettings(text: string): Settings | null {
  try {
    return settingsSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function settingsCopy({ inventory, state }: Run): VersionFile | undefined {
  return inventory.settings.find((file) => file.version === state.settingsStamp);
}

/** Only a fresh install takes stored settings; after that each device keeps its own. */
export async function restoreSettings(run: Run): Promise<void> {
  const { inventory, state } = run;
  for (const file of inventory.settings) {
    if (state.settingsStamp !== null) return;
    const settings = decodeSettings(await readText(run, file));
    if (!settings) run.found.skipped.set(file.path, "damaged");
    // The caregiver may have changed a setting during the download.
    else if (state.settingsStamp === null) {
      await run.applySettings(settings);
      state.settingsStamp ??= file.version;
    }
  }
  // An empty listing proves nothing, so the wait ends only once this device has made records.
  const records = [...inventory.records.values()].flat();
  if (records.some((file) => file.device === state.device)) state.settingsStamp ??= UNTOUCHED;
}

export async function pushSettings(run: Run): Promise<void> {
  const { device, settingsStamp } = run.state;
  if (settingsStamp === null) return;
  const copy = settingsCopy(run);
  if (!copy) {
    const path = settingsPath(settingsStamp, device);
    await run.store.putRecord(path, JSON.stringify(run.settings()));
    noteSent(run, path);
  }
}

export async function pruneSettings(run: Run): Promise<void> {
  const copy = settingsCopy(run);
  if (!copy?.uploaded) return;
  for (const file of run.inventory.settings) {
    if (file.device === run.state.device && file.version !== copy.version) {
      await run.store.remove(file.path);
    }
  }
}
