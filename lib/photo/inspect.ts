import { imageDimensionsFromData } from "image-dimensions";

import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from "@/constants/limits";
import type { Size } from "@/lib/model/geometry";
import { Problem } from "@/lib/model/problem";
import { files } from "@/lib/storage/files";

/** Covers nearly every photo whole, and any photo's header. */
const READ_LIMIT = 32_000_000;
const METADATA_BYTES = 65_536;

const JPEG_START = "\xFF\xD8\xFF";
const JPEG_END = "\xFF\xD9";
const PNG_COLOR_TYPE_AT = 25;
const PNG_ALPHA = 4;
const HEIF_ALPHA = ["auxiliary:alpha", "hevc:2015:auxid:1"];

export interface PhotoInfo {
  /** By content, never by name. "other" is left to the device, which may know BMP, TIFF or RAW. */
  type: string;
  /** As stored, before any EXIF turn. */
  size: Size | null;
  mayBeTransparent: boolean;
  /** The whole file, if inspection read it all, so that a decoder need not read it again. */
  bytes?: Uint8Array;
}

export function damagedPhoto(): Problem {
  return new Problem("This photo is damaged or incomplete. Choose another one.");
}

/** Why the device's decoder refused a file that passed inspection. */
export function undecodable({ type }: PhotoInfo): Problem {
  return new Problem(
    type === "other"
      ? "This file is not a photo that this device can read. Choose a JPEG, HEIC, PNG, WebP, AVIF or GIF."
      : `This ${type.toUpperCase()} photo is damaged, or this device cannot read it. Choose another one.`,
  );
}

/** Refuses, before any decoding, a file that is empty, cut short or over a limit. */
export async function inspectPhoto(uri: string): Promise<PhotoInfo> {
  const byteCount = await files.sizeOf(uri);
  if (byteCount === 0) throw new Problem("This file is empty. Choose another photo.");
  if (byteCount > MAX_PHOTO_MEGABYTES * 1e6) {
    throw new Problem(`This file is too large. The limit is ${MAX_PHOTO_MEGABYTES} MB.`);
  }

  const bytes = await files.readStart(uri, READ_LIMIT);
  const header = imageDimensionsFromData(bytes);
  if (!header) {
    if (matches(bytes, JPEG_START, 0) || matches(bytes, "PNG", 1)) throw damagedPhoto();
    return { type: "other", size: null, mayBeTransparent: true };
  }

  const { type, width, height } = header;
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Problem(`This photo is too large. The limit is ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  const whole = bytes.length === byteCount ? bytes : undefined;
  if (width * height === 0 || (whole && isCutShort(type, whole))) throw damagedPhoto();
  return {
    type,
    size: { width, height },
    mayBeTransparent: mayBeTransparent(type, bytes),
    bytes: whole,
  };
}

function mayBeTransparent(type: string, bytes: Uint8Array): boolean {
  if (type === "png") return (bytes[PNG_COLOR_TYPE_AT]! & PNG_ALPHA) > 0 || holds(bytes, "tRNS");
  if (type === "heic" || type === "avif")
    return HEIF_ALPHA.some((mark) => metadataHas(bytes, mark));
  return type !== "jpeg";
}

export function metadataHas(bytes: Uint8Array, text: string): boolean {
  return holds(bytes.subarray(0, METADATA_BYTES), text);
}

/** Decoders show half a JPEG or PNG without complaint. */
function isCutShort(type: string, bytes: Uint8Array): boolean {
  if (type === "jpeg") return !holds(bytes.subarray(jpegScanStart(bytes)), JPEG_END);
  return type === "png" && !holds(bytes, "IEND");
}

/** Skips the segments before the pixels, since an EXIF thumbnail has an end marker of its own. */
function jpegScanStart(bytes: Uint8Array): number {
  let at = 2;
  while (at + 4 <= bytes.length && !matches(bytes, "\xFF\xDA", at)) {
    const isSegment = bytes[at] === 0xff && bytes[at + 1] !== 0xff;
    at += isSegment ? 2 + bytes[at + 2]! * 256 + bytes[at + 3]! : 1;
  }
  return at;
}

function matches(bytes: Uint8Array, text: string, at: number): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[at + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** Searches backwards, where end markers are. */
function holds(bytes: Uint8Array, text: string): boolean {
  const first = text.charCodeAt(0);
  for (let at = bytes.length; at > 0 && (at = bytes.lastIndexOf(first, at - 1)) >= 0;) {
    if (matches(bytes, text, at)) return true;
  }
  return false;
}
