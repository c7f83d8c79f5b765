import type { ViewProps } from "react-native";

/** Lets a screen reader activate a view that has no Pressable, which would also fire on touches. */
export function activatedBy(action: () => void): ViewProps {
  return {
    accessible: true,
    onAccessibilityTap: action,
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: action,
  };
}
