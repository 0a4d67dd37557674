import { createAnsweredFollowUp, createReadyTour } from '../../../dev/fixtures/tours';
import { completeFollowUp, failFollowUp, restartFollowUp } from '../../../src/domain/followUp';
import { completeTour, failTour, restartTour } from '../../../src/domain/tour';

test.each([
  ['generating', { onResponse: 'ready', onFailure: 'failed', onRetry: 'generating' }],
  ['ready', { onResponse: 'ready', onFailure: 'ready', onRetry: 'ready' }],
  ['failed', { onResponse: 'failed', onFailure: 'failed', onRetry: 'generating' }],
] as const)('a %s tour has the transitions %j', (status, expected) => {
  const tour = createReadyTour({ status });

  expect({
    onResponse: completeTour(tour, { narration: 'Look up.', details: null }).status,
    onFailure: failTour(tour, 'other').status,
    onRetry: restartTour(tour).status,
  }).toEqual(expected);
});

test.each([
  ['pending', { onResponse: 'answered', onFailure: 'failed', onRetry: 'pending' }],
  ['answered', { onResponse: 'answered', onFailure: 'answered', onRetry: 'answered' }],
  ['failed', { onResponse: 'failed', onFailure: 'failed', onRetry: 'pending' }],
] as const)('a follow-up that is %s has the transitions %j', (status, expected) => {
  const followUp = createAnsweredFollowUp({ status });

  expect({
    onResponse: completeFollowUp(followUp, 'Hadrian.').status,
    onFailure: failFollowUp(followUp, 'other').status,
    onRetry: restartFollowUp(followUp).status,
  }).toEqual(expected);
});
