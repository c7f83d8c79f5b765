import type { Ref } from "react";

export type Facing = "back" | "front";

/** Why there is no picture in the viewfinder. */
export type CameraFault = "denied" | "absent" | "stalled";

export interface CameraHandle {
  /** A temporary file of any shape, whose central square is what the viewfinder showed. */
  capture(): Promise<string>;
}

export interface CameraFeedProps {
  ref: Ref<CameraHandle>;
  facing: Facing;
  flash: boolean;
  onReady(): void;
  onFault(fault: CameraFault): void;
}
