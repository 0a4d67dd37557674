import { screen } from '@testing-library/react-native';
import { createFixAt, createSightAt, createCoordinatesAt } from '../../../dev/fixtures/walks';
import { getTexts } from '../../support/app/getTexts';
import { pressButton } from '../../support/app/interactions';
import { getMarkerLabels, moveMap, searchArea } from '../../support/app/mapInteractions';
import { renderMapScreen, restartApp } from '../../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN } from '../../support/app/sampleTown';

const SIGHT_NAME_PATTERN = /^(Gate|Tower|Palace)$/;

describe('offline, 856 km from the saved sights', () => {
  beforeEach(async () => {
    const services = await renderMapScreen(SAMPLE_TOWN);
    services.locationService.setState({ fix: createFixAt([0, 856_000]) });
    await restartApp(services, { isOnline: false });
  });

  test('shows the banner, and says that nothing is saved here', () => {
    expect(getTexts(/^(Offline|Nothing)/)).toEqual([
      'Offline – showing saved sights',
      'Nothing is saved for this area.',
    ]);
  });

  test('has a list that is as empty as the map', async () => {
    await pressButton('List');

    expect(getMarkerLabels()).toEqual([]);
    expect(getTexts(SIGHT_NAME_PATTERN)).toEqual([]);
  });

  test.each([
    { action: 'a pan', showSavedSights: () => moveMap(createCoordinatesAt([0, 0])) },
    { action: 'a zoom out', showSavedSights: () => moveMap({ latDelta: 20, lngDelta: 20 }) },
    { action: '"Go to saved sights"', showSavedSights: () => pressButton('Go to saved sights') },
  ])('lists the saved sights that $action brings into view', async ({ showSavedSights }) => {
    await showSavedSights();

    await pressButton('List');

    expect(getTexts(SIGHT_NAME_PATTERN).sort()).toEqual(['Gate', 'Palace', 'Tower']);
    expect(screen.queryByText('Nothing is saved for this area.')).toBeNull();
  });
});

describe('Refresh after a sight of two saved areas left the catalog', () => {
  async function refreshWithoutTower() {
    const services = await renderMapScreen(SAMPLE_TOWN);
    await searchArea(createCoordinatesAt([300, 0]));
    await pressButton('List');
    services.placesService.setPlaces([GATE, PALACE]);
    await pressButton('Refresh');
    return services;
  }

  test('removes it from the list', async () => {
    await refreshWithoutTower();

    expect(getTexts(SIGHT_NAME_PATTERN)).toEqual(['Gate', 'Palace']);
  });

  test('removes it from the offline map', async () => {
    const services = await refreshWithoutTower();

    await restartApp(services, { isOnline: false });

    expect(getMarkerLabels()).toEqual(['Gate', 'Palace']);
  });
});

test.each([{ failure: 'failed' }, { delayMs: Infinity }] as const)(
  'keeps the markers outside the new area when "Search this area" meets %o',
  async (behavior) => {
    // No bundled sights are near.
    const chapel = createSightAt('Chapel', [0, 50_000]);
    const { placesService } = await renderMapScreen({
      places: [chapel],
      location: { fix: createFixAt([0, 50_500]) },
    });
    placesService.setBehavior(behavior);

    await searchArea(createCoordinatesAt([0, 52_000]));

    expect(getMarkerLabels()).toEqual(['Chapel']);
  },
);
