import { screen } from '@testing-library/react-native';
import { activateApp } from '../../support/app/appActivation';
import { getTexts } from '../../support/app/getTexts';
import {
  finishSentences,
  getButton,
  goBack,
  openHistoryItem,
  performAccessibilityAction,
  planWalk,
  pressButton,
} from '../../support/app/interactions';
import { renderMapScreen, restartApp } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { flushUpdates } from '../../support/app/timers';
import {
  AT_GATE,
  AT_PALACE,
  AT_TOWER,
  moveUser,
  startWalk,
  visitStops,
} from '../../support/app/walkInteractions';

test('plans a walk, downloads it, goes offline, restarts, and plays each stop on arrival', async () => {
  const onlineServices = await renderMapScreen(SAMPLE_TOWN);
  jest
    .spyOn(onlineServices.narrationService, 'generate')
    .mockImplementation(async ({ user }) => ({ text: `This is the ${/Name: (.+)/.exec(user)?.[1]}.` }));
  await planWalk('One way');
  await pressButton('Download walk');

  const services = await restartApp(onlineServices, { isOnline: false });
  await openHistoryItem('Walk: Gate');
  await pressButton('Start walk');
  await visitStops(services, AT_GATE, AT_TOWER, AT_PALACE);

  expect(services.speechService.utterances.map(({ text }) => text)).toEqual([
    'Next stop: Gate.',
    'Head to the east.',
    'This is the Gate.',
    'Next stop: Tower, in 600 metres.',
    'This is the Tower.',
    'Next stop: Palace, in 800 metres.',
    'This is the Palace.',
    'That was the last stop.',
  ]);
  expect(services.systemService.calls.vibrationCount).toBe(3);
  expect(services.locationService.isTracking()).toBe(false);
});

test('shows the next stop with its distance and compass direction', async () => {
  const services = await startWalk();

  await moveUser(services, [100, 100]);

  expect(screen.getByText('Next stop').parent).toHaveAccessibleName('Next stop Gate 141 m to the north-west');
});

test('shows an arrival during a narration, and plays that stop afterwards', async () => {
  const services = await startWalk();
  await moveUser(services, [0, 200]);

  await moveUser(services, [600, 200]);
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  expect(services.speechService.getCurrentText()).toBe('About Gate.');

  await finishSentences(services.speechService, 1);
  expect(services.speechService.getCurrentText()).toBe('About Tower.');
});

test('"Skip" marks the stop as skipped, and names the next one', async () => {
  const { speechService } = await startWalk();

  await pressButton('Skip: Gate');

  expect(getButton('1 Gate Skipped')).toBeOnTheScreen();
  expect(speechService.getCurrentText()).toBe('Next stop: Tower.');
});

test('opens the text of the stop that is playing', async () => {
  await startWalk();
  await pressButton('Play now: Gate');

  await pressButton('Read: Gate');

  expect(screen.getByText('About Gate.')).toBeOnTheScreen();
});

test('plays a stop while another screen is open, which links back to the walk', async () => {
  const services = await startWalk();
  await goBack();

  await moveUser(services, [0, 200]);
  expect(services.speechService.getCurrentText()).toBe('About Gate.');

  await pressButton('Walk in progress');
  expect(getButton('End walk')).toBeOnTheScreen();
});

test('stays silent on arrival after unplugged headphones, until Play is pressed', async () => {
  const services = await startWalk();
  await flushUpdates(services.audioSessionService.emitPause);

  await moveUser(services, [0, 200]);
  expect(services.speechService.getCurrentText()).toBeNull();

  await pressButton('Play');
  expect(services.speechService.getCurrentText()).toBe('About Gate.');
});

test('continues with its progress after a restart', async () => {
  const services = await startWalk();
  await moveUser(services, [0, 200]);
  await finishSentences(services.speechService, 1);

  const { speechService } = await restartApp(services);
  await pressButton('History');
  await pressButton(/Stops done: 1 of 3$/);
  await pressButton('Continue walk');

  expect(speechService.getCurrentText()).toBe('Next stop: Tower.');
});

test('asks to keep the screen on where background location is unavailable', async () => {
  await startWalk({ location: { trackingMode: 'foreground' } });

  expect(screen.getByText(/^Keep the app open and the screen on/)).toBeOnTheScreen();
});

describe('without precise location', () => {
  test.each([
    { location: { permission: 'blocked' }, expectedReason: /^Without access to your location/ },
    { location: { permission: 'approximate' }, expectedReason: /^With only your approximate location/ },
    { location: { isEnabled: false }, expectedReason: /^Location is switched off/ },
  ])('says why with $location, and "Play now" plays the stop', async ({ location, expectedReason }) => {
    const { speechService } = await startWalk({ location });
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();

    await pressButton('Play now: Gate');

    expect(speechService.getCurrentText()).toBe('About Gate.');
  });

  test('plays on arrival after the user grants permission in system settings', async () => {
    const services = await startWalk({ location: { permission: 'approximate' } });
    services.locationService.setState({ permission: 'precise' });
    await activateApp();

    await moveUser(services, [0, 200]);

    expect(services.speechService.getCurrentText()).toBe('About Gate.');
  });
});

describe('location updates', () => {
  test('stop on "End walk"', async () => {
    const { locationService } = await startWalk();
    expect(locationService.isTracking()).toBe(true);

    await pressButton('End walk');

    expect(locationService.isTracking()).toBe(false);
  });

  test('stop when the walk is deleted from History', async () => {
    const { locationService } = await startWalk();
    await goBack();

    await performAccessibilityAction(getButton(/^Walk: Gate/), 'delete');

    expect(getTexts(/^Walk/)).toEqual([]);
    expect(locationService.isTracking()).toBe(false);
  });

  test('stop on "Delete all data"', async () => {
    const { locationService } = await startWalk();
    await goBack();
    await goBack();

    await pressButton('Settings');
    await pressButton('Delete all data');

    expect(locationService.isTracking()).toBe(false);
  });
});
