import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import type { PagerProps } from "./Pager.types";

export function Pager({ page, pageCount, renderPage }: PagerProps): ReactElement {
  // The open page paints first; its neighbours then load their photos, unseen.
  const settled = useDeferredValue(page, -Infinity);
  const nearby = [...new Set([settled - 1, settled, settled + 1, page])]
    .filter((index) => index >= 0 && index < pageCount)
    .sort((a, b) => a - b);
  return (
    <>
      {nearby.map((index) => (
        <View key={index} style={index === page ? StyleSheet.absoluteFill : styles.unseen}>
          {renderPage(index)}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ unseen: { display: "none" } });
