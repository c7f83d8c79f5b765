import { type ReactElement, type ReactNode, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useSpeech } from "@/stores/speech";

const OFFSETS = [-8, 8, -5, 5, 0];
const STEP_MS = 60;

/** Shakes when this item has nothing to say. Reanimated leaves it still under Reduce Motion. */
export function Shake({ itemId, children }: { itemId: string; children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  useEffect(
    () =>
      useSpeech.subscribe(({ silent }, before) => {
        if (silent === before.silent || silent?.id !== itemId) return;
        offset.set(withSequence(...OFFSETS.map((x) => withTiming(x, { duration: STEP_MS }))));
      }),
    [itemId, offset],
  );
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={shifted}>{children}</Animated.View>;
}
