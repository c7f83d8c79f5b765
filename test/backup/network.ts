import { phone } from "../fakes/phone";

// expo-network, with each pretend phone's own connection.
export const getNetworkStateAsync = async () => ({ isConnected: !phone().offline });

export function addNetworkStateListener(listener) {
  phone().networkListener = listener;
}

export function setOffline(offline) {
  phone().offline = offline;
  phone().networkListener?.({ isConnected: !offline });
}
