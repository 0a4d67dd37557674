import { delay } from 'es-toolkit';
import { createReadyTour } from '../../../dev/fixtures/tours';
import { flushPromises } from '../../support/flushPromises';
import { startPlayback } from '../../support/startPlayback';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

async function playWithoutVoice() {
  const runtime = await startTourRuntime({ tours: [createReadyTour()] });
  runtime.speechService.setVoiceLanguages([]);
  runtime.playbackController.playTour('tour-1');
  await flushPromises();
  return runtime;
}

test('a missing voice gives reading mode, with no speech or audio session', async () => {
  const { audioSessionService, speechService, voiceStore } = await playWithoutVoice();

  expect(voiceStore.store.getState()).toEqual({ en: false });
  expect(speechService.utterances).toEqual([]);
  expect(audioSessionService.getStatus()).toBe('inactive');
});

test('installing the voice ends reading mode at the next play', async () => {
  const { playbackController, speechService, voiceStore } = await playWithoutVoice();
  speechService.setVoiceLanguages(['en']);

  playbackController.playTour('tour-1');
  await flushPromises();

  expect(voiceStore.store.getState()).toEqual({ en: true });
});

test('the voice list is empty at launch and full a second later: speech works, with no reading mode', async () => {
  const { playbackController, speechService, voiceStore } = await startTourRuntime({
    tours: [createReadyTour()],
  });
  jest.spyOn(speechService, 'hasVoice').mockImplementation(() => delay(1_000).then(() => true));
  playbackController.playTour('tour-1');

  await jest.advanceTimersByTimeAsync(999);
  expect(voiceStore.store.getState()).toEqual({});

  await jest.advanceTimersByTimeAsync(1);
  expect(speechService.getCurrentText()).toBe('This is sample text.');
});

test('play after an engine error repeats the sentence and clears the error', async () => {
  const { playbackController, speechQueue, speechService } = await startPlayback();
  speechService.finishUtterance();
  speechService.failUtterance();

  playbackController.playTour('tour-1');
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('Look up at the dome.');
  expect(speechQueue.store.getState().current.pauseReason).toBeNull();
});
