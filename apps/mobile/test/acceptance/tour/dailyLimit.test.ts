import { screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/ServiceError';
import {
  listenToSight,
  openHistoryItem,
  openSightSheet,
  planWalk,
  pressButton,
  submitQuestion,
} from '../../support/app/interactions';
import { renderMapScreen, renderTourScreen, restartApp } from '../../support/app/renderApp';
import { SAMPLE_TOWN } from '../../support/app/sampleTown';
import { advanceTime } from '../../support/app/timers';

const HOUR_MS = 3_600_000;
const SPENT_LIMIT = { failure: 'busy', retryAfterMs: 21 * HOUR_MS };

const queryHint = () => screen.queryByText(/available again/);

async function listenWithSpentLimit() {
  const services = await renderMapScreen(SAMPLE_TOWN);
  services.narrationService.setBehavior(SPENT_LIMIT);
  await listenToSight('Gate');
  return services;
}

test('a refused story says when to try again', async () => {
  await listenWithSpentLimit();

  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  expect(queryHint()).toHaveTextContent('Expected to be available again in 21 hours.');
});

test('a refused question says when to try again', async () => {
  const { narrationService } = await renderTourScreen();
  narrationService.setBehavior(SPENT_LIMIT);

  await submitQuestion('Who built it?');

  expect(queryHint()).toHaveTextContent('Expected to be available again in 21 hours.');
});

test('a download says when to try again, although admitted stops end after the refusal', async () => {
  const { narrationService } = await renderMapScreen(SAMPLE_TOWN);
  await planWalk('One way');
  narrationService.setBehavior({ delayMs: 5_000 });
  const { generate } = narrationService;
  jest
    .spyOn(narrationService, 'generate')
    .mockImplementationOnce(generate)
    .mockRejectedValue(new ServiceError('busy', 21 * HOUR_MS));

  await pressButton('Download walk');
  await advanceTime(5_000);

  expect(queryHint()).toHaveTextContent('Expected to be available again in 21 hours.');
});

test('a later launch shows the time that is left', async () => {
  await restartApp(await listenWithSpentLimit(), { elapsedMs: 18 * HOUR_MS });

  await openHistoryItem('Gate');

  expect(queryHint()).toHaveTextContent('Expected to be available again in 3 hours.');
});

test('the hint leaves an open screen once its time has passed', async () => {
  await listenWithSpentLimit();

  jest.setSystemTime(Date.now() + 21 * HOUR_MS);
  await advanceTime(1_000);

  expect(queryHint()).toBeNull();
});

test('the hint goes when the backend accepts a later request', async () => {
  const { narrationService } = await renderTourScreen();
  narrationService.setBehavior(SPENT_LIMIT);
  await submitQuestion('Who built it?');
  narrationService.setBehavior({});

  await submitQuestion('When?');

  expect(queryHint()).toBeNull();
});

test('a refused prefetch does not change the time', async () => {
  const { narrationService } = await restartApp(await listenWithSpentLimit(), { elapsedMs: 22 * HOUR_MS });
  narrationService.setBehavior(SPENT_LIMIT);
  await openSightSheet('Tower');
  await advanceTime(2_000);
  await pressButton('Close');

  await openHistoryItem('Gate');

  expect(narrationService.requests).toHaveLength(1);
  expect(queryHint()).toBeNull();
});

test('a busy walk planner does not show the time of the generation limit', async () => {
  const { walkService } = await restartApp(await listenWithSpentLimit());
  walkService.setBehavior({ failure: 'busy' });

  await planWalk();

  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  expect(queryHint()).toBeNull();
});
