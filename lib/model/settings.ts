import * as z from "zod/mini";

import { MAX_GRID_SIZE, MIN_GRID_SIZE } from "@/constants/limits";

const toggle = (initial: boolean) => z.catch(z.boolean(), initial);

/** A missing or damaged setting takes its default and leaves the others alone. */
export const settingsSchema = z.object({
  gridSize: z.catch(z.int().check(z.gte(MIN_GRID_SIZE), z.lte(MAX_GRID_SIZE)), 6),
  showLabels: toggle(true),
  hapticCue: toggle(true),
  playHighlight: toggle(true),
  playWhenMuted: toggle(true),
  queueMode: z.catch(z.enum(["plusButton", "longPress"]), "plusButton"),
  keepAwake: toggle(false),
  gateEnabled: toggle(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
