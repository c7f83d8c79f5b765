import { useRef, useState } from "react";

import { explain } from "@/lib/model/problem";

interface Submit {
  problem: string | null;
  /** Runs a Save or Delete, one at a time. It resolves to whether the editor is done. */
  submit(action: () => Promise<boolean>): Promise<void>;
}

export function useSubmit(leave: () => void): Submit {
  const busy = useRef(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function submit(action: () => Promise<boolean>): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setProblem(null);
    try {
      // Stays busy while the screen slides away.
      if (await action()) return leave();
    } catch (error) {
      setProblem(explain(error));
    }
    busy.current = false;
  }

  return { problem, submit };
}
