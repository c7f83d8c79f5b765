import {
  cloneElement,
  type ReactElement,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
} from "react";
import {
  GestureDetector,
  GestureStateManager,
  type GestureTouchEvent,
  PointerType,
  useManualGesture,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "@/lib/model/geometry";

import { WITHOUT_CLICK } from "./activation";
import { forgetTouches, type TouchTarget, track } from "./tracker";

type Phase = "down" | "move" | "up" | "cancel";
type Touches = GestureTouchEvent["changedTouches"];

interface TouchSurfaceProps {
  /** What a touch that lands at this point of the surface is for. Null ignores it. */
  targetAt(point: Point): TouchTarget | null;
  onTouched?(touched: boolean): void;
  /** Lets a browser scroll the list that holds the surface. */
  scrollable?: boolean;
  children: ReactElement;
}

/** Hands raw pointers to the tracker. It never claims a gesture, so surfaces do not compete. */
export function TouchSurface({
  targetAt,
  onTouched,
  scrollable,
  children,
}: TouchSurfaceProps): ReactElement {
  const surfaceId = useId();
  const latest = useRef({ targetAt, onTouched });
  useLayoutEffect(() => {
    latest.current = { targetAt, onTouched };
  });
  useEffect(() => () => forgetTouches(surfaceId), [surfaceId]);

  const report = useCallback(
    (type: Phase, touches: Touches, time: number): void => {
      for (const touch of touches) {
        const contact = {
          id: surfaceId + touch.id,
          point: { x: touch.absoluteX, y: touch.absoluteY },
          time,
        };
        const target = type === "down" && latest.current.targetAt(touch);
        if (target) track({ type: "down", target, ...contact });
        else if (type !== "down") track({ type, ...contact });
      }
      if (type !== "move") latest.current.onTouched?.(type === "down");
    },
    [surfaceId],
  );

  const config = useMemo(() => {
    const keyboard = PointerType.KEY;
    const forward = (type: Phase) => (event: GestureTouchEvent) => {
      "worklet";
      // In a browser, Enter and Space arrive as pointers too; the click that follows handles them.
      if (type === "down" && event.pointerType === keyboard) return;
      // Timed on the UI thread, which busy JavaScript does not delay.
      scheduleOnRN(report, type, event.changedTouches, Date.now());
      if (type === "up" && event.numberOfTouches === 0) GestureStateManager.fail(event.handlerTag);
    };
    return {
      onTouchesDown: forward("down"),
      onTouchesMove: forward("move"),
      onTouchesUp: forward("up"),
      onTouchesCancel: forward("cancel"),
    };
  }, [report]);

  return (
    <GestureDetector
      gesture={useManualGesture(config)}
      touchAction={scrollable ? "manipulation" : "none"}
    >
      {cloneElement(children, WITHOUT_CLICK)}
    </GestureDetector>
  );
}
