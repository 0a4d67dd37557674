import { screen } from '@testing-library/react-native';
import { createStopTour } from '../../../dev/fixtures/tours';
import {
  addGridRoute,
  createSamplePlan,
  createSightAt,
  createCoordinatesAt,
} from '../../../dev/fixtures/walks';
import { openHistoryItem, pressButton } from '../../support/app/interactions';
import { restartApp } from '../../support/app/renderApp';
import { finishAllSpeech, followPath, moveUser, startWalk } from '../../support/app/walkInteractions';

// The path runs north to [0, 100], east to the gate, north to [200, 160], and east past the well to the tower.
const GATE = createSightAt('Gate', [200, 100]);
const WELL = createSightAt('Well', [400, 160]);
const TOWER = createSightAt('Tower', [480, 240]);
const STOPS = [
  { sight: GATE, status: 'pending' },
  { sight: WELL, status: 'pending' },
  { sight: TOWER, status: 'pending', arrivalPoint: createCoordinatesAt([480, 160]) },
];
const TURN_TEXT = 'Turn right onto Sample Street.';

async function startRoutedWalk(plan = addGridRoute(createSamplePlan([], { stops: STOPS }))) {
  const services = await startWalk({
    walks: [plan],
    tours: [
      createStopTour(GATE, { narration: 'It is old. It is tall.' }),
      createStopTour(WELL),
      createStopTour(TOWER),
    ],
  });
  await finishAllSpeech(services);
  return services;
}

describe('a turn', () => {
  test('is said once, shortly before it, also offline after a restart', async () => {
    const services = await restartApp(await startRoutedWalk(), { isOnline: false });
    await openHistoryItem('Walk: Gate');
    await pressButton('Continue walk');
    expect(await followPath(services, [0, 0], [0, 60])).not.toContain(TURN_TEXT);

    expect(await followPath(services, [0, 80], [0, 60], [0, 100], [60, 100])).toEqual([TURN_TEXT]);
  });

  test('is shown with its distance', async () => {
    const services = await startRoutedWalk();

    await moveUser(services, [0, 20]);

    expect(screen.getByText('In 80 m')).toBeOnTheScreen();
    expect(screen.getByText(TURN_TEXT)).toBeOnTheScreen();
  });

  test('is said between two sentences of a story', async () => {
    const services = await startRoutedWalk();

    await moveUser(services, [200, 100], [200, 120], [200, 140]);

    expect((await finishAllSpeech(services)).slice(0, 3)).toEqual(['It is old.', TURN_TEXT, 'It is tall.']);
  });

  test('is dropped when it is passed before the sentence ends', async () => {
    const services = await startRoutedWalk();

    await moveUser(services, [200, 100], [200, 120], [200, 140], [210, 160], [230, 160]);

    expect(await finishAllSpeech(services)).not.toContain(TURN_TEXT);
  });

  test("on leaving a stop waits for the end of that stop's story", async () => {
    const plan = addGridRoute(createSamplePlan([GATE, WELL]));
    plan.route.legs[1].turns.unshift({
      ...createCoordinatesAt([200, 100]),
      turnDirection: 'left',
      sightName: 'Gate',
      streetName: null,
    });
    const services = await startRoutedWalk(plan);

    const texts = await followPath(services, [200, 100]);

    expect(texts.slice(0, 3)).toEqual(['It is old.', 'It is tall.', 'At Gate, turn left.']);
  });
});

test('a stop plays at its arrival point, after the side of its sight', async () => {
  const services = await startRoutedWalk();
  await pressButton('Skip: Gate');
  await followPath(services, [400, 160]);

  const texts = await followPath(services, [420, 160], [460, 160]);

  expect(texts).toEqual(['On your left, Tower.', 'About Tower.', 'That was the last stop.']);
});

test('a stop close behind an unreachable one plays', async () => {
  const services = await startRoutedWalk();
  await pressButton('Skip: Gate');

  const texts = await followPath(services, [340, 160], [360, 115], [440, 115], [460, 160], [480, 160]);

  expect(texts.filter((text) => text.startsWith('About'))).toEqual(['About Tower.']);
});

describe('off the route', () => {
  test('the visitor hears the way back once', async () => {
    const services = await startRoutedWalk();

    const texts = await followPath(services, [0, 20], [-200, 20]);

    expect(texts).toEqual(['You have left the route.', 'It is behind you, 120 metres to the east.']);
    expect(screen.getByText('You have left the route. It is 200 m to the east.')).toBeOnTheScreen();
  });

  test('a visitor who has not reached the route yet hears nothing', async () => {
    const services = await startRoutedWalk();

    expect(await followPath(services, [-200, 0], [-80, 0])).toEqual([]);
  });
});

test('muted directions are shown but not spoken', async () => {
  const services = await startRoutedWalk();

  await pressButton('Mute directions');

  expect(await followPath(services, [0, 60], [0, 240])).toEqual([]);
  expect(screen.getByText(/^You have left the route/)).toBeOnTheScreen();
});

test('a round trip leads back to its start', async () => {
  const plan = createSamplePlan([GATE, WELL], { isRoundTrip: true, start: createCoordinatesAt([280, 80]) });
  const services = await startRoutedWalk(addGridRoute(plan));
  await pressButton('Skip: Gate');
  await followPath(services, [400, 160]);

  const texts = await followPath(services, [400, 140], [400, 80], [280, 80]);

  expect(texts).toEqual([TURN_TEXT, 'You are back at the start.']);
  expect(services.locationService.isTracking()).toBe(false);
});
