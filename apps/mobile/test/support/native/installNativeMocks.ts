// Import this file first: each library looks up its native module when it is loaded.
import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import { resetAppState } from './appState';
import { nativeAudio } from './nativeAudio';
import { nativeKeepAwake } from './nativeKeepAwake';
import { nativeLocation, nativeTaskManager } from './nativeLocation';
import { nativeMap } from './nativeMap';
import { nativeNetInfo } from './nativeNetInfo';
import { nativeSpeech } from './nativeSpeech';
import { nativeStorage } from './nativeStorage';

/** The other Expo modules, such as expo-file-system, ship mocks that jest-expo loads. */
const EXPO_MODULES = {
  ExpoAudio: nativeAudio,
  ExpoCrypto: { randomUUID },
  // jest-expo imitates Expo Go. Tests imitate a store build unless they import installExpoGoMock.
  ExpoGo: globalThis.expo.modules.ExpoGo,
  ExpoKeepAwake: nativeKeepAwake,
  ExpoLocation: nativeLocation,
  ExpoSpeech: nativeSpeech,
  ExpoTaskManager: nativeTaskManager,
};

const expoModulesCore = require('expo-modules-core');
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) =>
  name in EXPO_MODULES ? EXPO_MODULES[name] : requireNativeModule(name);

Object.defineProperties(NativeModules, {
  RNCAsyncStorage: { value: nativeStorage },
  RNCNetInfo: { value: nativeNetInfo },
  RNMapsAirModule: { value: nativeMap },
});

require('react-native/Libraries/ReactNative/RendererProxy').dispatchCommand = nativeMap.dispatchCommand;

beforeEach(() => {
  jest.useFakeTimers();
  resetAppState();
  for (const mock of [
    nativeAudio,
    nativeKeepAwake,
    nativeLocation,
    nativeMap,
    nativeNetInfo,
    nativeSpeech,
    nativeStorage,
  ]) {
    mock.reset();
  }
});
