import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function tapFeedback(): void {
  // Many tablets have no motor.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
}
