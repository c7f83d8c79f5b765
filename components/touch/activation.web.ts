import type { MouseEvent } from "react";
import type { ViewProps } from "react-native";

/** A touch acts before the browser's click, which would then hit whatever has appeared there. */
export const WITHOUT_CLICK: ViewProps = {
  onTouchStart({ target }) {
    // On the element itself, since it may have left the page by the time the touch ends.
    (target as unknown as HTMLElement).addEventListener(
      "touchend",
      (event) => event.cancelable && event.preventDefault(),
      { once: true },
    );
  },
};

/** A click from the keyboard or a screen reader has no count; the tracker has seen all others. */
export function activatedBy(action: () => void): ViewProps {
  const onClick = (event: MouseEvent): void => {
    if (event.detail === 0) action();
  };
  return { tabIndex: 0, onClick } as unknown as ViewProps;
}
