import { screen } from '@testing-library/react-native';
import {
  addGridRoute,
  createSamplePlan,
  createSightAt,
  createCoordinatesAt,
} from '../../../dev/fixtures/walks';
import { GATE, startRoutedWalk, TURN_TEXT, WELL } from '../../support/app/startRoutedWalk';
import { flushUpdates } from '../../support/app/timers';
import { followPath, moveUser } from '../../support/app/walkInteractions';

describe('off the route', () => {
  test('the visitor hears the way back once', async () => {
    const services = await startRoutedWalk();
    await followPath(services, [0, 0]);

    const texts = await followPath(services, [0, 20], [-200, 20]);

    expect(texts).toEqual(['You have left the route.', 'It is behind you, 120 metres to the east.']);
    expect(screen.getByText('You have left the route. It is 200 m to the east.')).toBeOnTheScreen();
  });

  test('a visitor who has not reached the route yet hears nothing', async () => {
    const services = await startRoutedWalk();

    expect(await followPath(services, [-200, 0], [-80, 0])).toEqual([]);
  });

  test('a visitor who has not reached the route yet sees the way to it', async () => {
    const services = await startRoutedWalk();

    await moveUser(services, [-300, 0]);

    expect(screen.getByText('The route is 300 m to the east.')).toBeOnTheScreen();
  });

  test('a visitor who returns hears on which side the route continues', async () => {
    const services = await startRoutedWalk();
    await followPath(services, [0, 20], [0, 260]);

    expect(await followPath(services, [0, 240], [0, 100], [60, 100])).toEqual([
      'The route continues on your left.',
    ]);
  });

  test('a wrong turn onto another leg gets the warning', async () => {
    const sights = [createSightAt('Gate', [0, 900]), createSightAt('Mill', [900, 900])];
    const services = await startRoutedWalk(addGridRoute(createSamplePlan(sights, { isRoundTrip: true })));

    expect(await followPath(services, [0, 0], [140, 0])).toContain('You have left the route.');
  });

  test('the way back starts where the visitor is after a call', async () => {
    const services = await startRoutedWalk();
    await moveUser(services, [0, 80]);
    await flushUpdates(services.audioSessionService.startCall);
    await followPath(services, [0, 100], [0, 280]);

    await flushUpdates(services.audioSessionService.endCall);

    expect(await followPath(services, [0, 300])).toEqual([
      'You have left the route.',
      'It is behind you, 200 metres to the south.',
    ]);
  });
});

describe('a visitor who walks the route backward', () => {
  test('hears no turn, whose side would be wrong', async () => {
    const services = await startRoutedWalk();

    expect(await followPath(services, [160, 100], [0, 100], [0, 20])).not.toContain(TURN_TEXT);
  });

  test('is told so once', async () => {
    const services = await startRoutedWalk();
    await followPath(services, [160, 100]);

    expect(await followPath(services, [140, 100], [20, 100])).toEqual([
      'You are going the wrong way.',
      'Turn back.',
    ]);
  });

  test('is not sent back on a street that the route uses in both directions', async () => {
    const plan = createSamplePlan([createSightAt('Gate', [0, 2_000]), WELL]);
    const services = await startRoutedWalk(addGridRoute(plan));
    await followPath(services, [0, 500]);

    expect(await followPath(services, [0, 480], [0, 300])).toEqual([]);
  });

  test('hears the side of a sight as they see it', async () => {
    const stops = [
      { sight: GATE, status: 'pending', arrivalPoint: createCoordinatesAt([200, 160]) },
      { sight: WELL, status: 'pending' },
    ];
    const services = await startRoutedWalk(addGridRoute(createSamplePlan([], { stops })));

    expect(await followPath(services, [300, 160], [220, 160])).toContain('On your left, Gate.');
  });
});
