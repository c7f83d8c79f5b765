import type { ReactElement } from "react";

import type { PhotoProps } from "./Photo.types";

/** expo-image's web view leaves its first frame blank. */
export function Photo({ uri, size, onError }: PhotoProps): ReactElement {
  return (
    <img src={uri} alt="" draggable={false} onError={onError} style={{ ...size, flex: "none" }} />
  );
}
