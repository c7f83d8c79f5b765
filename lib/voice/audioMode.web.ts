/** The browser moves between recording and playback by itself. */
export async function setAudioMode(_mode: "playback" | "recording"): Promise<void> {}

/** A page cannot see the silent switch. */
export async function setPlayWhenMuted(_enabled: boolean): Promise<void> {}
