import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { BAR_HEIGHT } from "@/lib/model/grid";
import { type QueueEntry, setQueue } from "@/stores/queue";
import { useSpeech } from "@/stores/speech";

import { QueueThumbnail, THUMBNAIL_CELL } from "./QueueThumbnail";

interface QueueStripProps {
  entries: QueueEntry[];
  upright: boolean;
}

const renderEntry = ({ item }: { item: QueueEntry }): ReactElement => (
  <QueueThumbnail entry={item} />
);

export default function QueueStrip({ entries, upright }: QueueStripProps): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const speakingIndex = useSpeech((speech) => entries.findIndex(({ key }) => key === speech.entry));

  useEffect(() => {
    if (speakingIndex < 0) return;
    const before = Math.max(0, speakingIndex - 1);
    scroller.current?.scrollTo(
      upright ? { y: before * BAR_HEIGHT } : { x: before * THUMBNAIL_CELL },
    );
  }, [speakingIndex, upright, scroller]);

  return (
    <Animated.ScrollView
      ref={scroller}
      id="queue-strip"
      horizontal={!upright}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd()}
      contentContainerStyle={upright && styles.column}
    >
      <Sortable.Grid
        {...(upright ? { columns: 1 } : { rows: 1, rowHeight: BAR_HEIGHT })}
        data={entries}
        renderItem={renderEntry}
        customHandle
        scrollableRef={scroller}
        autoScrollDirection={upright ? "vertical" : "horizontal"}
        autoScrollActivationOffset={THUMBNAIL_CELL / 2}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ data }) => setQueue(data)}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ column: { paddingLeft: 10 } });
