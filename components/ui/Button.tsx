import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { palette, radii } from "@/constants/theme";

import { Glyph, type GlyphName } from "./Glyph";
import { Tappable, type TappableProps } from "./Tappable";
import { Words } from "./Words";

const TONES = {
  plain: { ground: palette.stone, text: palette.ink },
  action: { ground: palette.blue, text: palette.ink },
  capture: { ground: palette.coral, text: palette.ink },
  danger: { ground: palette.dangerGround, text: palette.danger },
} as const;

interface ButtonProps extends TappableProps {
  title: string;
  icon?: GlyphName;
  tone?: keyof typeof TONES;
  /** For a bar of fixed size, where text cannot grow freely. */
  compact?: boolean;
}

export function Button({
  title,
  icon,
  tone = "plain",
  compact,
  style,
  ...tappable
}: ButtonProps): ReactElement {
  const { ground, text } = TONES[tone];
  return (
    <Tappable
      aria-label={title}
      {...tappable}
      style={[styles.button, { backgroundColor: ground }, style]}
    >
      {icon && <Glyph name={icon} size={20} color={text} />}
      <Words
        variant="heading"
        color={text}
        maxFontSizeMultiplier={compact ? 1.2 : undefined}
        style={styles.title}
      >
        {title}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  title: { flexShrink: 1, fontSize: 14, textAlign: "center" },
});
