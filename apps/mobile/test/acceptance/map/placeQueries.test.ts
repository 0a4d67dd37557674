import { screen } from '@testing-library/react-native';
import { createFixAt, createSightAt, createCoordinatesAt } from '../../../dev/fixtures/walks';
import { activateApp } from '../../support/app/appActivation';
import { createOnboardedServices } from '../../support/app/createOnboardedServices';
import { getTexts } from '../../support/app/getTexts';
import { getButton, pressButton, queryButton } from '../../support/app/interactions';
import { getMarkerLabels, moveMap, searchArea } from '../../support/app/mapInteractions';
import { renderApp, renderMapScreen, restartApp } from '../../support/app/renderApp';
import { GATE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

const HOUR_MS = 60 * 60 * 1_000;
const ABBEY = createSightAt('Abbey', [0, 5_000]);
const MILL = createSightAt('Mill', [5_000, 0]);

describe('areas', () => {
  test('requests at most 40 sights within 1,500 m of the user', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);

    expect(placesService.requests.nearby).toEqual([
      { lat: 41.9, lng: 12.48, radius: 1_500, limit: 40, language: 'en' },
    ]);
  });

  test('offers "Search this area" only after a pan, which by itself sends no request', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);
    expect(queryButton('Search this area')).toBeNull();

    await moveMap(createCoordinatesAt([0, 1_000]));

    expect(getButton('Search this area')).toBeOnTheScreen();
    expect(placesService.requests.nearby).toHaveLength(1);
  });

  test('keeps the newer area when the response for an earlier one arrives last', async () => {
    const { placesService } = await renderMapScreen({ ...SAMPLE_TOWN, places: [ABBEY, MILL] });
    placesService.setBehavior({ delayMs: 5_000 });
    await searchArea(ABBEY);
    placesService.setBehavior({});
    await searchArea(MILL);

    await advanceTime(5_000);

    expect(getMarkerLabels()).toEqual(['Mill']);
  });

  test('offers "Look farther" in an empty area, which finds sights within 10 km', async () => {
    await renderMapScreen({ ...SAMPLE_TOWN, places: [createSightAt('Fort', [0, 9_900])] });
    expect(screen.getByText('No sights found here. Zoom out or move the map.')).toBeOnTheScreen();

    await pressButton('Look farther');

    expect(getMarkerLabels()).toEqual(['Fort']);
  });

  test('"Search this area" covers a wider circle after the user zooms out', async () => {
    await renderMapScreen({ ...SAMPLE_TOWN, places: [ABBEY] });
    await moveMap({ latDelta: 0.5, lngDelta: 0.5 });

    await pressButton('Search this area');

    expect(getMarkerLabels()).toEqual(['Abbey']);
  });
});

