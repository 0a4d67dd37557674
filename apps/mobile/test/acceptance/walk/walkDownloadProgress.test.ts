import { screen } from '@testing-library/react-native';
import { createStopTour } from '../../../dev/fixtures/tours';
import { ServiceError } from '../../../src/services/ServiceError';
import { activateApp } from '../../support/app/appActivation';
import { getTexts } from '../../support/app/getTexts';
import { getButton, goBack, planWalk, pressButton, pressButtonTwice } from '../../support/app/interactions';
import { renderMapScreen, restartApp } from '../../support/app/renderApp';
import { GATE, SAMPLE_TOWN, TOWER } from '../../support/app/sampleTown';
import { advanceTime, flushUpdates } from '../../support/app/timers';

async function renderPlanScreen(options = {}) {
  const services = await renderMapScreen({ ...SAMPLE_TOWN, ...options });
  await planWalk('One way');
  return services;
}

describe('with one stop already stored', () => {
  async function downloadOtherStops(behavior = {}) {
    const services = await renderPlanScreen({ tours: [createStopTour(GATE)] });
    services.narrationService.setBehavior(behavior);
    await pressButton('Download walk');
    return services;
  }

  test('counts it in the progress', async () => {
    await downloadOtherStops({ delayMs: 5_000 });

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Downloaded: 1 of 3');
  });

  test('generates only the others', async () => {
    const { narrationService } = await downloadOtherStops();

    expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
    expect(narrationService.requests).toHaveLength(2);
  });

  test('saves the photos of the others', async () => {
    const { photoFileService } = await downloadOtherStops();

    expect(photoFileService.files.size).toBe(2);
  });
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

  expect(systemService.calls.confirmations).toMatchObject([{ title: 'No offline voice for this language' }]);
  expect(narrationService.requests).toEqual([]);
});

test('creates one walk when pressed twice', async () => {
  await renderPlanScreen();

  await pressButtonTwice('Download walk');
  await goBack();
  await pressButton('History');

  expect(getTexts(/^Walk: /)).toEqual(['Walk: Gate to Palace']);
});

describe('a download in progress', () => {
  async function startSlowDownload() {
    const services = await renderPlanScreen();
    services.narrationService.setBehavior({ delayMs: 5_000 });
    await pressButton('Download walk');
    return services;
  }

  test('keeps the screen on until it ends', async () => {
    const { systemService } = await startSlowDownload();
    expect(systemService.isScreenKeptOn()).toBe(true);

    await advanceTime(5_000);

    expect(systemService.isScreenKeptOn()).toBe(false);
  });

  test('continues when the network is back', async () => {
    const { networkService } = await startSlowDownload();
    await flushUpdates(() => networkService.setOnline(false));
    await advanceTime(600_000);
    expect(screen.getByText('The download will continue by itself.')).toBeOnTheScreen();

    await flushUpdates(() => networkService.setOnline(true));
    await advanceTime(5_000);

    expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
  });

  test.each([
    ['shortly after a lost connection', 0, () => advanceTime(10_000)],
    ['when the phone is unlocked', 600_000, activateApp],
  ])('continues %s', async (_description, outageDurationMs, triggerRetry) => {
    const { narrationService } = await renderPlanScreen();
    narrationService.setBehavior({ failure: 'unreachable' });
    await pressButton('Download walk');
    await advanceTime(outageDurationMs);
    narrationService.setBehavior({});

    await triggerRetry();

    expect(screen.getByText('Downloaded. This walk works offline.')).toBeOnTheScreen();
  });

  test.each([
    ['continues after a kill', true, /Downloaded: 3 of 3 Stops done/],
    [
      'is marked in History after a kill, while offline',
      false,
      /Downloaded: 0 of 3 Not ready for offline use/,
    ],
  ])('%s', async (_description, isOnline, expectedName) => {
    await restartApp(await startSlowDownload(), { isOnline });

    await pressButton('History');

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test('stays cancelled after a restart', async () => {
    const services = await startSlowDownload();
    await pressButton('Cancel download');

    const { narrationService } = await restartApp(services);

    expect(narrationService.requests).toEqual([]);
  });
});
