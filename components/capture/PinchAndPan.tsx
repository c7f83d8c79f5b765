import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";

import type { Point } from "@/lib/model/geometry";

interface PinchAndPanProps {
  /** Each is given the change since its last call. */
  onPinch(factor: number): void;
  onPan?(shift: Point): void;
  children: ReactNode;
}

export function PinchAndPan({ onPinch, onPan, children }: PinchAndPanProps): ReactElement {
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => onPinch(scaleChange),
  });
  const pan = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    minDistance: 1,
    onUpdate: ({ changeX, changeY }) => onPan?.({ x: changeX, y: changeY }),
  });
  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
