import { isTourItem, type SpeechItem } from './speechItem';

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

/** Whether `item` is the current one, or one that it interrupted. */
export function isLoaded(state: QueueState, item: SpeechItem): boolean {
  return item === state.current || item.hasStarted;
}

export function listLoadedItems(state: QueueState): SpeechItem[] {
  return listItems(state).filter((item) => isLoaded(state, item));
}

/** Returns the narration or answer that the controls refer to, also while a turn interrupts it. */
export function findControlledItem(state: QueueState): SpeechItem | undefined {
  return listLoadedItems(state).find(isTourItem);
}

export function findPreparingItem({ waiting }: QueueState): SpeechItem | undefined {
  return waiting.find(({ text }) => text === null);
}

export function findItem(state: QueueState, itemId: number): SpeechItem | undefined {
  return listItems(state).find(({ id }) => id === itemId);
}

export function updateItem(
  state: QueueState,
  itemId: number | undefined,
  changes: Partial<SpeechItem>,
): QueueState {
  const applyChanges = (item: SpeechItem): SpeechItem =>
    item.id === itemId ? { ...item, ...changes } : item;
  return {
    ...state,
    current: state.current && applyChanges(state.current),
    waiting: state.waiting.map(applyChanges),
  };
}

export function filterItems(state: QueueState, isKept: (item: SpeechItem) => boolean): QueueState {
  const { current, waiting } = state;
  return { ...state, current: current && isKept(current) ? current : null, waiting: waiting.filter(isKept) };
}

export function appendItem(state: QueueState, item: SpeechItem): QueueState {
  return { ...state, waiting: [...state.waiting, item] };
}
