import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { createFixAt, createSightAt, createCoordinatesAt } from '../../../dev/fixtures/walks';
import { activateApp } from '../../support/app/appActivation';
import { getTexts } from '../../support/app/getTexts';
import { goBack, pressButton, pressRow } from '../../support/app/interactions';
import {
  getMapProps,
  getMarkerLabels,
  moveMap,
  pressMarker,
  searchArea,
  showSearchResult,
} from '../../support/app/mapInteractions';
import { renderMapScreen, renderWalkScreen, restartApp } from '../../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

const ABBEY = createSightAt('Abbey', [0, 5_200]);
const BARCELONA = createSightAt('Barcelona', [-850_000, 0], { category: 'settlement' });
const SEOUL = createSightAt('Seoul', [900_000, 0], { category: 'settlement' });
const TWO_TOWNS = { ...SAMPLE_TOWN, places: [GATE, ABBEY, BARCELONA, SEOUL] };
const FIX_AT_ABBEY = createFixAt([0, 5_000]);

function expectMapCenter({ lat, lng }) {
  expect(getMapProps().targetRegion).toMatchObject({
    lat: expect.closeTo(lat, 3),
    lng: expect.closeTo(lng, 3),
  });
}

describe('after the user has moved 5 km', () => {
  test('resuming the app shows the sights around them', async () => {
    const { locationService } = await renderMapScreen(TWO_TOWNS);
    locationService.setState({ fix: FIX_AT_ABBEY });

    await activateApp();

    expect(getMarkerLabels()).toEqual(['Abbey']);
  });

  test('Refresh lists the sights around them, also after they looked at a sight', async () => {
    const { locationService } = await renderMapScreen(TWO_TOWNS);
    await pressMarker('Gate');
    await pressButton('Close');
    await pressButton('List');
    locationService.setState({ fix: FIX_AT_ABBEY });

    await pressButton('Refresh');

    expect(getTexts(/^(Gate|Abbey)$/)).toEqual(['Abbey']);
  });

  test.each([
    { action: 'panned', moveMapByHand: () => moveMap(createCoordinatesAt([500, 0])) },
    { action: 'searched an area', moveMapByHand: () => searchArea(createCoordinatesAt([500, 0])) },
    {
      action: 'searched for a name',
      moveMapByHand: () => showSearchResult('Gate').then(() => pressButton('Close')),
    },
  ])('resuming and Refresh keep the area if they had $action', async ({ moveMapByHand }) => {
    const { locationService } = await renderMapScreen(TWO_TOWNS);
    await moveMapByHand();
    locationService.setState({ fix: FIX_AT_ABBEY });

    await activateApp();
    await pressButton('List');
    await pressButton('Refresh');

    expect(getTexts(/^(Gate|Abbey)$/)).toEqual(['Gate']);
  });

  test('resuming keeps the map on a sight whose sheet is open', async () => {
    const { locationService } = await renderMapScreen(TWO_TOWNS);
    await pressMarker('Gate');
    locationService.setState({ fix: FIX_AT_ABBEY });

    await activateApp();

    expect(getMarkerLabels()).toEqual(['Gate']);
  });

  test('resuming during a walk sends no query', async () => {
    const { locationService, placesService } = await renderWalkScreen();
    await pressButton('Start walk');
    await goBack();
    await goBack();
    const earlierRequests = [...placesService.requests.nearby];
    locationService.setState({ fix: FIX_AT_ABBEY });

    await activateApp();

    expect(placesService.requests.nearby).toEqual(earlierRequests);
  });
});

test('resuming sends no query while the user is still inside the area', async () => {
  const { locationService, placesService } = await renderMapScreen(TWO_TOWNS);
  locationService.setState({ fix: createFixAt([0, 1_000]) });

  await activateApp();

  expect(placesService.requests.nearby).toHaveLength(1);
});

test('a position that arrives after a pan does not move the map', async () => {
  const { locationService } = await renderMapScreen(TWO_TOWNS);
  locationService.setState({ fix: null });
  await pressButton('My location');
  await moveMap(createCoordinatesAt([500, 0]));

  await flushUpdates(() => locationService.emitFix(FIX_AT_ABBEY));

  expect(getMarkerLabels()).toEqual(['Gate']);
});

