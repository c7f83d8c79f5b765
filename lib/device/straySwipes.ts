import { BackHandler } from "react-native";

/** On Android a swipe from the screen's edge means Back, which would leave the app. */
export function ignoreStraySwipes(isLocked: () => boolean): void {
  BackHandler.addEventListener("hardwareBackPress", isLocked);
}
