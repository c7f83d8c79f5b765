import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";

import { browserPermission } from "@/lib/device/browserPermission.web";
import { blobUri } from "@/lib/storage/blobs.web";

import type { CameraFault, CameraFeedProps } from "./camera.types";

const FAULTS: Record<string, CameraFault> = { NotAllowedError: "denied", NotFoundError: "absent" };

/** Only the viewfinder's square is asked for, since pixels beside it slow the shutter. */
const SIDE = 1440;

/** The prompt comes when the feed opens the camera. */
export async function cameraAllowed(_mayPrompt: boolean): Promise<boolean> {
  return (await browserPermission("camera")) !== "denied";
}

/** expo-camera's web view gets only 640 px, and leaves the camera on if it closes while starting. */
export function CameraFeed({
  ref,
  facing,
  flash,
  onReady,
  onFault,
}: CameraFeedProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const mirrored = track?.getSettings().facingMode === "user";
  const fail = useEffectEvent(onFault);

  useEffect(() => {
    // A page that is not served securely is offered no camera.
    if (!navigator.mediaDevices) return fail("absent");
    let open = true;
    const facingMode = facing === "front" ? "user" : "environment";
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode, width: SIDE, height: SIDE },
    });
    opening.then(
      (stream) => {
        const [camera] = stream.getVideoTracks();
        if (!open || !video.current || !camera) return;
        video.current.srcObject = stream;
        camera.onended = () => fail("stalled");
        setTrack(camera);
      },
      (error: Error) => open && fail(FAULTS[error.name] ?? "stalled"),
    );
    return () => {
      open = false;
      opening.then((stream) => stream.getTracks().forEach((each) => each.stop())).catch(() => {});
    };
  }, [facing]);

  useEffect(() => {
    // A page has no flash, only a torch, and only on some phones.
    track
      ?.applyConstraints({ advanced: [{ torch: flash } as MediaTrackConstraintSet] })
      .catch(() => {});
  }, [track, flash]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const { videoWidth: width, videoHeight: height } = video.current!;
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext("2d", { alpha: false })!;
      if (mirrored) context.setTransform(-1, 0, 0, 1, width, 0);
      context.drawImage(video.current!, 0, 0);
      return blobUri(await canvas.convertToBlob({ type: "image/jpeg", quality: 0.98 }));
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onLoadedData={onReady}
      style={{
        width: "100%",
        height: "100%",
        objectFit: "cover",
        scale: mirrored ? "-1 1" : undefined,
      }}
    />
  );
}
