import {
  appendItem,
  filterItems,
  findControlledItem,
  findItem,
  isLoaded,
  listItems,
  type QueueState,
  updateItem,
} from './queueState';
import { isTourItem, isUrgent, isUserRequest, type SpeechItem, type SpeechOutcome } from './speechItem';

export type QueueEvent =
  | { type: 'add'; item: SpeechItem }
  | { type: 'textReady'; itemId: number; text: string }
  | { type: 'end'; itemId: number; outcome: SpeechOutcome }
  /** `play`: the user plays an item that is in the queue. `expire`: its turn is passed or its sight is left. */
  | { type: 'play' | 'expire'; itemId: number }
  | { type: 'pause' | 'resume' | 'stop' }
  | { type: 'systemPause' | 'systemResume' }
  | { type: 'sentenceStart' | 'speechError' }
  | { type: 'walkStart' | 'walkEnd' };

export interface SpeechEnd {
  item: SpeechItem;
  outcome: SpeechOutcome;
}

/** The rules of the speech queue. Returns the next state, and how each item that left the queue ended. */
export function applyQueueEvent(
  state: QueueState,
  event: QueueEvent,
): { state: QueueState; ends: SpeechEnd[] } {
  const nextState = advanceQueue(dropExpiredItems(applyRule(state, event)));
  const ends = listItems(state)
    .filter((item) => !findItem(nextState, item.id))
    .map((item) => ({ item, outcome: getOutcome(item, event) }));
  return { state: nextState, ends };
}

function getOutcome({ id, pauseReason }: SpeechItem, event: QueueEvent): SpeechOutcome {
  if (event.type === 'end' && event.itemId === id) return event.outcome;
  return event.type === 'speechError' || pauseReason === 'error' ? 'failed' : 'cancelled';
}

function applyRule(state: QueueState, event: QueueEvent): QueueState {
  switch (event.type) {
    case 'add':
      return addItem(state, event.item);
    case 'textReady':
      return admitItem(updateItem(state, event.itemId, { text: event.text }), event.itemId);
    case 'end':
      return filterItems(state, ({ id }) => id !== event.itemId);
    case 'play':
      return playItem(state, event.itemId);
    case 'expire':
      return updateItem(state, event.itemId, { isExpired: true });
    case 'pause':
      return pauseQueue(state);
    case 'resume':
      return resumeQueue(state);
    case 'stop':
      return { ...state, current: null, waiting: [], isPausedBySystem: false };
    case 'systemPause':
      return { ...state, isPausedBySystem: true };
    case 'systemResume':
      return resumeFromSystem(state);
    case 'sentenceStart':
      return startSentence(state);
    case 'speechError':
      return admitWaitingItems(failCurrentItem(state));
    case 'walkStart':
      return { ...overrideSystemPause(state), isWalkRunning: true };
    case 'walkEnd':
      return { ...state, isWalkRunning: false };
  }
}

function addItem(previousState: QueueState, item: SpeechItem): QueueState {
  const isAnswer = item.kind === 'answer';
  const state = appendItem(isAnswer ? overrideSystemPause(previousState) : previousState, item);
  if (item.kind === 'narration') return playItem(state, item.id);

  // An answer that already has its text comes from "Read aloud", and not from a new question.
  const isReplay = isAnswer && item.text !== null;
  if (isReplay && item.tourId !== findControlledItem(state)?.tourId) return playItem(state, item.id);
  return admitItem(state, item.id);
}

/** Replaces the current item, those that it interrupted, and the user's requests about other tours. */
function playItem(state: QueueState, itemId: number): QueueState {
  const item = findItem(state, itemId);
  if (!item) return state;
  const isReplaced = (other: SpeechItem): boolean =>
    other.hasStarted || (isUserRequest(other) && other.tourId !== item.tourId);
  const waiting = state.waiting.filter((other) => other !== item && !isReplaced(other));
  const clearedState = { ...state, current: null, waiting, isPausedBySystem: false };
  if (item.text === null) return appendItem(clearedState, item);
  return { ...clearedState, current: { ...item, pauseReason: null } };
}

