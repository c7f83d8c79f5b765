import loadLibheif from "libheif-js/libheif-wasm/libheif-bundle.js";

import type { HeicPixels } from "./heic.web";

async function decode(bytes: Uint8Array): Promise<HeicPixels | null> {
  const libheif = await loadLibheif();
  const images = new libheif.HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) return null;
  const width = image.get_width();
  const data = new Uint8ClampedArray(width * image.get_height() * 4);
  return new Promise((resolve) => image.display({ data, width }, resolve));
}

self.onmessage = async ({ data }: MessageEvent<Uint8Array>) => {
  const pixels = await decode(data).catch(() => null);
  self.postMessage(pixels, { transfer: pixels ? [pixels.data.buffer] : [] });
};
