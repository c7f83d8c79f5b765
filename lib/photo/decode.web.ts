import { scaled, type Size } from "@/lib/model/geometry";
import { blobAt } from "@/lib/storage/blobs.web";

import { decodeHeic } from "./heic.web";
import type { RenderJob } from "./render.types";

/** Upright. Close it after use. */
export interface DecodedPhoto {
  pixels: ImageBitmap | VideoFrame;
  size: Size;
}

/** Works off the main thread, so progress shows and Cancel answers meanwhile. */
export async function decodePhoto({
  uri,
  info,
  decodeEdge,
  signal,
}: RenderJob): Promise<DecodedPhoto> {
  const blob = await blobAt(uri);
  if (info.type === "jpeg" && info.size && "ImageDecoder" in globalThis) {
    return decodeSmaller(blob, info.size, decodeEdge);
  }
  const bitmap = createImageBitmap(blob);
  const pixels = await (info.type === "heic"
    ? bitmap.catch(() => decodeHeic(blob, signal))
    : bitmap);
  return { pixels, size: { width: pixels.width, height: pixels.height } };
}

/** A JPEG can be decoded at any number of eighths of its size, in half the time or less. */
async function decodeSmaller(jpeg: Blob, stored: Size, edge: number): Promise<DecodedPhoto> {
  const eighths = Math.min(8, Math.ceil((8 * edge) / Math.max(stored.width, stored.height)));
  const { width, height } = scaled(stored, eighths / 8);
  const data = await jpeg.arrayBuffer();
  const decoder = new ImageDecoder({
    type: "image/jpeg",
    data,
    transfer: [data],
    desiredWidth: Math.ceil(width),
    desiredHeight: Math.ceil(height),
  });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return { pixels: image, size: { width: image.displayWidth, height: image.displayHeight } };
}
