import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** A row of controls that moves to further lines when it must. */
export function Wrap({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[styles.wrap, style]} />;
}

export const { grow } = StyleSheet.create({ grow: { flexGrow: 1, maxWidth: "100%" } });

const styles = StyleSheet.create({ wrap: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });
