import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFixAt, createSightAt } from '../../../dev/fixtures/walks';
import { LIGHT_COLORS } from '../../../src/ui/theme';
import { createOnboardedServices } from '../../support/app/createOnboardedServices';
import { getTexts } from '../../support/app/getTexts';
import {
  getButton,
  pressButton,
  pressElement,
  queryButton,
  selectOption,
  typeSearchText,
} from '../../support/app/interactions';
import {
  getMapProps,
  getMarker,
  getMarkerLabels,
  moveMap,
  pressMarker,
} from '../../support/app/mapInteractions';
import { renderApp, renderMapScreen } from '../../support/app/renderApp';
import { GATE, SAMPLE_TOWN } from '../../support/app/sampleTown';
import { flushUpdates } from '../../support/app/timers';

const PLAQUE = createSightAt('Old Plaque', [-600, 0], { category: 'plaque', prominence: 0.1 });

describe('markers', () => {
  test('zooms into a cluster on press, until its sights have their own markers', async () => {
    await renderMapScreen({ ...SAMPLE_TOWN, places: [GATE, createSightAt('Well', [60, 200])] });
    expect(getMarkerLabels()).toEqual(['2 sights']);

    await pressMarker('2 sights');

    expect(getMarkerLabels()).toEqual(['Gate', 'Well']);
  });

  test('clusters markers when the user zooms out', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await moveMap({ latDelta: 1, lngDelta: 1 });

    expect(getMarkerLabels()).toEqual(['3 sights']);
  });

  test.each(['Gate', 'Gate Museum'])(
    'can select %s among two sights that share one coordinate',
    async (name) => {
      await renderMapScreen({ ...SAMPLE_TOWN, places: [GATE, createSightAt('Gate Museum', [0, 200])] });

      await pressMarker('2 sights');
      // The sheet follows the cards of the top sights, which have the same names.
      const [, sheetRow] = screen.getAllByText(name);
      await pressElement(sheetRow);

      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      expect(getButton('Listen')).toBeOnTheScreen();
    },
  );

  test('fills the marker of a landmark, and not that of a lesser-known sight, with the accent color', async () => {
    await renderMapScreen({ ...SAMPLE_TOWN, places: [GATE, PLAQUE] });
    const hasAccentFill = ({ props }) =>
      StyleSheet.flatten(props.style)?.backgroundColor === LIGHT_COLORS.accent;

    expect(getMarker('Gate').queryAll(hasAccentFill)).toHaveLength(1);
    expect(getMarker('Old Plaque').queryAll(hasAccentFill)).toHaveLength(0);
  });

  test('closes the sheet on a press beside the markers', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await pressMarker('Gate');

    await flushUpdates(getMapProps().onBackgroundPress);

    expect(queryButton('Listen')).toBeNull();
  });
});

describe('list', () => {
  test('shows every sight at launch when a screen reader is on', async () => {
    const services = await createOnboardedServices(SAMPLE_TOWN);
    services.screenReaderService.setEnabled(true);

    await renderApp(services);

    expect(getTexts(/^(Nearby sights|Gate|Tower|Palace)$/)).toEqual([
      'Nearby sights',
      'Gate',
      'Tower',
      'Palace',
    ]);
  });

  test('replaces the map in a build that has none', async () => {
    await renderApp(await createOnboardedServices(SAMPLE_TOWN), { hasMap: false });

    expect(getTexts(/^(Nearby sights|Gate|Tower|Palace)$/)).toEqual([
      'Nearby sights',
      'Gate',
      'Tower',
      'Palace',
    ]);
    expect(queryButton('Map')).toBeNull();
  });

  test('opens first where the map is unreliable, which stays one press away', async () => {
    await renderApp(await createOnboardedServices(SAMPLE_TOWN), { isListDefault: true });
    expect(screen.getByText('Nearby sights')).toBeOnTheScreen();

    await pressButton('Map');

    expect(getMarker('Gate')).toBeOnTheScreen();
  });

  test('filters by category, until "All" is selected', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await pressButton('List');

    await selectOption('Castle or palace');
    expect(getTexts(/^(Gate|Tower|Palace)$/)).toEqual(['Palace']);

    await selectOption('All');
    expect(getTexts(/^(Gate|Tower|Palace)$/)).toEqual(['Gate', 'Tower', 'Palace']);
  });

  test('sorts by the distances that it shows when the user is outside the area', async () => {
    const { locationService } = await renderMapScreen(SAMPLE_TOWN);
    await pressButton('List');

    await flushUpdates(() => locationService.emitFix(createFixAt([600, 3_000])));

    expect(getTexts(/^(Gate|Tower|Palace)$/)).toEqual(['Palace', 'Tower', 'Gate']);
  });

  test('sorts again as the user moves', async () => {
    const { locationService } = await renderMapScreen(SAMPLE_TOWN);
    await pressButton('List');

    await flushUpdates(() => locationService.emitFix(createFixAt([600, 900])));

    expect(getTexts(/^(Gate|Tower|Palace)$/)).toEqual(['Palace', 'Tower', 'Gate']);
  });

  test('tells a screen reader which sights are landmarks', async () => {
    await renderMapScreen({ ...SAMPLE_TOWN, places: [GATE, PLAQUE] });

    await pressButton('List');

    expect(screen.getByHintText('Top sight')).toHaveTextContent(/^Gate/);
  });

  test('shows the local name under the translated one', async () => {
    const temple = createSightAt('Kiyomizu-dera', [0, 200], { localName: '清水寺' });
    await renderMapScreen({ ...SAMPLE_TOWN, places: [temple] });

    await pressButton('List');

    expect(getTexts(/Kiyomizu|清水寺/)).toEqual(['Kiyomizu-dera', '清水寺']);
  });

  test.each([
    { distanceMeters: 999.6, language: 'en', listLabel: 'List', expectedDistance: /· 1\.0 km$/ },
    { distanceMeters: 1_250.1, language: 'de', listLabel: 'Liste', expectedDistance: /· 1,3 km$/ },
  ] as const)(
    'shows $distanceMeters m in $language as $expectedDistance',
    async ({ distanceMeters, language, listLabel, expectedDistance }) => {
      const places = [createSightAt('Gate', [0, distanceMeters])];
      await renderMapScreen({ ...SAMPLE_TOWN, places, settings: { language } });

      await pressButton(listLabel);

      expect(screen.getByText(expectedDistance)).toBeOnTheScreen();
    },
  );
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    beforeEach(() => void exitApp.mockClear());

    function pressHardwareBack() {
      return flushUpdates(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    test.each([
      { view: 'the sheet', openView: () => pressMarker('Gate'), buttonName: 'Listen' },
      { view: 'search', openView: () => typeSearchText('Ga'), buttonName: 'Cancel' },
      { view: 'the list', openView: () => pressButton('List'), buttonName: 'Refresh' },
      { view: 'Settings', openView: () => pressButton('Settings'), buttonName: 'Delete all data' },
    ])('closes $view, and stays in the app', async ({ openView, buttonName }) => {
      await renderMapScreen(SAMPLE_TOWN);
      await openView();
      expect(getButton(buttonName)).toBeOnTheScreen();

      await pressHardwareBack();

      expect(queryButton(buttonName)).toBeNull();
      expect(exitApp).not.toHaveBeenCalled();
    });

    test('exits from the map, and does not return to onboarding', async () => {
      await renderApp(createFakeServices());
      await pressButton('Continue');
      await pressButton('Allow');

      await pressHardwareBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
