import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** On phones the alert role alone makes a screen reader say nothing. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
