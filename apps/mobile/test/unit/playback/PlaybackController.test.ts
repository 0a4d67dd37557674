import { createReadyTour } from '../../../dev/fixtures/tours';
import { flushPromises } from '../../support/flushPromises';
import { finishSpeech, startPlayback } from '../../support/startPlayback';
import { startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

test('the screen locks during a story: it plays on to the end without timers', async () => {
  const { speechService } = await startPlayback();

  finishSpeech(speechService);

  expect(speechService.utterances.map(({ text }) => text)).toEqual([
    'This is sample text.',
    'Look up at the dome.',
    'Its center is open to the sky.',
    'Rain drains through the floor.',
  ]);
});

test("speaks in the tour's language, not that of Settings", async () => {
  const { speechService } = await startPlayback({ language: 'ja', narration: '古い寺です。有名です。' });

  expect(speechService.queue).toMatchObject([{ text: '古い寺です。', language: 'ja' }]);
});

test('does not play a failed tour', async () => {
  const { speechService } = await startPlayback({ status: 'failed' });

  expect(speechService.utterances).toEqual([]);
});

test('playing the tour that is playing does not restart its sentence', async () => {
  const { playbackController, speechService } = await startPlayback();

  playbackController.playTour('tour-1');
  await flushPromises();

  expect(speechService.utterances).toHaveLength(1);
});

test('pause, then play at once: no sentence is skipped or spoken over another', async () => {
  const { playbackController, speechService } = await startPlayback();
  speechService.finishUtterance();

  playbackController.pausePlayback();
  playbackController.playTour('tour-1');
  await flushPromises();

  expect(speechService.queue).toMatchObject([{ text: 'Look up at the dome.' }]);
});

test('a pause before the first utterance prevents it', async () => {
  const { playbackController, speechService } = await startTourRuntime({ tours: [createReadyTour()] });

  playbackController.playTour('tour-1');
  playbackController.pausePlayback();
  await flushPromises();

  expect(speechService.utterances).toEqual([]);
});

test('play on a finished story: it starts from the beginning', async () => {
  const { playbackController, speechService } = await startPlayback();
  finishSpeech(speechService);

  playbackController.playTour('tour-1');
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('This is sample text.');
});

test('plays from the sentence that contains a position', async () => {
  const { playbackController, speechService } = await startPlayback();

  playbackController.playFromPosition('tour-1', 50);
  await flushPromises();

  expect(speechService.queue).toMatchObject([{ text: 'Its center is open to the sky.' }]);
});

test('resumes at the same sentence after the app is killed during playback', async () => {
  const { speechService, storageService } = await startPlayback();
  speechService.finishUtterance();
  const restarted = await startTourRuntime({ storageService });

  restarted.playbackController.playTour('tour-1');
  await flushPromises();

  expect(restarted.speechService.getCurrentText()).toBe('Look up at the dome.');
});

test("advancing a sentence changes only the tour's progress", async () => {
  const { progressStore, speechQueue, speechService, tourStore, writeQueue } = await startPlayback();
  const listener = jest.fn();
  for (const { store } of [speechQueue, tourStore, writeQueue]) store.subscribe(listener);

  speechService.finishUtterance();
  await flushPromises();

  expect(progressStore.getProgress('tour-1').lastPlayedPositionChar).toBe(21);
  expect(listener).not.toHaveBeenCalled();
});

describe('speed', () => {
  test('change speed in mid-sentence: no sentence is skipped or spoken over another', async () => {
    const { playbackController, speechService } = await startPlayback();

    playbackController.setRate('tour-1', 0.75);
    playbackController.setRate('tour-1', 1.25);
    await flushPromises();

    expect(speechService.queue).toMatchObject([{ text: 'This is sample text.', rate: 1.25 }]);
  });

  test("one tour's speed leaves the default for other tours alone", async () => {
    const { playbackController, settingsStore, speechService, tourStore } = await startPlayback();
    tourStore.addTour(createReadyTour({ id: 'tour-2' }));
    settingsStore.updateSettings({ speechRate: 0.75 });

    playbackController.setRate('tour-1', 1.25);
    playbackController.playTour('tour-2');
    await flushPromises();

    expect(speechService.queue).toMatchObject([{ rate: 0.75 }]);
  });

  test('a change while paused does not start speech', async () => {
    const { playbackController, speechService } = await startPlayback();
    playbackController.pausePlayback();

    playbackController.setRate('tour-1', 1.25);
    await flushPromises();

    expect(speechService.queue).toEqual([]);
  });
});
