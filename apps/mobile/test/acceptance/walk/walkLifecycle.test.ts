import { screen } from '@testing-library/react-native';
import { createSamplePlan } from '../../../dev/fixtures/walks';
import { activateApp } from '../../support/app/appActivation';
import {
  getButton,
  goBack,
  pressButton,
  pressLink,
  pressRow,
  queryButton,
} from '../../support/app/interactions';
import { restartApp } from '../../support/app/renderApp';
import { DOWNLOADED_WALK, PALACE, TOWER } from '../../support/app/sampleTown';
import {
  AT_GATE,
  AT_PALACE,
  AT_TOWER,
  moveUser,
  startWalk,
  visitStops,
} from '../../support/app/walkInteractions';

function advanceClock(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

describe('an abandoned walk', () => {
  test('stops tracking 50 km away', async () => {
    const services = await startWalk();
    await visitStops(services, AT_GATE, AT_TOWER);

    await moveUser(services, [50_000, 0]);

    expect(services.locationService.isTracking()).toBe(false);
    expect(screen.getByText(/^This walk is paused/)).toBeOnTheScreen();
  });

  test.each([
    ['fix', (services) => moveUser(services, [0, 10])],
    ['app activation', activateApp],
  ])('stops tracking at the next %s after two hours without a stop', async (_trigger, emitTrigger) => {
    const services = await startWalk();
    advanceClock(120);

    await emitTrigger(services);

    expect(services.locationService.isTracking()).toBe(false);
  });

  test('is not one that has taken three hours with a stop in between', async () => {
    const services = await startWalk();
    advanceClock(90);
    await visitStops(services, AT_GATE);
    advanceClock(90);

    await activateApp();

    expect(services.locationService.isTracking()).toBe(true);
  });

  test('can be continued', async () => {
    const services = await startWalk();
    await visitStops(services, AT_GATE, [50_000, 0]);

    await pressButton('Continue walk');
    await moveUser(services, AT_TOWER);

    expect(services.speechService.getCurrentText()).toBe('About Tower.');
  });
});

describe('after a restart', () => {
  test('offers to continue a walk that was running, without tracking meanwhile', async () => {
    const { locationService } = await restartApp(await startWalk());

    expect(getButton('Continue your walk?')).toBeOnTheScreen();
    expect(locationService.isTracking()).toBe(false);
  });

  test('does not repeat an offer that was declined', async () => {
    const services = await restartApp(await startWalk());
    await pressButton('End walk');

    await restartApp(services);

    expect(queryButton('Continue your walk?')).toBeNull();
  });

  test('does not offer a completed walk', async () => {
    const services = await startWalk();
    await visitStops(services, AT_GATE, AT_TOWER, AT_PALACE);

    await restartApp(services);

    expect(queryButton('Continue your walk?')).toBeNull();
  });
});

test.each([
  { isConfirmed: true, expectedText: 'Next stop: Palace.' },
  { isConfirmed: false, expectedText: 'Next stop: Gate.' },
])(
  'asks before a second walk, and follows the answer $isConfirmed',
  async ({ isConfirmed, expectedText }) => {
    const { speechService, systemService } = await startWalk({
      walks: [...DOWNLOADED_WALK.walks, createSamplePlan([PALACE, TOWER])],
    });
    systemService.setConfirmationResult(isConfirmed);
    await goBack();
    await pressRow('Walk: Palace');

    await pressButton('Start walk');

    expect(systemService.calls.confirmations).toMatchObject([{ title: 'End your current walk?' }]);
    expect(speechService.getCurrentText()).toBe(expectedText);
  },
);

describe('a completed walk', () => {
  async function completeWalk() {
    const services = await startWalk();
    await visitStops(services, AT_GATE, AT_TOWER);
    await pressButton('Skip: Palace');
    return services;
  }

  test('closes with the visited stops and the way back', async () => {
    await completeWalk();

    expect(screen.getByText('Walk complete').parent).toHaveAccessibleName(
      'Stops visited: 2 of 3 Walk complete Your starting point is 632 m to the west.',
    );
  });

  test('links to its summary from the screen that was open at its end', async () => {
    const services = await startWalk();
    await goBack();
    await visitStops(services, AT_GATE, AT_TOWER, AT_PALACE);

    await pressButton('Walk complete');

    expect(screen.getByText('Your starting point is 1.2 km to the south-west.')).toBeOnTheScreen();
  });

  test('leaves no bar once its summary was seen', async () => {
    await completeWalk();

    await goBack();

    expect(queryButton('Walk complete')).toBeNull();
  });

  test('opens directions to its start', async () => {
    const { systemService } = await completeWalk();

    await pressLink('Directions to Starting point');

    expect(systemService.calls.directions).toMatchObject([{ lat: 41.9, lng: 12.48 }]);
  });
});
