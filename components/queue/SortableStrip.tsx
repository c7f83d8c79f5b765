import type { ReactElement } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { BAR_HEIGHT } from "@/lib/model/grid";
import { type QueueEntry, setQueue } from "@/stores/queue";

import { QueueThumbnail, THUMBNAIL_CELL } from "./QueueThumbnail";
import { type StripProps, useStripScroll } from "./useStripScroll";

const renderEntry = ({ item }: { item: QueueEntry }): ReactElement => (
  <QueueThumbnail entry={item} Handle={Sortable.Handle} />
);

export function SortableStrip(strip: StripProps): ReactElement {
  const { entries, upright } = strip;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scroller} id="queue-strip" {...useStripScroll(scroller, strip)}>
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
