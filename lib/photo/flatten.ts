import { convertIndexedToRgb, decode, encode } from "fast-png";

/** Blends a PNG onto white. Null if none of it is transparent. */
export function flattenPng(bytes: Uint8Array): Uint8Array | null {
  const png = decode(bytes);
  const { width, height, palette } = png;
  const data = palette ? convertIndexedToRgb(png) : png.data;
  const channels = data.length / (width * height);
  if (channels !== 2 && channels !== 4) return null;

  const depth = palette ? 8 : png.depth;
  const white = 2 ** depth - 1;
  let blended = false;
  for (let at = channels - 1; at < data.length; at += channels) {
    const opacity = data[at]! / white;
    if (opacity === 1) continue;
    blended = true;
    data[at] = white;
    for (let color = at - channels + 1; color < at; color++) {
      data[color] = Math.round(data[color]! * opacity + white * (1 - opacity));
    }
  }
  return blended ? encode({ width, height, data, depth, channels }, { zlib: { level: 0 } }) : null;
}
