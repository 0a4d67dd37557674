import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import silence from '../../../assets/silence.wav';
import type { AudioSessionOptions, AudioSessionService } from '../../services/AudioSessionService';

const START_RETRY_INTERVAL_MS = 2_000;

/** `setAudioModeAsync` resets every field that it is not given. */
const BASE_AUDIO_MODE: Omit<AudioMode, 'interruptionMode'> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

/** Hides the progress bar and the seek buttons, which would refer to the silent file. */
const LOCK_SCREEN_OPTIONS = { isLiveStream: true, showSeekBackward: false, showSeekForward: false };

/**
 * Loops a silent file during speech. The system pauses and resumes that player for calls, headphones and
 * lock screen buttons, none of which expo-speech observes, and keeps the app running while it plays.
 */
export class SilentAudioSession implements AudioSessionService {
  /**
   * `starting` lasts until the player is seen to play, which is the only sign of audio focus.
   * `refused`: it has not started in time, as during a call, and `onPause` has been called.
   */
  private status: 'inactive' | 'starting' | 'refused' | 'playing' | 'paused' = 'inactive';
  private options: AudioSessionOptions | null = null;
  private player: AudioPlayer | null = null;
  private isExclusive = true;
  private lockScreenTitle: string | null = null;
  private resolveActivation: (() => void) | null = null;
  private retryTimer: ReturnType<typeof setInterval> | undefined;

  activateSession(options: AudioSessionOptions): Promise<void> {
    this.options = options;
    if (this.status !== 'playing') {
      this.status = 'starting';
      clearInterval(this.retryTimer);
      this.retryTimer = setInterval(() => this.retryStart(), START_RETRY_INTERVAL_MS);
    }
    return new Promise((resolve) => {
      this.resolveActivation = resolve;
      void this.startSession();
    });
  }

  /** Leaves a player that the system has paused, because Android would no longer resume it after a call. */
  pauseSession(): void {
    if (this.status === 'playing') {
      this.status = 'paused';
      this.player?.pause();
    } else if (this.isRunning()) {
      // After a call, iOS restarts each player that the call interrupted, even one that was paused meanwhile.
      this.deactivateSession();
    }
  }

  deactivateSession(): void {
    clearInterval(this.retryTimer);
    this.player?.removeAllListeners('playbackStatusUpdate');
    // On iOS only pause() returns the session to other apps. release() removes the lock screen controls.
    this.player?.pause();
    this.player?.release();
    this.status = 'inactive';
    this.options = null;
    this.player = null;
    this.lockScreenTitle = null;
  }

  private isRunning(): boolean {
    return this.status !== 'inactive' && this.status !== 'paused';
  }

  private async startSession(): Promise<void> {
    if (this.status !== 'playing') {
      // iOS refuses to start an exclusive session in the background, and shows controls for no other kind.
      this.isExclusive = Platform.OS !== 'ios' || AppState.currentState !== 'background';
    }
    try {
      await setInterruptionMode(this.isExclusive ? 'doNotMix' : 'duckOthers');
      if (this.isRunning()) this.startPlayer();
      if (this.status === 'playing') this.resolveActivation?.();
    } catch (error) {
      this.continueWithoutSession(error);
    }
  }

  /** Android starts the player by itself after a call, also while timers are suspended. iOS must be asked again. */
  private retryStart(): void {
    const previousStatus = this.status;
    this.status = 'refused';
    void this.startSession();
    if (previousStatus === 'starting') this.options?.onPause();
  }

  /** A broken session must not silence the app. During a call, though, an error is one more refusal. */
  private continueWithoutSession(error: unknown): void {
    if (this.status === 'refused') return;
    console.warn('The audio session did not start; speech continues without it', error);
    clearInterval(this.retryTimer);
    this.resolveActivation?.();
  }

  private startPlayer(): void {
    this.player ??= this.createPlayer();
    this.player.play();

    const lockScreenTitle = this.isExclusive && this.options ? this.options.title : null;
    // Android rebuilds its media notification on every call.
    if (lockScreenTitle === this.lockScreenTitle) return;
    if (lockScreenTitle === null) {
      this.player.clearLockScreenControls();
    } else {
      this.player.setActiveForLockScreen(true, { title: lockScreenTitle }, LOCK_SCREEN_OPTIONS);
    }
    this.lockScreenTitle = lockScreenTitle;
  }

  private createPlayer(): AudioPlayer {
    const player = createAudioPlayer(silence);
    player.loop = true;
    player.addListener('playbackStatusUpdate', ({ error }) => {
      // This reads `player` and not the event, whose status can predate the latest play() or pause().
      if (error) this.continueWithoutSession(error);
      else if (player.playing) this.handlePlaying();
      else if (player.paused && !player.isBuffering) this.handlePaused();
    });
    return player;
  }

  private handlePlaying(): void {
    const previousStatus = this.status;
    clearInterval(this.retryTimer);
    this.status = 'playing';
    this.resolveActivation?.();
    if (previousStatus === 'paused' || previousStatus === 'refused') this.options?.onPlay();
  }

  private handlePaused(): void {
    if (this.status !== 'playing') return;
    this.status = 'paused';
    // After a call, expo-audio on iOS restarts the player in every mode but duckOthers.
    if (!this.isExclusive) setInterruptionMode('mixWithOthers').catch(console.warn);
    this.options?.onPause();
  }
}

function setInterruptionMode(interruptionMode: AudioMode['interruptionMode']): Promise<void> {
  return setAudioModeAsync({ ...BASE_AUDIO_MODE, interruptionMode });
}
