import { AppState, Platform } from 'react-native';
import { NativeModuleMock } from './NativeModuleMock';

const DEFAULT_MODE = {
  interruptionMode: 'mixWithOthers',
  playsInSilentMode: Platform.OS === 'android',
  shouldPlayInBackground: false,
};

class NativeAudioPlayer extends NativeModuleMock {
  loop = false;
  paused = true;
  isBuffering = false;
  lockScreenTitle = null;
  private resumesAfterCall = false;

  constructor() {
    super();
    nativeAudio.players.push(this);
    this.setPaused(true);
  }

  get playing() {
    return !this.paused;
  }

  play() {
    const isExclusive = nativeAudio.mode.interruptionMode === 'doNotMix';
    const isRefusedByIos = Platform.OS === 'ios' && isExclusive && AppState.currentState === 'background';
    // Android delays the focus request until the call ends. iOS only logs the failure.
    if (nativeAudio.isInCall) this.resumesAfterCall ||= Platform.OS === 'android';
    else if (!isRefusedByIos) this.setPaused(false);
  }

  pause() {
    if (Platform.OS === 'android') this.resumesAfterCall = false;
    this.setPaused(true);
  }

  setActiveForLockScreen(isActive, { title }) {
    this.lockScreenTitle = isActive ? title : null;
  }

  clearLockScreenControls() {
    this.lockScreenTitle = null;
  }

  release() {
    nativeAudio.players = nativeAudio.players.filter((player) => player !== this);
  }

  /** Also what the system does for the lock screen buttons and for unplugged headphones. */
  setPaused(paused: boolean) {
    this.paused = paused;
    this.sendEvent('playbackStatusUpdate', { playing: !paused });
  }

  startCall() {
    this.resumesAfterCall = !this.paused;
    this.setPaused(true);
  }

  endCall() {
    // With duckOthers, iOS restores the volume and leaves the player as the system paused it.
    const isDucking = Platform.OS === 'ios' && nativeAudio.mode.interruptionMode === 'duckOthers';
    if (this.resumesAfterCall && !isDucking) this.setPaused(false);
  }
}

/** Imitates AudioModule.swift and AudioModule.kt of expo-audio. */
class NativeAudio extends NativeModuleMock {
  AudioPlayer = NativeAudioPlayer;
  AudioRecorder = jest.fn();
  /** The players that have not been released. */
  players: NativeAudioPlayer[] = [];
  mode = DEFAULT_MODE;
  isInCall = false;
  setAudioModeAsync = jest.fn();

  reset() {
    this.players = [];
    this.mode = DEFAULT_MODE;
    this.isInCall = false;
    this.setAudioModeAsync.mockReset().mockImplementation(async (mode) => {
      this.mode = { ...DEFAULT_MODE, ...mode };
    });
  }

  startCall() {
    this.isInCall = true;
    for (const player of this.players) player.startCall();
  }

  endCall() {
    this.isInCall = false;
    for (const player of this.players) player.endCall();
  }
}

export const nativeAudio = new NativeAudio();
