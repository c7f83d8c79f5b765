import type { ReactElement } from "react";

import { MIN_TOUCH_SIZE } from "@/constants/limits";
import { palette, radii } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { Tappable, type TappableProps } from "./Tappable";

interface RoundButtonProps extends TappableProps {
  name: string;
  icon: GlyphName;
  size?: number;
  ground?: string;
  color?: string;
}

export function RoundButton({
  name,
  icon,
  size = MIN_TOUCH_SIZE,
  ground = palette.stone,
  color,
  style,
  ...tappable
}: RoundButtonProps): ReactElement {
  const round = { width: size, height: size, borderRadius: radii.pill, backgroundColor: ground };
  return (
    <Tappable aria-label={name} {...tappable} style={[round, style]}>
      <Glyph name={icon} size={size / 2} color={color} />
    </Tappable>
  );
}
