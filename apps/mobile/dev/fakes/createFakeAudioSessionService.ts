import type { AudioSessionOptions, AudioSessionService } from '../../src/services/AudioSessionService';

/** `interrupted`: paused or refused because of a call, and resumed when it ends. */
type SessionStatus = 'inactive' | 'playing' | 'paused' | 'interrupted';

export interface FakeAudioSessionService extends AudioSessionService {
  getStatus: () => SessionStatus;
  getTitle: () => string | null;
  /** Unplugged headphones or the lock screen's pause button. Ignored unless the session is playing. */
  emitPause: () => void;
  /** The lock screen's play button. Ignored unless the session is paused. */
  emitPlay: () => void;
  /** Takes audio focus until `endCall`. */
  startCall: () => void;
  endCall: () => void;
}

export function createFakeAudioSessionService(): FakeAudioSessionService {
  let status: SessionStatus = 'inactive';
  let session: AudioSessionOptions | null = null;
  let isInCall = false;
  let resolveActivation: (() => void) | null = null;

  function pauseFromSystem(pausedStatus: SessionStatus): void {
    if (status !== 'playing') return;
    status = pausedStatus;
    session?.onPause();
  }

  function resumeFromSystem(pausedStatus: SessionStatus): void {
    if (status !== pausedStatus) return;
    status = 'playing';
    resolveActivation?.();
    session?.onPlay();
  }

  return {
    getStatus: () => status,
    getTitle: () => session?.title ?? null,
    emitPause: () => pauseFromSystem('paused'),
    emitPlay: () => resumeFromSystem('paused'),
    startCall() {
      isInCall = true;
      pauseFromSystem('interrupted');
    },
    endCall() {
      isInCall = false;
      resumeFromSystem('interrupted');
    },
    activateSession(options) {
      status = 'playing';
      session = options;
      if (!isInCall) return Promise.resolve();
      pauseFromSystem('interrupted');
      return new Promise((resolve) => (resolveActivation = resolve));
    },
    pauseSession() {
      if (status === 'playing') status = 'paused';
    },
    deactivateSession() {
      status = 'inactive';
      session = null;
    },
  };
}
