import { screen } from '@testing-library/react-native';
import { createSightAt, toCoordinates } from '../../dev/fixtures/walks';
import { ServiceError } from '../../src/services/ServiceError';
import { getTextContent, getTexts } from '../support/app/getTexts';
import {
  getButton,
  goBack,
  planWalk,
  pressButton,
  pressButtonTwice,
  pressLink,
  queryButton,
} from '../support/app/interactions';
import { moveMap } from '../support/app/mapInteractions';
import { renderMapScreen } from '../support/app/renderApp';
import { GATE, SAMPLE_TOWN, TOWER } from '../support/app/sampleTown';
import { advanceTime } from '../support/app/timers';
import { createStopTour } from '../support/launchWalkRuntime';

function getStopNames() {
  return getTexts(/^(Gate|Tower|Palace)$/);
}

describe('planning', () => {
  test('shows numbered markers on a line from the start', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await planWalk('One way');

    const walkMap = screen.getAllByTestId('map', { includeHiddenElements: true }).at(-1);
    expect(walkMap.children.map(getTextContent)).toEqual(['', '1', '2', '3']);
    expect(walkMap.props.path.points).toMatchObject([
      { lat: 41.9, lng: 12.48 },
      { name: 'Gate' },
      { name: 'Tower' },
      { name: 'Palace' },
    ]);
  });

  test('estimates the total and each leg as 1.5 times the straight line', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await planWalk('One way');

    const distances = getTexts(/^About \d+ min, /).map((estimate) => estimate.split(', ')[1]);
    expect(distances).toEqual(['2.4 km', '300 m', '900 m', '1.2 km']);
  });

  test('ends a round trip back at the start', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await planWalk('Round trip');

    expect(screen.getByText('Back to the start')).toBeOnTheScreen();
  });

  test('starts at the map center', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await moveMap(toCoordinates([600, 1_100]));

    await planWalk('One way');

    expect(getStopNames()).toEqual(['Palace', 'Tower', 'Gate']);
  });

  test('leaves out a stop that does not fit into 30 minutes', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await planWalk('One way', '30 min');

    expect(getStopNames()).toEqual(['Gate', 'Tower']);
  });

  test('keeps to the selected interests', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await planWalk('One way', 'Monument', 'Castle or palace');

    expect(getStopNames()).toEqual(['Gate', 'Palace']);
  });

  test.each([
    { places: [GATE], optionNames: [], expectedMessage: /^There are too few sights/ },
    { places: [GATE, TOWER], optionNames: ['Monument'], expectedMessage: /^Fewer than two sights match/ },
    {
      places: [createSightAt('East', [900, 0]), createSightAt('West', [-900, 0])],
      optionNames: ['One way', '30 min'],
      expectedMessage: /^Fewer than two stops fit/,
    },
  ])('says why there is no walk: $expectedMessage', async ({ places, optionNames, expectedMessage }) => {
    await renderMapScreen({ ...SAMPLE_TOWN, places });

    await planWalk(...optionNames);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('removes a stop, down to a minimum of two', async () => {
    await renderMapScreen(SAMPLE_TOWN);
    await planWalk('One way');

    await pressButton('Remove Tower');

    expect(getStopNames()).toEqual(['Gate', 'Palace']);
    expect(queryButton(/^Remove/)).toBeNull();
  });

  test("opens directions to a stop in the phone's maps app", async () => {
    const { systemService } = await renderMapScreen(SAMPLE_TOWN);
    await planWalk('One way');

    await pressLink('Directions to Tower');

    expect(systemService.calls.directions).toMatchObject([{ name: 'Tower' }]);
  });
});

describe('download', () => {
  async function renderPlanScreen(options = {}) {
    const services = await renderMapScreen({ ...SAMPLE_TOWN, ...options });
    await planWalk('One way');
    return services;
  }

  test('shows progress, reuses an existing tour, and saves the photos of the others', async () => {
    const { narrationService, photoFileService } = await renderPlanScreen({ tours: [createStopTour(GATE)] });
    narrationService.setBehavior({ delayMs: 5_000 });

    await pressButton('Download walk');
    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Downloaded: 1 of 3');

    await advanceTime(5_000);
    expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
    expect(narrationService.requests).toHaveLength(2);
    expect(photoFileService.files.size).toBe(2);
  });

  test('can be cancelled, which aborts its requests', async () => {
    const { narrationService } = await renderPlanScreen();
    narrationService.setBehavior({ delayMs: 5_000 });
    await pressButton('Download walk');

    await pressButton('Cancel download');

    expect(narrationService.requests.map(({ signal }) => signal?.aborted)).toEqual([true, true, true]);
    expect(getButton('Start walk')).toBeDisabled();
  });

  test('retries only the stop that failed', async () => {
    const { narrationService } = await renderPlanScreen();
    jest.spyOn(narrationService, 'generate').mockRejectedValueOnce(new ServiceError('failed'));
    await pressButton('Download walk');
    expect(screen.getByText('Download failed')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(narrationService.generate).toHaveBeenCalledTimes(4);
    expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
  });

  test('retries a stop that came without its sources', async () => {
    const { placesService } = await renderPlanScreen();
    placesService.setDetails(TOWER.id, { sources: [], isPartial: true });
    await pressButton('Download walk');
    expect(screen.getByText('Sources or photo missing')).toBeOnTheScreen();
    placesService.setDetails(TOWER.id, {});

    await pressButton('Retry');

    expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
  });

  test("waits for the server's rate limit", async () => {
    const { narrationService } = await renderPlanScreen();
    narrationService.setBehavior({ failure: 'busy', retryAfterMs: 20_000 });
    await pressButton('Download walk');
    expect(screen.getAllByText('Service busy, waiting…')).toHaveLength(3);
    narrationService.setBehavior({});

    await advanceTime(20_000);

    expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
  });

  test('warns first when the language has no offline voice', async () => {
    const { narrationService, speechService, systemService } = await renderPlanScreen();
    speechService.setVoiceLanguages([]);
    systemService.setConfirmationResult(false);

    await pressButton('Download walk');

    expect(systemService.calls.confirmations).toMatchObject([
      { title: 'No offline voice for this language' },
    ]);
    expect(narrationService.requests).toEqual([]);
  });

  test('creates one walk when pressed twice', async () => {
    await renderPlanScreen();

    await pressButtonTwice('Download walk');
    await goBack();
    await pressButton('History');

    expect(getTexts(/^Walk: /)).toEqual(['Walk: Gate']);
  });
});
