// expo-image. It draws nothing, and fails for a file that is not there.
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { phone } from "./phone";

export function Image({ source: { uri }, onError }) {
  const load = useEffectEvent(() => phone().disk.get(uri) || onError?.());
  useEffect(() => void load(), [uri]);
  return <View testID="photo" uri={uri} />;
}
