import { AppState, type AppStateStatus } from "react-native";

function onState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export function onForeground(listener: () => void): () => void {
  return onState("active", listener);
}

/** Not for iOS's "inactive", which a permission prompt or a notification also brings. */
export function onBackground(listener: () => void): () => void {
  return onState("background", listener);
}
