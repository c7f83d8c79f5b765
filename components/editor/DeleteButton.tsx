import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";

export function DeleteButton({ onPress }: { onPress(): void }): ReactElement {
  return <Button title="Delete" icon="trash-outline" tone="danger" onPress={onPress} />;
}
