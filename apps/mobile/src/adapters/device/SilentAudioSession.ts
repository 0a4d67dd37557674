import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';
import silence from '../../../assets/silence.wav';
import type { AudioSessionOptions, AudioSessionService } from '../../services/AudioSessionService';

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
  /** `starting` lasts until the player is seen to play, because it also reads as paused while it loads. */
  private status: 'inactive' | 'starting' | 'playing' | 'paused' = 'inactive';
  private options: AudioSessionOptions | null = null;
  private player: AudioPlayer | null = null;
  private isExclusive = true;
  private lockScreenTitle: string | null = null;

  async activateSession(options: AudioSessionOptions): Promise<void> {
    this.options = options;
    if (!this.isRunning()) {
      this.status = 'starting';
      // iOS refuses to start an exclusive session in the background, and shows controls for no other kind.
      this.isExclusive = Platform.OS !== 'ios' || AppState.currentState !== 'background';
    }

    try {
      await setAudioModeAsync({
        ...BASE_AUDIO_MODE,
        interruptionMode: this.isExclusive ? 'doNotMix' : 'duckOthers',
      });
      if (this.isRunning()) this.startPlayer(this.isExclusive ? options.title : null);
    } catch (error) {
      console.warn('The audio session did not start; speech continues without it', error);
    }
  }

  pauseSession(): void {
    // Pausing a player that the system has paused would stop Android from resuming it after a call.
    if (!this.isRunning()) return;
    this.status = 'paused';
    this.player?.pause();
  }

  deactivateSession(): void {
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
    return this.status === 'starting' || this.status === 'playing';
  }

  private startPlayer(lockScreenTitle: string | null): void {
    this.player ??= this.createPlayer();
    this.player.play();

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
    player.addListener('playbackStatusUpdate', () => this.handleStatusUpdate(player));
    return player;
  }

  /** Reads `player` and not the event, whose status can predate the latest `play()` or `pause()`. */
  private handleStatusUpdate(player: AudioPlayer): void {
    const previousStatus = this.status;
    if (!player.paused) {
      this.status = 'playing';
      if (previousStatus === 'paused') this.options?.onPlay();
    } else if (previousStatus === 'playing' && !player.isBuffering) {
      this.status = 'paused';
      this.options?.onPause();
    }
  }
}
