/** "interrupted" is the system's doing: a call, an alarm or unplugged headphones. */
export type PlayEnding = "finished" | "failed" | "interrupted";

/** Holds one recording, loaded and ready to start. */
export interface Player {
  load(path: string): void;
  /** Calls `onEnd` at most once, and never after `stop`. It may never come. */
  play(onEnd: (ending: PlayEnding) => void): void;
  /** After `play`: whether the system has paused the recording, or kept it from starting. */
  isHeldUp(): boolean;
  stop(): void;
}
