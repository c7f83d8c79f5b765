import { PHOTO_QUALITY } from "@/constants/limits";
import { cutRect } from "@/lib/model/framing";
import { shrunkTo } from "@/lib/model/geometry";
import { blobAt, blobUri } from "@/lib/storage/blobs.web";

import { decodeHeic } from "./heic.web";
import type { RenderedPhoto, RenderJob } from "./render.types";

/** Draws straight to a canvas: expo-image-manipulator's web version encodes a PNG on the way. */
export async function renderPhoto(job: RenderJob): Promise<RenderedPhoto> {
  const { framing, longEdge } = job;
  const source = await decode(job);
  const whole = { x: 0, y: 0, width: source.width, height: source.height };
  const cut = framing ? cutRect(framing, whole) : whole;
  const { width, height } = shrunkTo(cut, longEdge);
  const canvas = new OffscreenCanvas(width, height);
  try {
    // A canvas in memory lets the browser decode a JPEG at a fraction of its size.
    const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true })!;
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "high";
    context.translate(width / 2, height / 2);
    context.rotate(((framing?.turns ?? 0) * Math.PI) / 2);
    context.drawImage(
      source,
      cut.x,
      cut.y,
      cut.width,
      cut.height,
      -width / 2,
      -height / 2,
      width,
      height,
    );
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_QUALITY });
    return { uri: blobUri(jpeg), width, height };
  } finally {
    if (source instanceof ImageBitmap) source.close();
    else source.removeAttribute("src");
    canvas.width = 0;
  }
}

async function decode({ uri, info, signal }: RenderJob): Promise<ImageBitmap | HTMLImageElement> {
  if (info.type === "jpeg") return undecodedImage(uri);
  const blob = await blobAt(uri);
  const bitmap = createImageBitmap(blob);
  return info.type === "heic" ? bitmap.catch(() => decodeHeic(blob, signal)) : bitmap;
}

/** An image element decodes only when drawn, and only at the size drawn. */
function undecodedImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = reject;
    image.src = uri;
  });
}
