import { screen } from '@testing-library/react-native';
import {
  addGridRoute,
  createSamplePlan,
  createSightAt,
  createCoordinatesAt,
} from '../../../dev/fixtures/walks';
import { openHistoryItem, pressButton } from '../../support/app/interactions';
import { restartApp } from '../../support/app/renderApp';
import { GATE, startRoutedWalk, TURN_TEXT, WELL } from '../../support/app/startRoutedWalk';
import { finishAllSpeech, followPath, moveUser } from '../../support/app/walkInteractions';

test('a visitor at the start hears which way to set off', async () => {
  const services = await startRoutedWalk();

  expect(await followPath(services, [0, 0])).toEqual(['Head to the north.']);
});

test('a visitor who starts on the second leg is not sent away from the first stop', async () => {
  const stops = [createSightAt('Gate', [0, 100]), createSightAt('Mill', [0, 400])].map((sight) => ({
    sight,
    status: 'pending',
  }));
  const services = await startRoutedWalk(addGridRoute(createSamplePlan([], { stops })));

  expect(await followPath(services, [0, 160])).toEqual([]);
  expect(screen.getByText(/^The route is .+ to the south/)).toBeOnTheScreen();
});

test('the distance to the next stop is measured along the path', async () => {
  const services = await startRoutedWalk();

  expect(await followPath(services, [200, 100])).toContain('Next stop: Well, in 260 metres.');
});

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
    await followPath(services, [160, 100]);

    await moveUser(services, [200, 100], [200, 120], [200, 140]);

    expect((await finishAllSpeech(services)).slice(0, 3)).toEqual(['It is old.', TURN_TEXT, 'It is tall.']);
  });

  test('is dropped when it is passed before the sentence ends', async () => {
    const services = await startRoutedWalk();

    await moveUser(services, [200, 100], [200, 120], [200, 140], [210, 160], [230, 160]);

    expect(await finishAllSpeech(services)).not.toContain(TURN_TEXT);
  });
});

describe('the turn out of a stop', () => {
  function createPlanWithTurnAtGate() {
    const plan = addGridRoute(createSamplePlan([GATE, WELL]));
    plan.route.legs[1].turns.unshift({
      ...createCoordinatesAt([200, 100]),
      turnDirection: 'left',
      sightName: 'Gate',
      streetName: null,
    });
    return plan;
  }

  test('waits for the end of the story while the visitor stands short of the corner', async () => {
    const services = await startRoutedWalk(createPlanWithTurnAtGate());
    await followPath(services, [160, 100]);

    const texts = await followPath(services, [175, 100]);

    expect(texts.slice(1, 4)).toEqual(['It is old.', 'It is tall.', 'At Gate, turn left.']);
  });

  test('is said during the story to a visitor who walks on', async () => {
    const services = await startRoutedWalk(createPlanWithTurnAtGate());

    await moveUser(services, [175, 100], [190, 100]);

    const texts = await finishAllSpeech(services);
    expect(texts.slice(0, texts.indexOf('It is tall.'))).toContain('At Gate, turn left.');
  });

  test('is followed by the side of the route when the story ends at the corner', async () => {
    const services = await startRoutedWalk(createPlanWithTurnAtGate());

    await moveUser(services, [175, 100], [200, 100]);

    expect((await finishAllSpeech(services)).slice(-3, -1)).toEqual([
      'It is tall.',
      'The route continues on your left.',
    ]);
  });
});

describe('skipping a stop in a dead end', () => {
  // The path runs north to the gate, back to [0, 160], and east to the well.
  const FAR_GATE = createSightAt('Gate', [0, 400]);
  const PLAN = addGridRoute(createSamplePlan([FAR_GATE, WELL]));

  test('leads past its entrance', async () => {
    const services = await startRoutedWalk(PLAN);
    await followPath(services, [0, 0]);

    await pressButton('Skip: Gate');

    expect(await followPath(services, [0, 20], [0, 160], [200, 160])).toEqual([
      'Next stop: Well, in 540 metres.',
      'Turn right.',
    ]);
  });

  test('sends a visitor who is in it back', async () => {
    const services = await startRoutedWalk(PLAN);
    await followPath(services, [0, 0], [0, 260]);

    await pressButton('Skip: Gate');

    expect((await finishAllSpeech(services))[0]).toBe('Turn back.');
  });

  test('is undone by restoring the stop', async () => {
    const services = await startRoutedWalk(PLAN);
    await pressButton('Skip: Gate');

    await pressButton('Restore Gate');

    expect(await followPath(services, [0, 0], [0, 340])).toEqual(['Next stop: Gate.', 'Head to the north.']);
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
