import type { AudioSessionOptions, AudioSessionService } from '../../src/services/AudioSessionService';

type SessionStatus = 'inactive' | 'playing' | 'paused';

export interface FakeAudioSessionService extends AudioSessionService {
  getStatus: () => SessionStatus;
  getTitle: () => string | null;
  /** A call, unplugged headphones or the lock screen's pause button. Ignored unless the session is playing. */
  emitPause: () => void;
  /** The lock screen's play button. Ignored unless the session is paused. */
  emitPlay: () => void;
}

export function createFakeAudioSessionService(): FakeAudioSessionService {
  let status: SessionStatus = 'inactive';
  let session: AudioSessionOptions | null = null;

  return {
    getStatus: () => status,
    getTitle: () => session?.title ?? null,
    emitPause() {
      if (status !== 'playing') return;
      status = 'paused';
      session?.onPause();
    },
    emitPlay() {
      if (status !== 'paused') return;
      status = 'playing';
      session?.onPlay();
    },
    activateSession(options) {
      status = 'playing';
      session = options;
      return Promise.resolve();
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
