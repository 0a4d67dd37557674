import { createSampleSight } from '../../../dev/fixtures/sights';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { flushPromises } from '../../support/flushPromises';
import { finishSpeech, startPlayback } from '../../support/startPlayback';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

test("shows the sight's name on the lock screen", async () => {
  const { audioSessionService } = await startPlayback();

  expect(audioSessionService.getTitle()).toBe('Pantheon');
});

test("the iPhone's silent switch is on: speech waits for the audio session that makes it audible", async () => {
  const { audioSessionService, playbackController, speechService } = await startTourRuntime({
    tours: [createReadyTour()],
  });
  jest
    .spyOn(audioSessionService, 'activateSession')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  playbackController.playTour('tour-1');

  await jest.advanceTimersByTimeAsync(99);
  expect(speechService.getCurrentText()).toBeNull();

  await jest.advanceTimersByTimeAsync(1);
  expect(speechService.getCurrentText()).toBe('This is sample text.');
});

test('a call arrives, or the headphones are unplugged: it pauses and does not continue', async () => {
  const { audioSessionService, speechService } = await startPlayback();

  audioSessionService.emitPause();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(speechService.queue).toEqual([]);
});

test("the lock screen's play button resumes at the paused sentence", async () => {
  const { audioSessionService, playbackController, speechService } = await startPlayback();
  speechService.finishUtterance();
  playbackController.pausePlayback();

  audioSessionService.emitPlay();
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('Look up at the dome.');
});

test('releases the session when the narration ends', async () => {
  const { audioSessionService, speechService } = await startPlayback();

  finishSpeech(speechService);

  expect(audioSessionService.getStatus()).toBe('inactive');
});

test('keeps the session when a listener adds an item as the narration ends', async () => {
  const { audioSessionService, speechQueue, speechService } = await startPlayback();
  const deactivate = jest.spyOn(audioSessionService, 'deactivateSession');
  speechQueue.subscribeToEnds(() =>
    speechQueue.addItem({ kind: 'guidance', title: 'Walk', text: 'Next stop.', language: 'en' }),
  );

  finishSpeech(speechService);
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('Next stop.');
  expect(deactivate).not.toHaveBeenCalled();
});

describe('while a request takes 5 s', () => {
  async function requestNarration(behavior = {}) {
    const runtime = await startTourRuntime();
    runtime.narrationService.setBehavior({ delayMs: 5_000, ...behavior });
    runtime.tourGenerator.listenToSight(createSampleSight());
    await flushPromises();
    return runtime;
  }

  async function requestAnswerDuringNarration(behavior = {}) {
    const runtime = await startPlayback();
    runtime.narrationService.setBehavior({ delayMs: 5_000, ...behavior });
    runtime.followUpGenerator.askQuestion('tour-1', 'Why?');
    await flushPromises();
    return runtime;
  }

  test('the session runs from "Listen", so that a locked iPhone does not suspend the app', async () => {
    const { audioSessionService } = await requestNarration();

    expect(audioSessionService.getStatus()).toBe('playing');
  });

  test('a failed narration releases the session once the failure is spoken', async () => {
    const { audioSessionService, speechService } = await requestNarration({ failure: 'failed' });
    await jest.advanceTimersByTimeAsync(5_000);

    finishSpeech(speechService);

    expect(audioSessionService.getStatus()).toBe('inactive');
  });

  test('deleting the tour releases the session', async () => {
    const { audioSessionService, tourStore } = await requestNarration();

    tourStore.clearTours();

    expect(audioSessionService.getStatus()).toBe('inactive');
  });

  test('unplugging the headphones keeps the narration from starting through the speaker', async () => {
    const { audioSessionService, speechService } = await requestNarration();

    audioSessionService.emitPause();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(speechService.utterances).toEqual([]);
  });

  test("reading mode leaves other apps' audio playing", async () => {
    const { audioSessionService, speechService, tourGenerator, voiceStore } = await startTourRuntime();
    speechService.setVoiceLanguages([]);
    await voiceStore.checkVoice('en');

    tourGenerator.listenToSight(createSampleSight());

    expect(audioSessionService.getStatus()).toBe('inactive');
  });

  test('a question does not interrupt the narration', async () => {
    const { speechService } = await requestAnswerDuringNarration();

    expect(speechService.queue).toMatchObject([{ text: 'This is sample text.' }]);
  });

  test('the session outlasts a narration that ends before the answer arrives', async () => {
    const { audioSessionService, speechService } = await requestAnswerDuringNarration();

    finishSpeech(speechService);

    expect(audioSessionService.getStatus()).toBe('playing');
  });

  test('a failed answer pauses the session of a paused narration', async () => {
    const { audioSessionService, playbackController } = await requestAnswerDuringNarration({
      failure: 'failed',
    });
    playbackController.pausePlayback();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(audioSessionService.getStatus()).toBe('paused');
  });
});
