import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { onForeground } from "./appState";

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake(): () => void {
  // A browser may refuse the lock, and drops it whenever its tab is hidden.
  const take = (): Promise<void> => activateKeepAwakeAsync().catch(() => {});
  let taken = take();
  const stopWatching = onForeground(() => (taken = take()));
  return () => {
    stopWatching();
    taken.then(() => deactivateKeepAwake()).catch(() => {});
  };
}