describe('after a restart', () => {
  test('shows the city that was viewed last, although another was fetched later', async () => {
    const services = await renderMapScreen({ ...TWO_TOWNS, location: { permission: 'blocked' } });
    for (const cityName of ['Barcelona', 'Seoul', 'Barcelona']) await showSearchResult(cityName);

    await restartApp(services);

    expectMapCenter(BARCELONA);
  });

  test.each(['precise', 'blocked'] as const)(
    'still looks farther, with permission %s',
    async (permission) => {
      const services = await renderMapScreen({ ...SAMPLE_TOWN, places: [ABBEY] });
      await pressButton('Look farther');
      services.locationService.setState({ permission });

      await restartApp(services);

      expect(getMarkerLabels()).toEqual(['Abbey']);
    },
  );

  test('returns to 1,500 m once the user has left the area where they looked farther', async () => {
    const services = await renderMapScreen({ ...SAMPLE_TOWN, places: [ABBEY] });
    await pressButton('Look farther');
    services.locationService.setState({ fix: FIX_AT_ABBEY });

    const { placesService } = await restartApp(services);

    expect(placesService.requests.nearby).toMatchObject([{ radius: 1_500 }]);
  });

  test('shows the most recently fetched area when no view is stored', async () => {
    const services = await renderMapScreen({ ...SAMPLE_TOWN, places: [ABBEY] });
    await pressButton('Look farther');
    services.locationService.setState({ permission: 'blocked' });
    services.storageService.items.delete('area:v1:last');

    await restartApp(services);

    expect(getMarkerLabels()).toEqual(['Abbey']);
  });
});

describe('the stored view', () => {
  test("holds the user's position to 3 decimals only", async () => {
    const fix = { lat: 41.899123, lng: 12.476789, accuracyMeters: 5 };

    const { storageService } = await renderMapScreen({ location: { fix } });

    expect(JSON.parse(storageService.items.get('area:v1:last'))).toEqual({
      center: { lat: 41.899, lng: 12.477 },
      radiusMeters: 1_500,
    });
  });

  test('is forgotten by "Delete all data"', async () => {
    await renderMapScreen({ ...TWO_TOWNS, location: { permission: 'blocked' } });
    await showSearchResult('Barcelona');
    await pressButton('Settings');

    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Not now');

    expect(screen.getByText('Search for a city to see its sights.')).toBeOnTheScreen();
  });
});

test('no key remains when the user returns to the map during a slow "Delete all data"', async () => {
  const { locationService, storageService } = await renderMapScreen(TWO_TOWNS);
  const { multiRemove } = storageService;
  storageService.multiRemove = (keys) => delay(3_000).then(() => multiRemove(keys));
  locationService.setState({ fix: FIX_AT_ABBEY });
  await pressButton('Settings');
  await pressButton('Delete all data');

  await goBack();
  await pressButton('My location');
  await advanceTime(10_000);

  expect([...storageService.items.keys()]).toEqual([]);
});

describe('a card', () => {
  test('moves the map to its sight when the marker is off screen, and keeps the zoom', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await moveMap({ latDelta: 0.006, lngDelta: 0.004 });

    await pressRow('Palace');

    expect(getMapProps().targetRegion).toEqual({
      lat: PALACE.lat,
      lng: PALACE.lng,
      latDelta: 0.006,
      lngDelta: 0.004,
    });
  });

  test('leaves the map where it is when the marker is in view', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await pressRow('Gate');

    expectMapCenter({ lat: 41.9, lng: 12.48 });
  });

  test('never shows the city itself', async () => {
    const rome = createSightAt('Rome', [-600, 0], { category: 'settlement', prominence: 1 });
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);
    jest.spyOn(placesService, 'nearby').mockResolvedValue({ places: [GATE, rome], isPartial: false });

    await searchArea(createCoordinatesAt([0, 300]));

    expect(getTexts(/^(Rome|Gate)$/)).toEqual(['Gate']);
  });
});
