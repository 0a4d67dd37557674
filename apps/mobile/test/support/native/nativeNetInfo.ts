import { DeviceEventEmitter, Platform } from 'react-native';

function getState() {
  const { isConnected } = nativeNetInfo;
  const state = { type: isConnected ? 'wifi' : 'none', isConnected };
  // Only Android reports reachability. It is false here, as on a network without internet access.
  return Platform.OS === 'android' ? { ...state, isInternetReachable: false } : state;
}

export const nativeNetInfo = {
  /** Assigning it emits no event, like a change while iOS has suspended the app. */
  isConnected: true,
  reset() {
    nativeNetInfo.isConnected = true;
  },
  emitConnection(isConnected: boolean | null) {
    nativeNetInfo.isConnected = isConnected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getState());
  },
  getCurrentState: async () => getState(),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
