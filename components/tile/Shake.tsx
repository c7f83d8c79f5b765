import type { ReactElement } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { SHAKE_OFFSETS, SHAKE_STEP_MS, type ShakeProps, useShakeCue } from "./shakeCue";

/** Reanimated leaves it still under Reduce Motion. */
export function Shake({ itemId, children }: ShakeProps): ReactElement {
  const offset = useSharedValue(0);
  useShakeCue(itemId, () =>
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))),
    ),
  );
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={shifted}>{children}</Animated.View>;
}
