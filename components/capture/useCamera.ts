import { type RefObject, useEffect, useRef, useState } from "react";

import { onBackground, onForeground } from "@/lib/device/appState";
import { cameraAllowed } from "@/lib/photo/camera";
import type { CameraFault, CameraHandle } from "@/lib/photo/camera.types";
import { files } from "@/lib/storage/files";

/** Phones can fail in silence, so each wait has an end. */
const START_PATIENCE_MS = 8000;
const CAPTURE_PATIENCE_MS = 8000;

export type CameraTrouble = CameraFault | "captureFailed";
export type CameraStage = "off" | "starting" | "ready" | "capturing" | CameraTrouble;

interface CameraControl {
  stage: CameraStage;
  feed: RefObject<CameraHandle | null>;
  setStage(update: CameraStage | ((now: CameraStage) => CameraStage)): void;
  capture(): Promise<void>;
}

export function useCamera(onCaptured: (uri: string) => void): CameraControl {
  const [stage, setStage] = useState<CameraStage>("off");
  const feed = useRef<CameraHandle>(null);
  const shot = useRef<object | null>(null);

  useEffect(() => {
    const check = async (mayPrompt: boolean): Promise<void> => {
      const allowed = await cameraAllowed(mayPrompt).catch(() => false);
      setStage((now) =>
        allowed ? (now === "off" || now === "denied" ? "starting" : now) : "denied",
      );
    };
    void check(true);
    const stopReturning = onForeground(() => void check(false));
    const stopLeaving = onBackground(() => setStage((now) => (now === "capturing" ? now : "off")));
    return () => {
      stopReturning();
      stopLeaving();
      shot.current = null;
    };
  }, []);

  useEffect(() => {
    if (stage !== "starting" && stage !== "capturing") return;
    const giveUp = (): void => {
      shot.current = null;
      setStage(stage === "starting" ? "stalled" : "captureFailed");
    };
    const timer = setTimeout(
      giveUp,
      stage === "starting" ? START_PATIENCE_MS : CAPTURE_PATIENCE_MS,
    );
    return () => clearTimeout(timer);
  }, [stage]);

  async function capture(): Promise<void> {
    if (stage !== "ready" || shot.current) return;
    const mine = (shot.current = {});
    setStage("capturing");
    const uri = await feed.current?.capture().catch(() => undefined);
    if (shot.current !== mine) return void (uri && files.discard(uri));
    if (uri) return onCaptured(uri);
    shot.current = null;
    setStage("captureFailed");
  }

  return { stage, feed, setStage, capture };
}
