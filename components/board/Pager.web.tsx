import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PagerProps } from "./Pager.types";

/** The open page paints first; its neighbours then load their photos, unseen. */
const NEIGHBOURS_AFTER_MS = 100;

export function Pager({ page, pageCount, renderPage }: PagerProps): ReactElement {
  const [settled, setSettled] = useState(-Infinity);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(page), NEIGHBOURS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [page]);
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
