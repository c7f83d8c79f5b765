import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { palette, radii } from "@/constants/theme";

/** A steady border around its parent. Nothing flashes: seizures are common in Angelman Syndrome. */
export function Highlight(): ReactElement {
  return <View testID="highlight" style={styles.ring} />;
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    inset: -3,
    borderWidth: 6,
    borderColor: palette.highlight,
    borderRadius: radii.card + 3,
    pointerEvents: "none",
  },
});
