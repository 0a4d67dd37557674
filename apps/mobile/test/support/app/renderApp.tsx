import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { App } from '../../../src/app/App';
import { createRuntime } from '../../../src/app/createRuntime';
import { installAppStateMock } from './appActivation';
import { createOnboardedServices, type OnboardedOptions } from './createOnboardedServices';
import { openHistoryItem } from './interactions';
import { DOWNLOADED_WALK } from './sampleTown';
import { TestSightMap } from './TestSightMap';
import { flushUpdates } from './timers';

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Each test of a file that imports this module runs on fake timers, and fails on a console warning.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00') });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  installAppStateMock();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

export async function renderApp(services: FakeServices, { hasMap = true, isListDefault = false } = {}) {
  await render(
    <App
      runtime={createRuntime(services)}
      SightMap={hasMap ? TestSightMap : null}
      isListDefault={isListDefault}
    />,
  );
  await flushUpdates();
  return services;
}

export async function renderMapScreen(options?: OnboardedOptions) {
  return renderApp(await createOnboardedServices(options));
}

/** Opens a stored tour from History, which starts its playback. */
export async function renderTourScreen(tour = createReadyTour(), options?: OnboardedOptions) {
  const services = await renderMapScreen({ tours: [tour], ...options });
  await openHistoryItem(tour.sight.name);
  return services;
}

/** Opens DOWNLOADED_WALK from History. */
export async function renderWalkScreen(options?: OnboardedOptions) {
  const services = await renderMapScreen({ ...DOWNLOADED_WALK, ...options });
  await openHistoryItem('Walk: Gate');
  return services;
}

/** Kills the app with its pending requests, and launches it on the same files. Returns the new services. */
export async function restartApp(services: FakeServices, { isOnline = true, elapsedMs = 0 } = {}) {
  await screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + elapsedMs);

  const { locationService, photoFileService, storageService } = services;
  const nextServices = { ...createFakeServices(), locationService, photoFileService, storageService };
  nextServices.networkService.setOnline(isOnline);
  return renderApp(nextServices);
}
