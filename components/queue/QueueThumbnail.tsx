import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Highlight } from "@/components/tile/Highlight";
import { StoredPhotoView } from "@/components/tile/StoredPhotoView";
import { SteadyButton } from "@/components/touch/SteadyButton";
import { Glyph } from "@/components/ui/Glyph";
import { palette, radii } from "@/constants/theme";
import { photoOf } from "@/lib/model/draft";
import { BAR_HEIGHT } from "@/lib/model/grid";
import { spokenName } from "@/lib/model/text";
import { storedItem, useBoard } from "@/stores/board";
import { type QueueEntry, removeFromQueue } from "@/stores/queue";
import { useSettings } from "@/stores/settings";
import { useSpeech } from "@/stores/speech";

/** Wide enough for the middle of the photo to lie outside the 44 pt of its ×. */
export const THUMBNAIL_CELL = 74;
const PHOTO = { width: 53, height: 53 };

export function QueueThumbnail({ entry }: { entry: QueueEntry }): ReactElement | null {
  const item = useBoard(() => storedItem(entry.itemId));
  const speaking = useSpeech((speech) => speech.entry === entry.key);
  const highlights = useSettings((settings) => settings.playHighlight);
  if (!item) return null;

  return (
    <View testID="queue-entry" style={styles.cell}>
      <Sortable.Handle style={styles.handle}>
        <View style={styles.photo}>
          <StoredPhotoView key={item.photoPath} photo={photoOf(item)} area={PHOTO} />
        </View>
        {speaking && highlights && <Highlight />}
      </Sortable.Handle>
      <View style={styles.corner}>
        <SteadyButton
          name={`Remove ${spokenName(item.label)} from queue`}
          onPress={() => removeFromQueue(entry.key)}
          // One place for all, since the next × slides under the finger.
          touch={{ place: "remove", deliberate: true }}
          style={styles.remove}
        >
          <View style={styles.cross}>
            <Glyph name="close" size={16} color={palette.white} />
          </View>
        </SteadyButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: THUMBNAIL_CELL, height: BAR_HEIGHT, paddingLeft: 3, paddingTop: 8 },
  handle: PHOTO,
  photo: { overflow: "hidden", borderRadius: radii.control },
  corner: { position: "absolute", top: 0, right: 0 },
  remove: { justifyContent: "flex-start", paddingTop: 2 },
  cross: { padding: 3, borderRadius: radii.pill, backgroundColor: palette.ink },
});
