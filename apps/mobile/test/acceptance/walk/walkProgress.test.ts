import { screen } from '@testing-library/react-native';
import { createStopTour } from '../../../dev/fixtures/tours';
import { createSamplePlan, createSquareOutline } from '../../../dev/fixtures/walks';
import { getButton, goBack, pressButton, pressRow } from '../../support/app/interactions';
import { renderWalkScreen, restartApp } from '../../support/app/renderApp';
import { DOWNLOADED_WALK, GATE, PALACE, TOWER } from '../../support/app/sampleTown';
import { flushUpdates } from '../../support/app/timers';
import {
  AT_GATE,
  AT_PALACE,
  AT_TOWER,
  finishAllSpeech,
  moveUser,
  startWalk,
  visitStops,
} from '../../support/app/walkInteractions';

describe('a stop still plays on arrival', () => {
  test('after the app was killed in its first sentence', async () => {
    const killedServices = await startWalk();
    await moveUser(killedServices, AT_GATE);
    const services = await restartApp(killedServices);
    await pressButton('Continue your walk?');

    await moveUser(services, AT_GATE);

    expect(services.speechService.getCurrentText()).toBe('About Gate.');
  });

  test('after the walk was ended in its first sentence', async () => {
    const services = await startWalk();
    await moveUser(services, AT_GATE);
    await pressButton('End walk');
    await pressButton('Start walk');

    await moveUser(services, AT_GATE);

    expect(services.speechService.getCurrentText()).toBe('About Gate.');
  });

  test('after "Play now" was heard to its end at home', async () => {
    const services = await startWalk();
    await moveUser(services, [0, -2_000]);
    await pressButton('Play now: Gate');
    await finishAllSpeech(services);

    await moveUser(services, AT_GATE);

    expect(services.speechService.getCurrentText()).toBe('About Gate.');
  });

  test('once its story is downloaded, if the visitor came first', async () => {
    const services = await startWalk({ tours: DOWNLOADED_WALK.tours.slice(1) });
    await visitStops(services, AT_GATE);

    await pressButton(/^(Download|Retry)/);

    expect(services.speechService.getCurrentText()).toBe('This is a sample story.');
  });

  test.each([
    ['visited', (services) => visitStops(services, AT_GATE, [0, 0])],
    ['skipped', () => pressButton('Skip: Gate')],
  ])('after it was %s and restored', async (_status, settleStop) => {
    const services = await startWalk();
    await settleStop(services);
    await pressButton('Restore Gate');

    await moveUser(services, AT_GATE);

    expect(services.speechService.getCurrentText()).toBe('About Gate.');
  });

  test('after "Start over"', async () => {
    const services = await startWalk();
    await visitStops(services, AT_GATE);
    await pressButton('End walk');
    await pressButton('Start over');

    await moveUser(services, AT_GATE);

    expect(services.speechService.getCurrentText()).toBe('About Gate.');
  });

  test('when the visitor missed it and comes back', async () => {
    const services = await startWalk();
    await visitStops(services, [0, 0], AT_TOWER);

    await moveUser(services, AT_GATE);

    expect(services.speechService.getCurrentText()).toBe('About Gate.');
  });
});

describe('the order of the stops', () => {
  /** The palace's grounds reach from the start to the way between the gate and the tower. */
  const tours = [
    createStopTour(GATE),
    createStopTour(TOWER),
    createStopTour(PALACE, { outline: createSquareOutline([200, 0], 180) }),
  ];

  test('holds for a visitor who starts beside the last stop', async () => {
    const services = await startWalk({ tours });

    await moveUser(services, [0, 0], [10, -40], [0, 50]);

    expect(await finishAllSpeech(services)).toEqual(['Next stop: Gate.']);
  });

  test('holds where the way to the next stop passes a later one', async () => {
    const services = await startWalk({ tours });
    await visitStops(services, AT_GATE);

    await moveUser(services, [100, 200], [300, 190], AT_TOWER);

    expect(await finishAllSpeech(services)).toEqual([
      'About Tower.',
      'Next stop: Palace, 800 metres to the north.',
    ]);
  });

  test('holds while the visitor walks around the previous stop', async () => {
    const outline = createSquareOutline([-100, 200], 20);
    const services = await startWalk({ tours: [...tours.slice(0, 2), createStopTour(PALACE, { outline })] });
    await visitStops(services, [25, 200]);

    await moveUser(services, [-90, 200]);

    expect(services.speechService.getCurrentText()).toBeNull();
  });

  test('gives way to a visitor who has gone ahead', async () => {
    const services = await startWalk();

    await moveUser(services, [0, 0], [300, 100], AT_TOWER);

    expect(await finishAllSpeech(services)).toEqual([
      'About Tower.',
      'Next stop: Palace, 800 metres to the north.',
    ]);
    expect(getButton('1 Gate Skipped')).toBeOnTheScreen();
  });

  test('continues a walk whose stops were visited in another order', async () => {
    const stops = [
      { sight: GATE, status: 'pending' },
      { sight: TOWER, status: 'visited' },
      { sight: PALACE, status: 'pending' },
    ];
    const services = await renderWalkScreen({ walks: [createSamplePlan([], { stops })] });
    await pressButton('Continue walk');

    const texts = await visitStops(services, AT_GATE);

    expect(texts).toEqual(['About Gate.', 'Next stop: Palace, 1 kilometre to the north-east.']);
  });
});

describe('after passing several stops during a call', () => {
  async function passStopsDuringCall() {
    const services = await startWalk();
    await moveUser(services, AT_GATE);
    await flushUpdates(services.audioSessionService.startCall);
    await moveUser(services, AT_TOWER, AT_PALACE);
    await flushUpdates(services.audioSessionService.endCall);
    return services;
  }

  test('only the sight in front of the visitor plays', async () => {
    expect(await finishAllSpeech(await passStopsDuringCall())).toEqual([
      'About Palace.',
      'That was the last stop.',
    ]);
  });

  test('the passed stops are skipped', async () => {
    await passStopsDuringCall();

    expect(screen.getAllByText('Skipped')).toHaveLength(2);
  });
});

test('plays a narration once when the visitor arrives while playing it by hand', async () => {
  const services = await startWalk();
  await pressRow('1 Gate');
  await pressButton('Play');
  await goBack();

  const texts = await visitStops(services, AT_GATE);

  expect(texts).toEqual(['About Gate.', 'Next stop: Tower, 600 metres to the east.']);
});

test('"Skip" and "Play now" name their stop under a playing narration', async () => {
  const services = await startWalk();

  await moveUser(services, AT_GATE);

  expect(getButton('Skip: Tower')).toBeOnTheScreen();
  expect(getButton('Play now: Tower')).toBeOnTheScreen();
});
