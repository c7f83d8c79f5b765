import type { Point } from "@/lib/model/geometry";
import {
  nextTickAt,
  NO_TOUCHES,
  stepTouch,
  type TouchAction,
  type TouchInput,
  type TouchRules,
  type TouchState,
} from "@/lib/model/touch";

export type TouchTarget = TouchRules & {
  [Type in TouchAction<never>["type"]]?: (travel: Point) => void;
};

/** A timer this late was held up by busy JavaScript, as were any moves made meanwhile. */
const LATE_MS = 30;
const CATCH_UP_MS = 60;

let state: TouchState<TouchTarget> = NO_TOUCHES;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Every touch on the Board passes through here, so that one hand is seen as a whole. */
export function track(input: TouchInput<TouchTarget>): void {
  const step = stepTouch(state, input);
  state = step.state;
  tickAt(nextTickAt(state));
  for (const { type, target, travel } of step.actions) target[type]?.(travel);
}

/** For the touches of a surface that has gone, which will never report their end. */
export function forgetTouches(idPrefix: string): void {
  state = { ...state, contacts: state.contacts.filter(({ id }) => !id.startsWith(idPrefix)) };
}

function tickAt(due: number, mayDefer = true): void {
  clearTimeout(timer);
  if (due === Infinity) return;
  timer = setTimeout(
    () => {
      const time = Date.now();
      if (mayDefer && time - due > LATE_MS) tickAt(time + CATCH_UP_MS, false);
      else track({ type: "tick", time });
    },
    Math.max(0, due - Date.now()),
  );
}
