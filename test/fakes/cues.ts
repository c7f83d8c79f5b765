import { phone } from "./phone";

export const haptics = {
  ImpactFeedbackStyle: { Medium: "medium" },
  impactAsync: async () => void phone().haptics++,
};

export const keepAwake = {
  activateKeepAwakeAsync: async () => void (phone().running.awake = true),
  deactivateKeepAwake: async () => void (phone().running.awake = false),
};
