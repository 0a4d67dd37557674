import type { SpeechItem } from './speechItem';

/** Does not change when a sentence advances: `SentencePlayer` has the positions. */
export interface QueueState {
  /** The item that is being spoken or is paused. */
  current: SpeechItem | null;
  /** Interrupted items, latest first, and then the others in the order in which they were added. */
  waiting: readonly SpeechItem[];
  /** Paused from outside the app: by a call, lost headphones or the lock screen. */
  isPausedBySystem: boolean;
  isWalkRunning: boolean;
}

export const EMPTY_QUEUE: QueueState = {
  current: null,
  waiting: [],
  isPausedBySystem: false,
  isWalkRunning: false,
};

export function listItems({ current, waiting }: QueueState): readonly SpeechItem[] {
  return current ? [current, ...waiting] : waiting;
}

export function isSpeaking({ current, isPausedBySystem }: QueueState): boolean {
  return current?.pauseReason === null && !isPausedBySystem;
}

/** Returns the current item and those that it interrupted. */
export function listLoadedItems(state: QueueState): SpeechItem[] {
  return listItems(state).filter((item) => item === state.current || item.hasStarted);
}

/** Returns the narration or answer that the controls refer to, also while a turn interrupts it. */
export function findControlledItem(state: QueueState): SpeechItem | undefined {
  return listLoadedItems(state).find(({ tourId }) => tourId !== undefined);
}

export function findPreparingItem({ waiting }: QueueState): SpeechItem | undefined {
  return waiting.find(({ text }) => text === null);
}