describe('cache', () => {
  test.each([
    { ageHours: 23, expectedRequestCount: 0 },
    { ageHours: 25, expectedRequestCount: 1 },
  ])(
    'sends $expectedRequestCount requests for an area cached $ageHours h ago',
    async ({ ageHours, expectedRequestCount }) => {
      const services = await renderMapScreen(SAMPLE_TOWN);

      const { placesService } = await restartApp(services, { elapsedMs: ageHours * HOUR_MS });

      expect(placesService.requests.nearby).toHaveLength(expectedRequestCount);
    },
  );

  test('reuses the cached area for a position that rounds to the same 3 decimals', async () => {
    const { locationService, placesService } = await renderMapScreen(SAMPLE_TOWN);
    locationService.setState({ fix: createFixAt([20, 20]) });

    await pressButton('My location');

    expect(placesService.requests.nearby).toHaveLength(1);
  });

  test('"My location" refreshes an area that expired while the app was in the background', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);
    placesService.setPlaces([GATE]);
    jest.setSystemTime(Date.now() + 25 * HOUR_MS);
    await activateApp();

    await pressButton('My location');

    expect(getMarkerLabels()).toEqual(['Gate']);
  });

  test('"Search this area" refreshes a cached area', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);
    await searchArea(ABBEY);
    placesService.setPlaces([GATE]);

    await searchArea(createCoordinatesAt([0, 0]));

    expect(getMarkerLabels()).toEqual(['Gate']);
  });

  test('"Refresh" in the list refreshes a cached area', async () => {
    const { placesService } = await renderMapScreen(SAMPLE_TOWN);
    await pressButton('List');
    placesService.setPlaces([GATE]);

    await pressButton('Refresh');

    expect(getTexts(/^(Gate|Tower|Palace)$/)).toEqual(['Gate']);
  });

  describe('a partial result', () => {
    async function renderPartialResult() {
      const services = await createOnboardedServices(SAMPLE_TOWN);
      services.placesService.setPartial(true);
      return renderApp(services);
    }

    test('is shown with a notice', async () => {
      await renderPartialResult();

      expect(screen.getByText('Some sights may be missing.')).toBeOnTheScreen();
      expect(getMarkerLabels()).toEqual(['Gate', 'Palace', 'Tower']);
    });

    test('is not cached as fresh', async () => {
      const { placesService } = await restartApp(await renderPartialResult());

      expect(placesService.requests.nearby).toHaveLength(1);
    });
  });
});

describe('failures', () => {
  /** No bundled sights are near it. */
  const COUNTRYSIDE = {
    places: [createSightAt('Chapel', [0, 50_200])],
    location: { fix: createFixAt([0, 50_000]) },
  };

  test('shows saved sights at once while a request hangs, and an error after 8 s', async () => {
    const { placesService } = await renderMapScreen(COUNTRYSIDE);
    placesService.setBehavior({ delayMs: Infinity });

    await searchArea(createCoordinatesAt([0, 50_500]));
    expect(getMarkerLabels()).toEqual(['Chapel']);
    expect(screen.queryByText("Couldn't load sights")).toBeNull();

    await advanceTime(8_000);
    expect(screen.getByText("Couldn't load sights")).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  test.each(['failed', 'busy'] as const)('keeps cached markers after a %s response', async (failure) => {
    const { placesService } = await renderMapScreen(COUNTRYSIDE);
    placesService.setBehavior({ failure });

    await searchArea(createCoordinatesAt([0, 50_500]));

    expect(screen.getByText("Couldn't load sights")).toBeOnTheScreen();
    expect(getMarkerLabels()).toEqual(['Chapel']);
  });

  test('Retry loads the sights once the backend is restored', async () => {
    const services = await createOnboardedServices(COUNTRYSIDE);
    services.placesService.setBehavior({ failure: 'failed' });
    await renderApp(services);
    services.placesService.setBehavior({});

    await pressButton('Retry');

    expect(screen.queryByText("Couldn't load sights")).toBeNull();
    expect(getMarkerLabels()).toEqual(['Chapel']);
  });

  test('shows bundled sights while the backend is unreachable, and does not cache them', async () => {
    const services = await createOnboardedServices();
    services.placesService.setBehavior({ failure: 'unreachable' });
    await renderApp(services);
    await pressButton('List');
    expect(screen.getByText('Pantheon')).toBeOnTheScreen();

    const { placesService } = await restartApp(services);

    expect(placesService.requests.nearby).toHaveLength(1);
  });

  test('shows the offline banner and no bundled sights, until the connection returns', async () => {
    const services = await createOnboardedServices(SAMPLE_TOWN);
    services.networkService.setOnline(false);
    await renderApp(services);
    expect(screen.getByText('Offline – showing saved sights')).toBeOnTheScreen();
    expect(getMarkerLabels()).toEqual([]);

    await flushUpdates(() => services.networkService.setOnline(true));

    expect(screen.queryByText('Offline – showing saved sights')).toBeNull();
    expect(getMarkerLabels()).toEqual(['Gate', 'Palace', 'Tower']);
  });
});
