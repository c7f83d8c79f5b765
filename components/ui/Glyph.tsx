import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { palette } from "@/constants/theme";

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

export function Glyph({ name, size = 22, color = palette.ink }: GlyphProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
