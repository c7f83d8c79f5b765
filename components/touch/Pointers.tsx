import { type ReactElement, useMemo } from "react";
import {
  GestureDetector,
  GestureStateManager,
  type GestureTouchEvent,
  useManualGesture,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { PointerPhase, PointersProps } from "./Pointers.types";

export { GestureHandlerRootView as PointersRoot } from "react-native-gesture-handler";

/** Reports the raw pointers on a view. It never claims a gesture, so views do not compete. */
export function Pointers({ report, children }: PointersProps): ReactElement {
  const config = useMemo(() => {
    const forward = (phase: PointerPhase) => (event: GestureTouchEvent) => {
      "worklet";
      scheduleOnRN(report, phase, event.changedTouches, Date.now());
      if (phase === "up" && event.numberOfTouches === 0) GestureStateManager.fail(event.handlerTag);
    };
    return {
      onTouchesDown: forward("down"),
      onTouchesMove: forward("move"),
      onTouchesUp: forward("up"),
      onTouchesCancel: forward("cancel"),
    };
  }, [report]);

  return <GestureDetector gesture={useManualGesture(config)}>{children}</GestureDetector>;
}
