import { Image } from "expo-image";
import { type ReactElement, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Glyph } from "@/components/ui/Glyph";
import { Words } from "@/components/ui/Words";
import { palette } from "@/constants/theme";
import type { StoredPhoto } from "@/lib/model/draft";
import { fitPhoto, type Size } from "@/lib/model/geometry";
import { loadPhotoAddress, photoAddress } from "@/lib/photo/display";

const ROOM_FOR_WORDS = 80;

interface StoredPhotoViewProps {
  photo: StoredPhoto;
  area: Size;
}

/** Key it by the photo's path. */
export function StoredPhotoView({ photo, area }: StoredPhotoViewProps): ReactElement {
  const [uri, setUri] = useState<string | null | undefined>(() => photoAddress(photo.path));
  useEffect(() => {
    void loadPhotoAddress(photo.path).then(setUri);
  }, [photo.path]);

  return (
    <View style={[styles.area, area, uri === null && styles.missing]}>
      {uri && (
        <Image
          source={{ uri }}
          // In a browser only a placeholder is there in the first frame.
          placeholder={Platform.OS === "web" ? { uri } : undefined}
          accessibilityLabel=""
          contentFit="cover"
          // The file is on the device already; a second copy on disk would outlive its deletion.
          cachePolicy="memory"
          loading="eager"
          draggable={false}
          onError={() => setUri(null)}
          style={fitPhoto(photo, area)}
        />
      )}
      {uri === null && <Glyph name="image-outline" size={30} color={palette.muted} />}
      {uri === null && area.width > ROOM_FOR_WORDS && (
        <Words variant="caption" maxFontSizeMultiplier={1} style={styles.words}>
          Photo missing
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.white,
  },
  missing: { backgroundColor: palette.stone },
  words: { fontSize: 11 },
});
