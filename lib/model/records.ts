import * as z from "zod/mini";

import { CATEGORY_COLORS, CATEGORY_ICONS, type CategoryIcon } from "@/constants/categories";
import { MAX_CATEGORY_NAME_LENGTH, MAX_LABEL_LENGTH, MAX_RECORDING_MS } from "@/constants/limits";

import type { Size } from "./geometry";
import { fitsLength } from "./text";

const FORMAT_VERSION = 1;

const stamp = z.iso.datetime({ precision: 3 });
const textUpTo = (limit: number) => z.string().check(z.refine((text) => fitsLength(text, limit)));
const pixels = z.int().check(z.positive());

const common = {
  id: z.uuid(),
  order: z.int(),
  updatedAt: stamp,
  // How many milliseconds of `updatedAt` come from drags since the last edit.
  drags: z.optional(z.int().check(z.gte(0), z.lte(999_999))),
  deleted: z.boolean(),
};

export const itemSchema = z.object({
  kind: z.literal("item"),
  ...common,
  label: textUpTo(MAX_LABEL_LENGTH),
  photoPath: z.string().check(z.regex(/^media\/[0-9a-f]{64}\.jpg$/)),
  photoHash: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
  // Known before the photo loads, so a tile never changes shape on screen.
  photoWidth: pixels,
  photoHeight: pixels,
  audioPath: z.nullable(z.string().check(z.regex(/^media\/[0-9a-f]{64}\.(m4a|webm)$/))),
  audioDurationMs: z.int().check(z.gte(0), z.lte(MAX_RECORDING_MS)),
  categoryIds: z.array(z.uuid()),
  createdAt: stamp,
});

const categorySchema = z.object({
  kind: z.literal("category"),
  ...common,
  name: textUpTo(MAX_CATEGORY_NAME_LENGTH).check(z.minLength(1)),
  color: z.enum(CATEGORY_COLORS),
  icon: z.enum(Object.keys(CATEGORY_ICONS) as CategoryIcon[]),
});

const recordSchema = z.discriminatedUnion("kind", [itemSchema, categorySchema]);
const versionSchema = z.object({ format: z.int().check(z.positive()) });

export const RECORD_FIELDS = Object.keys({ ...itemSchema.shape, ...categorySchema.shape }).sort();

export type Item = z.infer<typeof itemSchema>;
export type Category = z.infer<typeof categorySchema>;
export type BoardRecord = Item | Category;
export type RecordFault = "damaged" | "newer";

/** Throws for a record that could not be read back. */
export function encodeRecord(record: BoardRecord): string {
  return JSON.stringify({ format: FORMAT_VERSION, ...recordSchema.parse(record) });
}

export function decodeRecord(text: string): BoardRecord | RecordFault {
  try {
    const json: unknown = JSON.parse(text);
    return versionSchema.parse(json).format > FORMAT_VERSION ? "newer" : recordSchema.parse(json);
  } catch {
    return "damaged";
  }
}

export interface StoredPhoto extends Size {
  path: string;
}

export interface Voice {
  path: string;
  durationMs: number;
}

export function photoOf(item: Item): StoredPhoto {
  return { path: item.photoPath, width: item.photoWidth, height: item.photoHeight };
}

export function voiceOf(item: Item): Voice | null {
  return item.audioPath ? { path: item.audioPath, durationMs: item.audioDurationMs } : null;
}

/** The files that a record needs in order to show and speak. */
export function mediaOf(record: BoardRecord): string[] {
  if (record.kind !== "item" || record.deleted) return [];
  return record.audioPath ? [record.photoPath, record.audioPath] : [record.photoPath];
}

export function mediaPath(hash: string, extension: string): string {
  return `media/${hash}.${extension}`;
}

export function hashInPath(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1, path.lastIndexOf("."));
}
