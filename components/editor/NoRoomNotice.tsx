import type { ReactElement } from "react";

import { Notice } from "@/components/ui/Notice";
import { type MediaKind, useAwaitingRoom } from "@/stores/awaitingRoom";

export function NoRoomNotice({ kind }: { kind: MediaKind }): ReactElement | null {
  const waiting = useAwaitingRoom((files) => files[kind]);
  return (
    waiting && (
      <Notice
        tone="error"
        text={`This device is out of space. Free some, then try again to add your new ${kind}.`}
        action={{ title: "Try again", onPress: waiting.retry }}
      />
    )
  );
}
