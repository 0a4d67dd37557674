export interface AudioSessionOptions {
  /** Shown on the lock screen. */
  title: string;
  /** The system paused playback: a call, unplugged headphones or the lock screen's pause button. */
  onPause: () => void;
  /** The system resumed playback, after a call or for the lock screen's play button. */
  onPlay: () => void;
}

/** Holds audio focus for speech, which by itself ignores calls, headphones and the lock screen. */
export interface AudioSessionService {
  /**
   * Starts or resumes the session, and resolves once it has audio focus: during a call, only afterwards. It can stay
   * pending when a later method call overtakes it. Never rejects, because speech works without a session.
   */
  activateSession: (options: AudioSessionOptions) => Promise<void>;
  /** Keeps the lock screen controls of a session that has started, showing "paused". Does not call `onPause`. */
  pauseSession: () => void;
  /** Removes the lock screen controls and returns audio focus to other apps. */
  deactivateSession: () => void;
}
