import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";

interface SaveBarProps {
  problem: string | null;
  disabled?: boolean;
  onSave(): void;
}

export function SaveBar({ problem, disabled, onSave }: SaveBarProps): ReactElement {
  return (
    <>
      {problem && <Notice tone="error" text={problem} />}
      <Button title="Save" tone="action" disabled={disabled} onPress={onSave} />
    </>
  );
}
