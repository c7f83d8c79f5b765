import { type ReactElement, useCallback, useEffect, useId, useLayoutEffect, useRef } from "react";

import type { Point } from "@/lib/model/geometry";

import { Pointers } from "./Pointers";
import type { Pointer, PointerPhase, PointersProps } from "./Pointers.types";
import { forgetTouches, type TouchTarget, track } from "./tracker";

interface TouchSurfaceProps extends Omit<PointersProps, "report"> {
  /** What a touch that lands at this point of the surface is for. Null ignores it. */
  targetAt(point: Point): TouchTarget | null;
  onTouched?(touched: boolean): void;
}

/** Hands the pointers on its child to the tracker. */
export function TouchSurface({ targetAt, onTouched, ...view }: TouchSurfaceProps): ReactElement {
  const surfaceId = useId();
  const latest = useRef({ targetAt, onTouched });
  useLayoutEffect(() => {
    latest.current = { targetAt, onTouched };
  });
  useEffect(() => () => forgetTouches(surfaceId), [surfaceId]);

  const report = useCallback(
    (type: PointerPhase, pointers: Pointer[], time: number): void => {
      for (const pointer of pointers) {
        const contact = {
          id: surfaceId + pointer.id,
          point: { x: pointer.absoluteX, y: pointer.absoluteY },
          time,
        };
        const target = type === "down" && latest.current.targetAt(pointer);
        if (target) track({ type: "down", target, ...contact });
        else if (type !== "down") track({ type, ...contact });
      }
      if (type !== "move") latest.current.onTouched?.(type === "down");
    },
    [surfaceId],
  );

  return <Pointers report={report} {...view} />;
}
