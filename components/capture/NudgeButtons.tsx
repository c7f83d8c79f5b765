import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RoundButton } from "@/components/ui/RoundButton";
import { MIN_TOUCH_SIZE } from "@/constants/limits";
import { palette } from "@/constants/theme";
import { type Framing, panned } from "@/lib/model/framing";
import type { Point, Size } from "@/lib/model/geometry";

const STEP = 0.15;
const MIDDLE = -MIN_TOUCH_SIZE / 2;

const styles = StyleSheet.create({
  left: { position: "absolute", left: 6, top: "50%", marginTop: MIDDLE },
  right: { position: "absolute", right: 6, top: "50%", marginTop: MIDDLE },
  above: { position: "absolute", top: 6, left: "50%", marginLeft: MIDDLE },
  below: { position: "absolute", bottom: 6, left: "50%", marginLeft: MIDDLE },
});

const NUDGES = [
  {
    name: "Show more on the left",
    icon: "chevron-back",
    shift: { x: STEP, y: 0 },
    style: styles.left,
  },
  {
    name: "Show more on the right",
    icon: "chevron-forward",
    shift: { x: -STEP, y: 0 },
    style: styles.right,
  },
  { name: "Show more above", icon: "chevron-up", shift: { x: 0, y: STEP }, style: styles.above },
  { name: "Show more below", icon: "chevron-down", shift: { x: 0, y: -STEP }, style: styles.below },
] as const;

interface NudgeButtonsProps {
  framing: Framing;
  shape: Size;
  onPan(shift: Point): void;
}

/** Dragging without a gesture. An arrow shows on each side where more of the photo lies. */
export function NudgeButtons({ framing, shape, onPan }: NudgeButtonsProps): ReactElement {
  const moves = ({ shift }: { shift: Point }): boolean => {
    const { x, y } = panned(framing, shape, shift);
    return Math.hypot(x - framing.x, y - framing.y) > 0.001;
  };
  return (
    <>
      {NUDGES.filter(moves).map(({ shift, ...button }) => (
        <RoundButton
          key={button.name}
          {...button}
          ground={palette.scrim}
          color={palette.white}
          onPress={() => onPan(shift)}
        />
      ))}
    </>
  );
}
