import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}

/** Android repeats its event as the signal varies, so only a real change is passed on. */
export function onConnectionChange(listener: () => void): void {
  let wasConnected: boolean | undefined;
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected !== wasConnected) listener();
    wasConnected = isConnected;
  });
}
