import { type ComponentRef, type ReactElement, useRef } from "react";
import { ScrollView } from "react-native";

import { QueueThumbnail } from "./QueueThumbnail";
import { type StripProps, useStripScroll } from "./useStripScroll";

export function PlainStrip(strip: StripProps): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView ref={scroller} {...useStripScroll(scroller, strip)}>
      {strip.entries.map((entry) => (
        <QueueThumbnail key={entry.key} entry={entry} />
      ))}
    </ScrollView>
  );
}
