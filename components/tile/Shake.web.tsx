import { type ReactElement, useRef } from "react";

import { SHAKE_OFFSETS, SHAKE_STEP_MS, type ShakeProps, useShakeCue } from "./shakeCue";

/** Uses the browser's own animations, so that launch need not load Reanimated. */
export function Shake({ itemId, children }: ShakeProps): ReactElement {
  const view = useRef<HTMLDivElement>(null);
  useShakeCue(itemId, () => {
    if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
    const translate = [0, ...SHAKE_OFFSETS].map((x) => `${x}px`);
    view.current?.animate({ translate }, SHAKE_OFFSETS.length * SHAKE_STEP_MS);
  });
  return <div ref={view}>{children}</div>;
}
