import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import PagerView, { type PagerViewOnPageSelectedEvent } from "react-native-pager-view";
import { useReducedMotion } from "react-native-reanimated";

import type { PagerProps } from "./Pager.types";

/** iOS rebuilds the pager when its page count changes, and then stops reporting; so start anew. */
export function Pager(props: PagerProps): ReactElement {
  return <FixedPager key={props.pageCount} {...props} />;
}

function FixedPager({ page, pageCount, renderPage }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(page);
  const shown = useRef(page);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    const distance = Math.abs(page - shown.current);
    shown.current = page;
    if (distance === 1 && !reducedMotion) pager.current?.setPage(page);
    else if (distance > 0) pager.current?.setPageWithoutAnimation(page);
  }, [page, reducedMotion]);

  /** Android drops a command that comes before its pages do, and touches would then miss. */
  function keepInStep({ nativeEvent }: PagerViewOnPageSelectedEvent): void {
    if (nativeEvent.position !== page) pager.current?.setPageWithoutAnimation(page);
  }

  return (
    // The touch tracker turns the pages; the pager's own dragging would swallow shaky taps.
    <PagerView
      ref={pager}
      initialPage={initialPage}
      scrollEnabled={false}
      onPageSelected={keepInStep}
      style={styles.pager}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== page}>
          {Math.abs(index - page) <= 1 && renderPage(index)}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
