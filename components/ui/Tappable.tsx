import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/limits";

export interface TappableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every caregiver control: thumb-sized, and visibly pressed or disabled. */
export function Tappable({ style, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        controlStyles.base,
        style,
        pressed && controlStyles.pressed,
        pressable.disabled && controlStyles.disabled,
      ]}
    />
  );
}

export const controlStyles = StyleSheet.create({
  base: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 },
});
