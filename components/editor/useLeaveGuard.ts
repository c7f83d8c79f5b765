import { router, usePreventRemove } from "expo-router";
import { useState } from "react";

import { useAccess } from "@/stores/access";
import { ask } from "@/stores/messages";

/** Asks before changes are left behind. Returns a way to leave unasked, for after Save or Delete. */
export function useLeaveGuard(changed: boolean, onDiscard: () => unknown): () => void {
  const editing = useAccess((access) => access.editing);
  const [leaving, setLeaving] = useState(false);
  const stopGuarding = usePreventRemove(changed && editing && !leaving, async ({ repeat }) => {
    const discard = await ask({
      title: "Discard your changes?",
      message: "They have not been saved.",
      cancel: "Keep editing",
      confirm: "Discard",
      destructive: true,
    });
    if (!discard) return;
    await onDiscard();
    setLeaving(true);
    repeat();
  });
  return () => {
    setLeaving(true);
    stopGuarding();
    router.dismissTo("/");
  };
}
