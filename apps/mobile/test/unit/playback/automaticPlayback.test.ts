import { createSampleSight } from '../../../dev/fixtures/sights';
import { createAnsweredFollowUp, createReadyTour } from '../../../dev/fixtures/tours';
import type { TourRuntime } from '../../../src/state/createTourRuntime';
import { flushPromises } from '../../support/flushPromises';
import { finishSpeech, startPlayback } from '../../support/startPlayback';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

const FOUNTAIN = createSampleSight({ id: 'osm:n2', name: 'Trevi Fountain' });

describe('narrations', () => {
  test('"Listen" on a reusable tour plays it', async () => {
    const { speechService, tourGenerator } = await startTourRuntime({ tours: [createReadyTour()] });

    tourGenerator.listenToSight(createSampleSight());
    await flushPromises();

    expect(speechService.getCurrentText()).toBe('This is sample text.');
  });

  test.each([1_000, 9_000])(
    'only the tour requested last plays when an earlier one takes %i ms',
    async (delayMs) => {
      const { audioSessionService, narrationService, speechService, tourGenerator } =
        await startTourRuntime();
      narrationService.setBehavior({ delayMs });
      tourGenerator.listenToSight(createSampleSight());
      await flushPromises();

      narrationService.setBehavior({ delayMs: 5_000 });
      tourGenerator.listenToSight(FOUNTAIN);
      await jest.advanceTimersByTimeAsync(10_000);

      expect(audioSessionService.getTitle()).toBe('Trevi Fountain');
      expect(speechService.utterances).toHaveLength(1);
    },
  );

  test('a tour that becomes ready does not interrupt one that the user played since', async () => {
    const { playbackController, speechService, tourGenerator } = await startTourRuntime({
      tours: [createReadyTour()],
    });
    tourGenerator.listenToSight(FOUNTAIN);

    playbackController.playTour('tour-1');
    await flushPromises();

    expect(speechService.utterances).toMatchObject([{ text: 'This is sample text.' }]);
  });
});

describe('an answer arrives while the story plays', () => {
  async function receiveAnswerDuringSecondSentence() {
    const runtime = await startPlayback();
    runtime.speechService.finishUtterance();
    runtime.followUpGenerator.askQuestion('tour-1', 'Why?');
    await flushPromises();
    return runtime;
  }

  test('the answer is read instead of the story', async () => {
    const { speechService } = await receiveAnswerDuringSecondSentence();

    expect(speechService.queue).toMatchObject([{ text: 'This is a sample answer.' }]);
  });

  test('the story stays paused after the answer', async () => {
    const { audioSessionService, speechService } = await receiveAnswerDuringSecondSentence();

    finishSpeech(speechService);

    expect(audioSessionService.getStatus()).toBe('paused');
  });

  test('the story keeps its position', async () => {
    const { playbackController, speechService } = await receiveAnswerDuringSecondSentence();
    finishSpeech(speechService);

    playbackController.resumePlayback();
    await flushPromises();

    expect(speechService.getCurrentText()).toBe('Look up at the dome.');
  });

  test('an answer that a call interrupts continues after the call', async () => {
    const { audioSessionService, speechService } = await receiveAnswerDuringSecondSentence();
    speechService.finishUtterance();

    audioSessionService.emitPause();
    audioSessionService.emitPlay();
    await flushPromises();

    expect(speechService.getCurrentText()).toBe('A real one replies to your question.');
  });
});

test.each<[string, (runtime: TourRuntime) => unknown]>([
  ['a narration', ({ tourGenerator }) => tourGenerator.listenToSight(FOUNTAIN)],
  ['an answer', ({ followUpGenerator }) => followUpGenerator.askQuestion('tour-1', 'Why?')],
])('%s that arrives after a call has paused the story is not spoken', async (_name, startRequest) => {
  const runtime = await startPlayback();
  startRequest(runtime);

  runtime.audioSessionService.emitPause();
  await flushPromises();

  expect(runtime.speechService.queue).toEqual([]);
});

test('an answer does not interrupt another tour that the user played since', async () => {
  const { followUpGenerator, playbackController, speechService, tourStore } = await startPlayback();
  tourStore.addTour(createReadyTour({ id: 'tour-2' }));
  followUpGenerator.askQuestion('tour-1', 'Why?');

  playbackController.playTour('tour-2');
  await flushPromises();

  expect(speechService.queue).toMatchObject([{ text: 'This is sample text.' }]);
});

test('an answer is read although the user replayed an earlier one while waiting', async () => {
  const { followUpGenerator, playbackController, speechService } = await startPlayback({
    followUps: [createAnsweredFollowUp({ answer: 'Hadrian did.' })],
  });
  followUpGenerator.askQuestion('tour-1', 'Why?');

  playbackController.playAnswer('tour-1', 'follow-up-1');
  await flushPromises();

  expect(speechService.queue).toMatchObject([{ text: 'This is a sample answer.' }]);
});

test('the player is idle after an answer about a finished narration', async () => {
  const { audioSessionService, followUpGenerator, speechService } = await startPlayback();
  finishSpeech(speechService);
  followUpGenerator.askQuestion('tour-1', 'Why?');
  await flushPromises();

  finishSpeech(speechService);

  expect(audioSessionService.getStatus()).toBe('inactive');
});

test('a turn is spoken between two sentences, and repeats neither', async () => {
  const { speechQueue, speechService } = await startPlayback();

  speechQueue.addItem({ kind: 'turn', title: 'Walk', text: 'Turn left.', language: 'en' });
  speechService.finishUtterance();
  await flushPromises();
  speechService.finishUtterance();
  await flushPromises();

  expect(speechService.utterances.map(({ text }) => text)).toEqual([
    'This is sample text.',
    'Turn left.',
    'Look up at the dome.',
  ]);
});
