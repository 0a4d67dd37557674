import '../support/native/installNativeMocks';
import fc from 'fast-check';
import { AppState } from 'react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createReadyTour } from '../../dev/fixtures/tours';
import { SilentAudioSession } from '../../src/adapters/device/SilentAudioSession';
import { createRuntime } from '../../src/app/createRuntime';
import { isSpeaking, listItems } from '../../src/state/playback/queueState';
import { createNarrationRequest } from '../../src/state/playback/speechItem';
import { nativeAudio } from '../support/native/nativeAudio';

const TOUR = createReadyTour({ id: 'tour' });
const STOP_TOUR = createReadyTour({ id: 'stop' });
const GUIDANCE = { kind: 'guidance', title: 'Walk', text: 'Go on.', language: 'en' };

const ACTIONS = {
  play: (app) => app.playbackController.playTour('tour'),
  rewrite: (app) => app.tourGenerator.rewriteTour(TOUR),
  ask: (app) => app.followUpGenerator.askQuestion('tour', 'Why?'),
  pause: (app) => app.playbackController.pausePlayback(),
  resume: (app) => app.playbackController.resumePlayback(),
  stop: (app) => app.playbackController.stopPlayback(),
  skipBack: (app) => app.playbackController.skipBack('tour'),
  deleteTour: (app) => app.tourStore.resetTour('tour'),
  startWalk: (app) => app.speechQueue.dispatchEvent({ type: 'walkStart' }),
  endWalk: (app) => app.speechQueue.dispatchEvent({ type: 'walkEnd' }),
  addArrival: (app) => app.speechQueue.addItem({ ...createNarrationRequest(STOP_TOUR), kind: 'arrival' }),
  addTurn: (app) => app.speechQueue.addItem({ ...GUIDANCE, kind: 'turn' }),
  addGuidance: (app) => app.speechQueue.addItem(GUIDANCE),
  expireItems({ speechQueue }) {
    for (const { id, kind } of listItems(speechQueue.store.getState()))
      if (kind === 'arrival' || kind === 'turn') speechQueue.dispatchEvent({ type: 'expire', itemId: id });
  },
  finishUtterance: (app) => app.speechService.getCurrentText() && app.speechService.finishUtterance(),
  failUtterance: (app) => app.speechService.getCurrentText() && app.speechService.failUtterance(),
  failModel: (app) => app.narrationService.setBehavior({ delayMs: 3_000, failure: 'failed' }),
  advanceTime: () => jest.advanceTimersByTimeAsync(5_000),
  startCall: () => !nativeAudio.isInCall && nativeAudio.startCall(),
  endCall: () => nativeAudio.isInCall && nativeAudio.endCall(),
  pauseOnLockScreen: () => nativeAudio.players.at(0)?.setPaused(true),
  playOnLockScreen: () => !nativeAudio.isInCall && nativeAudio.players.at(0)?.setPaused(false),
  lockPhone: () => (AppState.currentState = 'background'),
  unlockPhone: () => (AppState.currentState = 'active'),
};

async function launchApp() {
  jest.clearAllTimers();
  nativeAudio.reset();
  ACTIONS.unlockPhone();
  const services = { ...createFakeServices(), audioSessionService: new SilentAudioSession() };
  services.narrationService.setBehavior({ delayMs: 3_000 });
  const app = { ...createRuntime(services), ...services };
  await jest.advanceTimersByTimeAsync(0);
  await app.initialization;
  for (const tour of [TOUR, STOP_TOUR]) app.tourStore.addTour(tour);
  return app;
}

async function performActions(app, actionNames) {
  for (const actionName of actionNames) {
    await ACTIONS[actionName](app);
    await jest.advanceTimersByTimeAsync(0);
  }
}

/** Lets the call, the generations and all speech end, with no action by the user. */
async function runUntilIdle(app) {
  await performActions(app, ['endCall', 'advanceTime', 'advanceTime']);
  while (app.speechService.getCurrentText()) await performActions(app, ['finishUtterance']);
}

function checkRandomSequences(checkApp) {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { maxLength: 30, size: 'max' });
  return fc.assert(
    fc.asyncProperty(actionNames, async (names) => {
      const app = await launchApp();
      await performActions(app, names);
      await checkApp(app);
    }),
    { seed: 1, numRuns: 200 },
  );
}

describe('after any sequence of taps, arrivals, calls and failures', () => {
  test('nothing is spoken during a call', () =>
    checkRandomSequences(({ speechService }) => {
      expect(speechService.queue.length).toBeLessThanOrEqual(nativeAudio.isInCall ? 0 : 1);
    }));

  test('the controls show "playing" exactly when there is speech', () =>
    checkRandomSequences(async (app) => {
      await performActions(app, ['advanceTime', 'advanceTime']);

      expect(isSpeaking(app.speechQueue.store.getState())).toBe(app.speechService.queue.length > 0);
    }));

  test('other apps get the audio back once speech has ended', () =>
    checkRandomSequences(async (app) => {
      await runUntilIdle(app);

      expect(nativeAudio.players.filter(({ playing }) => playing)).toEqual([]);
    }));

  test('only a pause leaves a new item unspoken', () =>
    checkRandomSequences(async (app) => {
      await runUntilIdle(app);

      const { current, waiting, isPausedBySystem } = app.speechQueue.store.getState();
      fc.pre(!isPausedBySystem && current?.pauseReason !== 'user');
      expect(waiting.filter(({ hasStarted, pauseReason }) => !hasStarted && !pauseReason)).toEqual([]);
    }));

  test('nothing starts by itself after Pause', () =>
    checkRandomSequences(async (app) => {
      await performActions(app, ['resume', 'pause']);
      const utteranceCount = app.speechService.utterances.length;

      await runUntilIdle(app);

      expect(app.speechService.utterances).toHaveLength(utteranceCount);
    }));
});
