import { useEffect, useState } from "react";

/** While active, calls `onIdle` once the returned function has not been called for `idleMs`. */
export function useIdleTimeout(active: boolean, idleMs: number, onIdle: () => void): () => void {
  const [activity, setActivity] = useState(0);
  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(onIdle, idleMs);
    return () => clearTimeout(timer);
  }, [active, idleMs, onIdle, activity]);
  return () => {
    if (active) setActivity((count) => count + 1);
  };
}
