import { AppState, type AppStateStatus } from 'react-native';
import { flushUpdates } from './timers';

const changeListeners = new Set<(status: AppStateStatus) => void>();

/** The mock of React Native's Jest preset never calls or removes a listener. */
export function installAppStateMock() {
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  });
}

/** The user returns to the app, as after a visit to system settings. */
export function activateApp() {
  return flushUpdates(() => changeListeners.forEach((listener) => listener('active')));
}
