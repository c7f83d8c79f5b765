import { PHOTO_LONG_EDGE } from "@/constants/limits";
import type { Framing } from "@/lib/model/framing";
import { isDiskFull, Problem } from "@/lib/model/problem";

import { inspectPhoto, undecodable } from "./inspect";
import { renderPhoto } from "./render";
import type { RenderedPhoto } from "./render.types";

/** Makes the JPEG to store from a camera or library file, or says why it cannot. */
export async function shrinkPhoto(
  uri: string,
  framing: Framing | null,
  signal: AbortSignal,
  longEdge: number = PHOTO_LONG_EDGE,
): Promise<RenderedPhoto> {
  const info = await inspectPhoto(uri);
  try {
    return await renderPhoto({ uri, info, framing, longEdge, signal });
  } catch (error) {
    throw error instanceof Problem || isDiskFull(error) ? error : undecodable(info);
  }
}
