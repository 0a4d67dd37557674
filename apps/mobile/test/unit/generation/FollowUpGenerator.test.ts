import { createAnsweredFollowUp, createReadyTour } from '../../../dev/fixtures/tours';
import type { Tour } from '../../../src/domain/tour';
import { flushPromises } from '../../support/flushPromises';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const FAILED_FOLLOW_UP = createAnsweredFollowUp({ status: 'failed', failure: 'other', answer: null });

async function startWithTour(overrides: Partial<Tour> = {}) {
  const runtime = await startTourRuntime({ tours: [createReadyTour(overrides)] });
  return { ...runtime, getFollowUps: () => runtime.tourStore.getTour('tour-1')?.followUps };
}

test('adds the trimmed question as pending', async () => {
  const { followUpGenerator, getFollowUps } = await startWithTour();

  expect(followUpGenerator.askQuestion('tour-1', '  Who built it? ')).toBe('sent');
  expect(getFollowUps()).toMatchObject([{ question: 'Who built it?', status: 'pending' }]);
});

test('stores the answer as plain text', async () => {
  const { followUpGenerator, getFollowUps, narrationService } = await startWithTour();
  narrationService.setText('**Hadrian** did.');

  followUpGenerator.askQuestion('tour-1', 'Who built it?');
  await flushPromises();

  expect(getFollowUps()).toMatchObject([{ answer: 'Hadrian did.', status: 'answered' }]);
});

test('Send is tapped twice: one request, one record', async () => {
  const { followUpGenerator, getFollowUps, narrationService } = await startWithTour();

  followUpGenerator.askQuestion('tour-1', 'Who built it?');
  followUpGenerator.askQuestion('tour-1', 'Who built it?');
  await flushPromises();

  expect(narrationService.requests).toHaveLength(1);
  expect(getFollowUps()).toHaveLength(1);
});

test('rejects a blank question', async () => {
  const { followUpGenerator } = await startWithTour();

  expect(followUpGenerator.askQuestion('tour-1', '  ')).toBe('rejected');
});

test('rejects a question about a tour that is not ready', async () => {
  const { followUpGenerator } = await startWithTour({ status: 'failed' });

  expect(followUpGenerator.askQuestion('tour-1', 'Why?')).toBe('rejected');
});

test('adds no question while offline', async () => {
  const { followUpGenerator, getFollowUps, networkService } = await startWithTour();
  networkService.setOnline(false);

  expect(followUpGenerator.askQuestion('tour-1', 'Why?')).toBe('offline');
  expect(getFollowUps()).toEqual([]);
});

test.each([
  ['a busy service', { failure: 'busy' }, 'busy'],
  ['30 s without a response', { delayMs: Infinity }, 'other'],
] as const)('%s fails the question and keeps its text', async (_name, behavior, failure) => {
  const { followUpGenerator, getFollowUps, narrationService } = await startWithTour();
  narrationService.setBehavior(behavior);

  followUpGenerator.askQuestion('tour-1', 'Why?');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getFollowUps()).toMatchObject([{ question: 'Why?', status: 'failed', failure }]);
});

test('Retry answers a failed question in the same record', async () => {
  const { followUpGenerator, getFollowUps } = await startWithTour({ followUps: [FAILED_FOLLOW_UP] });

  followUpGenerator.retryFollowUp('tour-1', 'follow-up-1');
  await flushPromises();

  expect(getFollowUps()).toMatchObject([{ id: 'follow-up-1', status: 'answered', failure: null }]);
});

test('Retry is rejected while another question is pending', async () => {
  const { followUpGenerator } = await startWithTour({ followUps: [FAILED_FOLLOW_UP] });
  followUpGenerator.askQuestion('tour-1', 'When?');

  expect(followUpGenerator.retryFollowUp('tour-1', 'follow-up-1')).toBe('rejected');
});

test.each([
  ['the sentence being read', 9, 'It is old.'],
  ['the last sentence of a finished narration', 28, 'Walk in.'],
])('sends %s with the question', async (_name, lastPlayedPositionChar, expected) => {
  const { followUpGenerator, narrationService, progressStore } = await startWithTour({
    narration: 'Look up. It is old. Walk in.',
  });
  progressStore.updateProgress('tour-1', { lastPlayedPositionChar });

  followUpGenerator.askQuestion('tour-1', 'Explain that part again');
  await flushPromises();

  expect(narrationService.requests[0].user).toContain(`<current_sentence>\n${expected}\n</current_sentence>`);
});
