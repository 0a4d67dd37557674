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

  play() {
    const isExclusive = nativeAudio.mode.interruptionMode === 'doNotMix';
    const isRefusedByIos = Platform.OS === 'ios' && isExclusive && AppState.currentState === 'background';
    if (nativeAudio.isFocusAvailable && !isRefusedByIos) this.setPaused(false);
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
    if (this.resumesAfterCall) this.setPaused(false);
  }
}

/** Imitates AudioModule.swift and AudioModule.kt of expo-audio. */
class NativeAudio extends NativeModuleMock {
  AudioPlayer = NativeAudioPlayer;
  AudioRecorder = jest.fn();
  /** The players that have not been released. */
  players: NativeAudioPlayer[] = [];
  mode = DEFAULT_MODE;
  isFocusAvailable = true;
  setAudioModeAsync = jest.fn();

  reset() {
    this.players = [];
    this.mode = DEFAULT_MODE;
    this.isFocusAvailable = true;
    this.setAudioModeAsync.mockReset().mockImplementation(async (mode) => {
      this.mode = { ...DEFAULT_MODE, ...mode };
    });
  }
}

export const nativeAudio = new NativeAudio();
