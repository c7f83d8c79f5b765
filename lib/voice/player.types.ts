/** Holds one recording, loaded and ready to start. */
export interface Player {
  load(path: string): void;
  /** Calls `onEnd` at most once, and never after `stop`. It may never come. */
  play(onEnd: (heard: boolean) => void): void;
  stop(): void;
}
