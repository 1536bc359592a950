import { addEventListener as addNetworkListener, configure as configureNetInfo } from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOnline: true }));

/** Keeps `isOnline` current, and returns a function that stops. An unknown state counts as online. */
export function watchNetwork(): () => void {
  // By default NetInfo polls a Google address on iOS. `isConnected` does not depend on that.
  configureNetInfo({ reachabilityShouldRun: () => false });
  return addNetworkListener(({ isConnected }) => useNetworkStore.setState({ isOnline: isConnected !== false }));
}
