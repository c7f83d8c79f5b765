import type { MouseEvent } from "react";
import type { ViewProps } from "react-native";

/** A click from the keyboard or a screen reader has no count; the tracker has seen all others. */
export function activatedBy(action: () => void): ViewProps {
  const onClick = (event: MouseEvent): void => {
    if (event.detail === 0) action();
  };
  return { tabIndex: 0, onClick } as unknown as ViewProps;
}
