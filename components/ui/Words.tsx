import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { palette, typefaces } from "@/constants/theme";

interface WordsProps extends TextProps {
  variant?: keyof typeof variants;
  color?: string;
}

export function Words({ variant = "body", color, style, ...text }: WordsProps): ReactElement {
  return <Text {...text} style={[variants[variant], color ? { color } : null, style]} />;
}

const variants = StyleSheet.create({
  title: { fontFamily: typefaces.bold, fontSize: 18, color: palette.ink },
  heading: { fontFamily: typefaces.bold, fontSize: 15, color: palette.ink },
  body: { fontFamily: typefaces.regular, fontSize: 15, color: palette.ink },
  caption: { fontFamily: typefaces.regular, fontSize: 14, color: palette.muted },
  label: { fontFamily: typefaces.label, fontSize: 16, color: palette.ink },
});
