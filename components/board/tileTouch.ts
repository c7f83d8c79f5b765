import type { TouchTarget } from "@/components/touch/tracker";
import type { Item } from "@/lib/model/records";
import { addToQueue } from "@/stores/queue";
import { useSettings } from "@/stores/settings";
import { speakTile } from "@/stores/speech";

const QUEUE_HOLD_MS = 1000;

export function speakAndQueue(item: Item): void {
  speakTile(item);
  addToQueue(item.id);
}

/** What the communicator's touch on a tile does. */
export function tileTouch(item: Item, onCorner: boolean): TouchTarget {
  const press = (): void => speakTile(item);
  if (useSettings.getState().queueMode === "longPress") {
    return { press, holdMs: QUEUE_HOLD_MS, hold: () => addToQueue(item.id) };
  }
  return onCorner ? { place: `queue ${item.id}`, press: () => speakAndQueue(item) } : { press };
}
