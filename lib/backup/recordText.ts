import { files } from "@/lib/storage/files";

import { MAX_RECORD_BYTES } from "./store";

/** Reads only just past the limit, so an oversized file cannot fill the memory. */
export async function readRecordText(uri: string): Promise<string> {
  return new TextDecoder().decode(await files.readStart(uri, MAX_RECORD_BYTES + 1));
}