/** Decides whether a waiting item interrupts the current one, replaces it, or keeps waiting. */
function admitItem(state: QueueState, itemId: number): QueueState {
  const { current } = state;
  const item = state.waiting.find(({ id }) => id === itemId);
  if (!current || !item || state.isPausedBySystem) return state;
  // An item without text cannot start yet, and an interrupted one waits for the current one to end.
  if (item.text === null || item.hasStarted) return state;

  if (item.kind === 'answer' && item.tourId === current.tourId) return startAnswer(state, item, current);
  if (current.pauseReason === null) return state;

  const replacesPausedItem = item.kind === 'arrival' || item.kind === 'narration';
  if (!replacesPausedItem) return startItem(state, item, current);
  const unstartedItems = state.waiting.filter(({ hasStarted }) => !hasStarted);
  return startItem({ ...state, waiting: unstartedItems }, item);
}

function admitWaitingItems(state: QueueState): QueueState {
  return state.waiting.map(({ id }) => id).reduce(admitItem, state);
}

/** Replaces another answer, or interrupts its narration, which resumes by itself only on a walk. */
function startAnswer(state: QueueState, answer: SpeechItem, current: SpeechItem): QueueState {
  if (current.kind === 'answer') return startItem(state, answer);
  const pauseReason = current.pauseReason ?? (state.isWalkRunning ? null : 'answer');
  return startItem(state, answer, { ...current, pauseReason });
}

/** Makes a waiting item current. The previous one leaves the queue, unless it is passed as `interruptedItem`. */
function startItem(state: QueueState, item: SpeechItem, interruptedItem?: SpeechItem): QueueState {
  const waiting = state.waiting.filter((other) => other !== item);
  return { ...state, current: item, waiting: interruptedItem ? [interruptedItem, ...waiting] : waiting };
}

function startSentence(state: QueueState): QueueState {
  const { current } = state;
  const urgentItem = state.waiting.find(isUrgent);
  if (current && urgentItem && !isUrgent(current)) return startItem(state, urgentItem, current);
  return updateItem(state, current?.id, { hasStarted: true });
}

/** A narration or an answer stays loaded, so that Play can try it again. */
function failCurrentItem(state: QueueState): QueueState {
  const { current } = state;
  return { ...state, current: current && isTourItem(current) ? { ...current, pauseReason: 'error' } : null };
}

/** Keeps only what Play should continue with: loaded narrations and answers, and waiting arrivals. */
function pauseQueue(state: QueueState): QueueState {
  const items = listItems(state)
    .filter(isTourItem)
    .filter((item) => isLoaded(state, item) || item.kind === 'arrival');
  const current = items.at(0);
  return { ...state, current: current ? { ...current, pauseReason: 'user' } : null, waiting: items.slice(1) };
}

function resumeQueue(state: QueueState): QueueState {
  const resumedState = updateItem(state, findControlledItem(state)?.id, { pauseReason: null });
  return admitWaitingItems({ ...resumedState, isPausedBySystem: false });
}

/** The end of a call does not resume an item that the user had paused before it. */
function resumeFromSystem(state: QueueState): QueueState {
  if (!state.isPausedBySystem || state.current?.pauseReason === 'error') return resumeQueue(state);
  return admitWaitingItems({ ...state, isPausedBySystem: false });
}

/** A user who asks a question or starts a walk expects speech, but has not asked for the paused item. */
function overrideSystemPause(state: QueueState): QueueState {
  return state.isPausedBySystem ? { ...pauseQueue(state), isPausedBySystem: false } : state;
}

/** An expired item that has started is finished, unless a system pause has let it go out of date. */
function dropExpiredItems(state: QueueState): QueueState {
  const isAtOtherSight = state.waiting.some(({ kind, isExpired }) => kind === 'arrival' && !isExpired);
  return filterItems(state, ({ kind, hasStarted, isExpired }) => {
    if (!isExpired) return true;
    const isOutdated = state.isPausedBySystem && (kind === 'turn' || isAtOtherSight);
    return hasStarted && !isOutdated;
  });
}

function advanceQueue(state: QueueState): QueueState {
  const { current, waiting, isWalkRunning } = state;
  if (current) return state;
  const nextItem = waiting.find(isUrgent) ?? waiting.find(({ text }) => text !== null);
  if (nextItem) return admitWaitingItems(startItem(state, nextItem));
  // On a walk the pause outlasts the items, or the next stop would play through the speaker.
  if (waiting.length > 0 || isWalkRunning) return state;
  return { ...state, isPausedBySystem: false };
}
