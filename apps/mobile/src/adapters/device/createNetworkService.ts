import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { NetworkService } from '../../services/NetworkService';

export function createNetworkService(): NetworkService {
  const isOnlineStore = createStore<boolean>(() => true);

  // On iOS NetInfo polls a Google server to compute isInternetReachable, which the app does not use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null while the state is unknown.
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  // iOS does not report changes that happen while the app is suspended.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
