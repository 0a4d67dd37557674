import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFixAt } from '../../../dev/fixtures/walks';
import { activateApp } from '../../support/app/appActivation';
import {
  getButton,
  goBack,
  pressButton,
  pressLink,
  pressRow,
  typeSearchText,
} from '../../support/app/interactions';
import { getMapProps, getMarkerLabels, pressMarker } from '../../support/app/mapInteractions';
import { renderApp, renderMapScreen, renderWalkScreen } from '../../support/app/renderApp';
import { DOWNLOADED_WALK, GATE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

test('"Allow" shows the system prompt, then the map around the user', async () => {
  const { locationService } = await renderApp(createFakeServices({ location: SAMPLE_TOWN.location }));
  await pressButton('Continue');

  await pressButton('Allow');

  expect(locationService.getPromptCount()).toBe(1);
  expect(getMapProps()).toMatchObject({ showsUserLocation: true, targetRegion: { lat: 41.9, lng: 12.48 } });
});

test('"Not now" shows no system prompt, and the map asks for a city', async () => {
  const { locationService } = await renderApp(createFakeServices());
  await pressButton('Continue');

  await pressButton('Not now');

  expect(locationService.getPromptCount()).toBe(0);
  expect(screen.getByText('Search for a city to see its sights.')).toBeOnTheScreen();
});

test('when denied, "My location" explains the permission with a link to system settings', async () => {
  const { systemService } = await renderMapScreen({ location: { permission: 'blocked' } });

  await pressButton('My location');
  expect(screen.getByText(/used only to centre the map and find nearby sights/)).toBeOnTheScreen();

  await pressLink('Open settings');
  expect(systemService.calls.appSettingsCount).toBe(1);
});

test('shows nearby sights when the user returns from granting permission in system settings', async () => {
  const { locationService } = await renderMapScreen({
    ...SAMPLE_TOWN,
    location: { permission: 'blocked' },
  });

  locationService.setState({ permission: 'precise', ...SAMPLE_TOWN.location });
  await activateApp();

  expect(getMarkerLabels()).toEqual(['Gate', 'Palace', 'Tower']);
});

test('"My location" centers the map on where the user is now', async () => {
  const { locationService } = await renderMapScreen(SAMPLE_TOWN);
  locationService.setState({ fix: { lat: 48.8583, lng: 2.2945, accuracyMeters: 10 } });

  await pressButton('My location');

  expect(getMapProps().targetRegion).toMatchObject({ lat: 48.8583, lng: 2.2945 });
});

test('shows a message after 10 s without a position', async () => {
  await renderMapScreen({ location: { fix: null } });

  await advanceTime(9_900);
  expect(screen.queryByText(/^Couldn't find your location/)).toBeNull();

  await advanceTime(100);
  expect(screen.getByText(/^Couldn't find your location/)).toBeOnTheScreen();
});

test('searches while no position has arrived, and a late one does not move the map', async () => {
  const { locationService } = await renderMapScreen({ location: { fix: null } });
  await typeSearchText('Rome');
  await pressRow('Rome');

  await flushUpdates(() => locationService.emitFix({ lat: 48.8583, lng: 2.2945, accuracyMeters: 10 }));

  expect(getMapProps().targetRegion).toMatchObject({ lat: 41.8933, lng: 12.4829 });
});

test('says that location services are switched off', async () => {
  await renderMapScreen({ location: { isEnabled: false } });

  expect(screen.getByText(/^Location is switched off/)).toBeOnTheScreen();
});

test('shows nearby sights when the first position arrives after the timeout', async () => {
  const { locationService } = await renderMapScreen({ ...SAMPLE_TOWN, location: { fix: null } });
  await advanceTime(15_000);

  await flushUpdates(() => locationService.emitFix(createFixAt([0, 0])));

  expect(getMarkerLabels()).toEqual(['Gate', 'Palace', 'Tower']);
});

test('sends no query when the first position arrives during a walk', async () => {
  const { locationService, placesService } = await renderWalkScreen({ location: { fix: null } });
  await advanceTime(15_000);
  await pressButton('Start walk');
  await goBack();
  await goBack();

  await flushUpdates(() => locationService.emitFix(createFixAt([0, 5_000])));

  expect(placesService.requests.nearby).toHaveLength(1);
});

test('keeps the map on a selected sight when a position arrives late', async () => {
  const { locationService } = await renderMapScreen({ ...DOWNLOADED_WALK, location: { fix: null } });
  await pressMarker('Gate');

  await flushUpdates(() => locationService.emitFix(createFixAt([0, 5_000])));

  expect(getMapProps().targetRegion).toMatchObject({ lat: GATE.lat, lng: GATE.lng });
});

test('shows nearby sights when the user returns from switching location services on', async () => {
  const { locationService } = await renderMapScreen({ ...SAMPLE_TOWN, location: { isEnabled: false } });

  locationService.setState({ isEnabled: true, ...SAMPLE_TOWN.location });
  await activateApp();

  expect(screen.queryByText(/^Location is switched off/)).toBeNull();
  expect(getMarkerLabels()).toEqual(['Gate', 'Palace', 'Tower']);
});

test('disables the suggested cities offline, like search', async () => {
  const { networkService } = await renderMapScreen({ location: { permission: 'blocked' } });

  await flushUpdates(() => networkService.setOnline(false));

  expect(getButton('Rome')).toBeDisabled();
});
