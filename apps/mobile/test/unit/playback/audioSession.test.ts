import { createReadyTour } from '../../../dev/fixtures/tours';
import { finishSpeech, startPlayback } from '../../support/startPlayback';
import { flushPromises, startTourRuntime } from '../../support/startTourRuntime';

jest.useFakeTimers();

test("shows the sight's name on the lock screen", async () => {
  const { audioSessionService } = await startPlayback();

  expect(audioSessionService.getTitle()).toBe('Pantheon');
});

test("the iPhone's silent switch is on: speech waits for the audio session that makes it audible", async () => {
  const { audioSessionService, narrationPlayer, speechService } = await startTourRuntime({
    tours: [createReadyTour()],
  });
  jest
    .spyOn(audioSessionService, 'activate')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  narrationPlayer.playTour('tour-1');

  await jest.advanceTimersByTimeAsync(99);
  expect(speechService.getCurrentText()).toBeNull();

  await jest.advanceTimersByTimeAsync(1);
  expect(speechService.getCurrentText()).toBe('This is sample text.');
});

test('a call arrives, or the headphones are unplugged: it pauses and does not continue', async () => {
  const { audioSessionService, narrationPlayer, speechService } = await startPlayback();

  audioSessionService.emitPause();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(narrationPlayer.store.getState().status).toBe('paused');
  expect(speechService.queue).toEqual([]);
});

test("the lock screen's play button resumes at the paused sentence", async () => {
  const { audioSessionService, narrationPlayer, speechService } = await startPlayback();
  speechService.finishUtterance();
  narrationPlayer.pausePlayback();

  audioSessionService.emitPlay();
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('Look up at the dome.');
});

test('releases the session when the narration ends', async () => {
  const { audioSessionService, speechService } = await startPlayback();

  finishSpeech(speechService);

  expect(audioSessionService.getStatus()).toBe('inactive');
});

test('keeps the session when a subscriber starts an announcement as the narration ends', async () => {
  const { audioSessionService, narrationPlayer, speechService } = await startPlayback();
  const deactivate = jest.spyOn(audioSessionService, 'deactivate');
  narrationPlayer.store.subscribe(({ status }) => {
    if (status === 'ended')
      narrationPlayer.playAnnouncement({ title: 'Walk', text: 'Next stop.', language: 'en' });
  });

  finishSpeech(speechService);
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('Next stop.');
  expect(deactivate).not.toHaveBeenCalled();
});

test('is idle after an announcement', async () => {
  const { narrationPlayer, speechService } = await startTourRuntime();
  narrationPlayer.playAnnouncement({ title: 'Walk', text: 'Next stop.', language: 'en' });
  await flushPromises();

  speechService.finishUtterance();

  expect(narrationPlayer.store.getState().status).toBe('idle');
});
