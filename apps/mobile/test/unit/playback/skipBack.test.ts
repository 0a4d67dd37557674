import { flushPromises } from '../../support/flushPromises';
import { finishSpeech, startPlayback } from '../../support/startPlayback';

jest.useFakeTimers();

/** In both, a sentence starts every 20 characters. */
const NARRATIONS = {
  en: 'Look at the façade. '.repeat(30).trim(),
  ja: `${'寺'.repeat(19)}。`.repeat(30),
};

test.each([
  { language: 'en', rate: 1, positionChar: 400, elapsedMs: 0, expected: 160 },
  { language: 'en', rate: 1.25, positionChar: 400, elapsedMs: 0, expected: 100 },
  { language: 'en', rate: 1, positionChar: 400, elapsedMs: 10_000, expected: 320 },
  { language: 'en', rate: 1, positionChar: 400, elapsedMs: 20_000, expected: 400 },
  { language: 'en', rate: 1, positionChar: 40, elapsedMs: 0, expected: 0 },
  { language: 'ja', rate: 1, positionChar: 400, elapsedMs: 0, expected: 300 },
] as const)(
  'in $language at rate $rate, $elapsedMs ms into the sentence at $positionChar, plays from $expected',
  async ({ language, rate, positionChar, elapsedMs, expected }) => {
    const { playbackController, progressStore } = await startPlayback({
      language,
      narration: NARRATIONS[language],
    });
    playbackController.setRate('tour-1', rate);
    playbackController.playFromPosition('tour-1', positionChar);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    playbackController.skipBack('tour-1');
    await flushPromises();

    expect(progressStore.getProgress('tour-1').lastPlayedPositionChar).toBe(expected);
  },
);

test('while paused, moves the position that playback resumes from', async () => {
  const { playbackController, speechService } = await startPlayback();
  speechService.finishUtterance();
  playbackController.pausePlayback();

  playbackController.skipBack('tour-1');
  playbackController.resumePlayback();
  await flushPromises();

  expect(speechService.getCurrentText()).toBe('This is sample text.');
});

test('after the end, moves into the last 15 s without playing', async () => {
  const { playbackController, progressStore, speechService } = await startPlayback({
    narration: NARRATIONS.en,
  });
  finishSpeech(speechService);

  playbackController.skipBack('tour-1');
  await flushPromises();

  expect(progressStore.getProgress('tour-1').lastPlayedPositionChar).toBe(360);
  expect(speechService.queue).toEqual([]);
});
