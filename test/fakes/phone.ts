/** The state of one pretend phone. It outlives module resets, as a device outlives the app. */
export function newPhone() {
  return {
    documents: "file:///app-1/Documents/",
    cache: "file:///cache/",
    /** File contents by URI; null marks a folder. */
    disk: new Map(),
    diskFull: false,
    /** Disk changes left before the app is stopped, after which every change throws. */
    stepsLeft: Infinity,
    /** The URI of every file read from JavaScript. */
    reads: [],
    preferences: new Map(),
  };
}

export function switchPhone(next = newPhone()) {
  globalThis.currentPhone = next;
  return next;
}

export const phone = () => globalThis.currentPhone;

/** One change to storage, which a stopped app never makes. */
export function step(device = phone()) {
  if (device.stepsLeft-- <= 0) throw new Error("The app was stopped");
}
