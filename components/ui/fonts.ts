import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";

import { typefaces } from "@/constants/theme";

const FONT_FILES = {
  [typefaces.regular]: Montserrat_500Medium,
  [typefaces.bold]: Montserrat_700Bold,
  [typefaces.label]: require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
  ...Ionicons.font,
};

/** Without its fonts the board still speaks, so a failure only ends the wait. */
export function loadFonts(): Promise<void> {
  return loadAsync(FONT_FILES).catch(() => {});
}
