export interface AudioSessionOptions {
  /** Shown on the lock screen. */
  title: string;
  /** The system paused playback: a call, unplugged headphones or the lock screen's pause button. */
  onPause: () => void;
  /** The system resumed playback, as with the lock screen's play button. */
  onPlay: () => void;
}

/** Holds audio focus for speech, which by itself ignores calls, headphones and the lock screen. */
export interface AudioSessionService {
  /** Starts or resumes the session. Never rejects, because speech works without a session. */
  activateSession: (options: AudioSessionOptions) => Promise<void>;
  /** Keeps the lock screen controls, showing "paused". Does not call `onPause`. */
  pauseSession: () => void;
  /** Removes the lock screen controls and returns audio focus to other apps. */
  deactivateSession: () => void;
}
