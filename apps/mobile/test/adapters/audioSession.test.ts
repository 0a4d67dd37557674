import '../support/native/installNativeMocks';
import { Platform } from 'react-native';
import { SilentAudioSession } from '../../src/adapters/device/SilentAudioSession';
import { setAppState } from '../support/native/appState';
import { nativeAudio } from '../support/native/nativeAudio';
import { flushNativeEvents } from '../support/native/NativeModuleMock';

function createSession() {
  return {
    session: new SilentAudioSession(),
    options: { title: 'Pantheon', onPause: jest.fn(), onPlay: jest.fn() },
  };
}

async function activateSession() {
  const { session, options } = createSession();
  await session.activateSession(options);
  await flushNativeEvents();
  return { session, options, player: nativeAudio.players[0] };
}

test('stays audible with the silent switch on and the screen locked', async () => {
  await activateSession();

  expect(nativeAudio.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
});

test('loops a player that shows the title on the lock screen', async () => {
  await activateSession();

  expect(nativeAudio.players).toMatchObject([{ loop: true, paused: false, lockScreenTitle: 'Pantheon' }]);
});

test('reports a pause when the headphones are unplugged', async () => {
  const { options, player } = await activateSession();

  player.setPaused(true);
  await flushNativeEvents();

  expect(options.onPause).toHaveBeenCalledTimes(1);
});

test('resumes after a call', async () => {
  const { options, player } = await activateSession();
  player.startCall();
  await flushNativeEvents();

  player.endCall();
  await flushNativeEvents();

  expect(options.onPlay).toHaveBeenCalledTimes(1);
});

test("keeps the controls after the lock screen's play button", async () => {
  const { session, options, player } = await activateSession();
  session.pauseSession();
  setAppState('background');

  player.setPaused(false);
  await flushNativeEvents();
  await session.activateSession(options);

  expect(options.onPlay).toHaveBeenCalledTimes(1);
  expect(player.lockScreenTitle).toBe('Pantheon');
});

test('does not report its own pause and play as those of the system', async () => {
  const { session, options } = await activateSession();

  session.pauseSession();
  await session.activateSession(options);
  session.pauseSession();
  await flushNativeEvents();

  expect(options.onPause).not.toHaveBeenCalled();
  expect(options.onPlay).not.toHaveBeenCalled();
});

test('ignores a status event that predates its pause', async () => {
  const { session, options, player } = await activateSession();

  player.sendEvent('playbackStatusUpdate', { playing: true });
  session.pauseSession();
  await flushNativeEvents();

  expect(options.onPlay).not.toHaveBeenCalled();
});

test('does not report buffering as a pause', async () => {
  const { options, player } = await activateSession();

  player.isBuffering = true;
  player.setPaused(true);
  await flushNativeEvents();

  expect(options.onPause).not.toHaveBeenCalled();
});

test('reports a pause when audio focus stays refused', async () => {
  nativeAudio.startCall();
  const { session, options } = createSession();

  session.activateSession(options);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(options.onPause).toHaveBeenCalledTimes(1);
});

test('resolves when the silent file cannot be played', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(nativeAudio.AudioPlayer.prototype, 'play').mockImplementationOnce(function () {
    this.sendEvent('playbackStatusUpdate', { error: 'Source error' });
  });
  const { session, options } = createSession();

  await expect(session.activateSession(options)).resolves.toBeUndefined();
});

test('starts in the background, on iOS without lock screen controls', async () => {
  setAppState('background');

  const { player } = await activateSession();

  expect(player).toMatchObject({
    paused: false,
    lockScreenTitle: Platform.select({ ios: null, android: 'Pantheon' }),
  });
});

test('keeps the controls when the next item follows in the background', async () => {
  const { session, options } = await activateSession();
  setAppState('background');

  await session.activateSession({ ...options, title: 'Trevi Fountain' });

  expect(nativeAudio.players).toMatchObject([{ paused: false, lockScreenTitle: 'Trevi Fountain' }]);
});

test('releases the player on deactivate', async () => {
  const { session } = await activateSession();

  session.deactivateSession();

  expect(nativeAudio.players).toEqual([]);
});

test.each(['pauseSession', 'deactivateSession'])(
  'starts no player when %s overtakes activate',
  async (methodName) => {
    const { session, options } = createSession();

    session.activateSession(options);
    session[methodName]();
    await flushNativeEvents();

    expect(nativeAudio.players).toEqual([]);
  },
);

test('resolves when the system rejects the audio mode', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  nativeAudio.setAudioModeAsync.mockRejectedValue(new Error('Session activation failed'));
  const { session, options } = createSession();

  await expect(session.activateSession(options)).resolves.toBeUndefined();
});
