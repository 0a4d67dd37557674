import { AppState, type AppStateStatus } from 'react-native';

/** Drives the `AppState` mock of React Native's Jest preset. */
export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(status);
  }
}

export function resetAppState() {
  jest.mocked(AppState.addEventListener).mockClear();
  setAppState('active');
}
