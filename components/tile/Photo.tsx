import { Image } from "expo-image";
import type { ReactElement } from "react";

import type { PhotoProps } from "./Photo.types";

export function Photo({ uri, size, onError }: PhotoProps): ReactElement {
  // The file is on the device already; a second copy on disk would outlive its deletion.
  return <Image source={{ uri }} cachePolicy="memory" onError={onError} style={size} />;
}
