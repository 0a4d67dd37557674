import type { Coordinates } from '@tour-guide/geo';
import type { ConfirmationDialog, SystemService } from '../../src/services/SystemService';

interface SystemCalls {
  shares: { title: string; message: string }[];
  openedUrls: string[];
  directions: Coordinates[];
  confirmations: ConfirmationDialog[];
  appSettingsCount: number;
  vibrationCount: number;
}

export interface FakeSystemService extends SystemService {
  calls: SystemCalls;
  isScreenKeptOn: () => boolean;
  /** Sets the user's answer to later dialogs, which is true by default. */
  setConfirmationResult: (isConfirmed: boolean) => void;
}

// Shared by all instances, so that ids stay unique when a test restarts the app on the same storage.
let uuidCount = 0;

export function createFakeSystemService(languageTags = ['en-US']): FakeSystemService {
  const calls: SystemCalls = {
    shares: [],
    openedUrls: [],
    directions: [],
    confirmations: [],
    appSettingsCount: 0,
    vibrationCount: 0,
  };
  let confirmationResult = true;
  let wakeLockCount = 0;

  return {
    calls,
    setConfirmationResult(isConfirmed) {
      confirmationResult = isConfirmed;
    },
    confirmAction(dialog) {
      calls.confirmations.push(dialog);
      return Promise.resolve(confirmationResult);
    },
    getLanguageTags: () => languageTags,
    createUuid() {
      uuidCount += 1;
      return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
    },
    shareText(content) {
      calls.shares.push(content);
      return Promise.resolve();
    },
    openUrl(url) {
      calls.openedUrls.push(url);
      return Promise.resolve();
    },
    openAppSettings() {
      calls.appSettingsCount += 1;
      return Promise.resolve();
    },
    openDirections(destination) {
      calls.directions.push(destination);
      return Promise.resolve();
    },
    isScreenKeptOn: () => wakeLockCount > 0,
    keepScreenOn() {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    vibrateDevice() {
      calls.vibrationCount += 1;
    },
  };
}
