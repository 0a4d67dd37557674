import { screen } from '@testing-library/react-native';
import { addGridRoute, createSamplePlan } from '../../../dev/fixtures/walks';
import { createOnboardedServices } from '../../support/app/createOnboardedServices';
import { getTextContent, getTexts } from '../../support/app/getTexts';
import { getButton, planWalk, pressButton, pressLink, queryButton } from '../../support/app/interactions';
import { moveMap } from '../../support/app/mapInteractions';
import { renderApp, renderMapScreen, renderWalkScreen } from '../../support/app/renderApp';
import { GATE, PALACE, SAMPLE_TOWN, TOWER } from '../../support/app/sampleTown';
import { startWalk } from '../../support/app/walkInteractions';

/** Returns the stops, and then the suggestions under their heading. */
function getListedNames() {
  return getTexts(/^(Gate|Tower|Palace|Add a sight nearby)$/);
}

function queryWalkMap() {
  return screen.queryAllByTestId('map', { includeHiddenElements: true }).find(({ props }) => props.path);
}

function getDistances() {
  return getTexts(/^About \d+ min, /).map((estimate) => estimate.split(', ')[1]);
}

async function renderPlanScreen(responseFields = {}) {
  const services = await renderMapScreen(SAMPLE_TOWN);
  services.walkService.setResponse(responseFields);
  await planWalk('One way');
  return services;
}

describe('planning', () => {
  test('sends the options and the map center in one request', async () => {
    const { walkService } = await renderMapScreen({ ...SAMPLE_TOWN, settings: { narrationLength: 'short' } });
    await moveMap({ lat: 41.9054, lng: 12.4856 });

    await planWalk('30 min', 'Relaxed', 'One way', 'Avoid stairs', 'Museum');

    expect(walkService.requests).toEqual([
      {
        start: { lat: 41.905, lng: 12.486 },
        durationMinutes: 30,
        pace: 'relaxed',
        isRoundTrip: false,
        shouldAvoidStairs: true,
        interests: ['museum'],
        language: 'en',
        stopDurationSeconds: 120,
      },
    ]);
  });

  test.each([
    ['too-few-sights', /^There are too few sights/],
    ['too-few-matches', /^Fewer than two sights match/],
    ['too-little-time', /^Fewer than two stops fit/],
  ])('says why there is no walk: %s', async (failure, expectedMessage) => {
    await renderPlanScreen({ failure, stops: [], legs: [] });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says that the server is unreachable, and offers no walk', async () => {
    const { walkService } = await renderMapScreen(SAMPLE_TOWN);
    walkService.setBehavior({ failure: 'unreachable' });

    await planWalk();

    expect(screen.getByText(/^Couldn't reach the service/)).toBeOnTheScreen();
    expect(queryButton('Download walk')).toBeNull();
  });
});

describe('a plan', () => {
  test('shows numbered markers on its path', async () => {
    await renderPlanScreen();

    expect(queryWalkMap().children.map(getTextContent)).toEqual(['', '1', '2', '3']);
    expect(queryWalkMap().props.path).toMatchObject({ isDashed: false, points: { length: 9 } });
  });

  test('draws its map only on request where the home screen opens on the list', async () => {
    await renderApp(await createOnboardedServices(SAMPLE_TOWN), { isListDefault: true });
    await planWalk();
    expect(queryWalkMap()).toBeUndefined();

    await pressButton('Map');

    expect(queryWalkMap()).toBeDefined();
  });

  test('shows the routed distance in total and for each leg', async () => {
    await renderPlanScreen();

    expect(getDistances()).toEqual(['1.6 km', '200 m', '600 m', '800 m']);
  });

  test('says when it is estimated, at 1.5 times the straight lines', async () => {
    await renderPlanScreen({ isRouted: false });

    expect(screen.getByText('Times and distances are estimates.')).toBeOnTheScreen();
    expect(getDistances()).toEqual(['2.4 km', '300 m', '900 m', '1.2 km']);
  });

  test('ends a round trip back at the start', async () => {
    await renderMapScreen(SAMPLE_TOWN);

    await planWalk('Round trip');

    expect(screen.getByText('Back to the start')).toBeOnTheScreen();
  });

  test('marks a closed stop', async () => {
    const stops = [GATE, TOWER, PALACE].map((place) => ({
      place,
      arrivalPoint: place,
      isClosedIndefinitely: place === TOWER,
    }));

    await renderPlanScreen({ stops });

    expect(getTexts(/^(Tower|Palace|Closed .*)$/)).toEqual([
      'Tower',
      'Closed until further notice',
      'Palace',
    ]);
  });

  test("opens directions to a stop in the phone's maps app once it runs", async () => {
    const { systemService } = await startWalk();

    await pressLink('Directions to Tower');

    expect(systemService.calls.directions).toMatchObject([{ name: 'Tower' }]);
  });
});

describe('editing', () => {
  test('removes a stop, down to a minimum of two', async () => {
    await renderPlanScreen();

    await pressButton('Remove Tower');

    expect(getListedNames()).toEqual(['Gate', 'Palace', 'Add a sight nearby', 'Tower']);
    expect(queryButton(/^Remove/)).toBeNull();
  });

  test('adds a nearby sight', async () => {
    await renderPlanScreen();
    await pressButton('Remove Tower');

    await pressButton('Add Tower');

    expect(getListedNames()).toEqual(['Gate', 'Tower', 'Palace']);
  });

  test('repeats the new total beside the download button', async () => {
    await renderPlanScreen();

    await pressButton('Remove Tower');

    expect(getDistances()).toEqual(['1.6 km', '200 m', '1.4 km', '1.6 km']);
  });

  test('allows no second edit and no download until the new route has arrived', async () => {
    const { walkService } = await renderPlanScreen();
    walkService.setBehavior({ delayMs: 2_000 });

    await pressButton('Remove Tower');

    expect(getButton('Remove Gate')).toBeDisabled();
    expect(getButton('Planning…')).toBeDisabled();
  });

  test('keeps the plan when an edit fails', async () => {
    const { walkService } = await renderPlanScreen();
    walkService.setBehavior({ failure: 'timeout' });

    await pressButton('Remove Tower');

    expect(screen.getByText(/^Couldn't reach the service/)).toBeOnTheScreen();
    expect(getListedNames()).toEqual(['Gate', 'Tower', 'Palace']);
  });

  test('routes a stored walk again without a removed stop, and keeps its progress', async () => {
    const plan = addGridRoute(createSamplePlan([GATE, TOWER, PALACE]));
    plan.stops[0].status = 'visited';
    await renderWalkScreen({ walks: [plan] });

    await pressButton('Remove Tower');

    expect(getDistances()).toEqual(['1.6 km', '1.4 km']);
    expect(screen.getByText('Visited')).toBeOnTheScreen();
  });
});
