import { type ComponentRef, type RefObject, useEffect } from "react";
import { type ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { BAR_HEIGHT } from "@/lib/model/grid";
import type { QueueEntry } from "@/stores/queue";
import { useSpeech } from "@/stores/speech";

import { THUMBNAIL_CELL } from "./QueueThumbnail";

export interface StripProps {
  entries: QueueEntry[];
  upright: boolean;
}

type Scroller = Pick<ComponentRef<typeof ScrollView>, "scrollTo" | "scrollToEnd">;

/** Props for a scroll view that keeps the newest entry in sight, or the one that is speaking. */
export function useStripScroll(
  scroller: RefObject<Scroller | null>,
  { entries, upright }: StripProps,
): ScrollViewProps {
  const speakingIndex = useSpeech((speech) => entries.findIndex(({ key }) => key === speech.entry));

  useEffect(() => {
    if (speakingIndex < 0) return;
    const before = Math.max(0, speakingIndex - 1);
    scroller.current?.scrollTo(
      upright ? { y: before * BAR_HEIGHT } : { x: before * THUMBNAIL_CELL },
    );
  }, [speakingIndex, upright, scroller]);

  return {
    horizontal: !upright,
    showsHorizontalScrollIndicator: false,
    showsVerticalScrollIndicator: false,
    onContentSizeChange: () => scroller.current?.scrollToEnd(),
    contentContainerStyle: upright && styles.column,
  };
}

const styles = StyleSheet.create({ column: { paddingLeft: 10 } });
