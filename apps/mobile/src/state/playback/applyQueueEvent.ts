import { findControlledItem, listItems, type QueueState } from './queueState';
import type { SpeechItem, SpeechOutcome } from './speechItem';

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
  const { waiting, ...rest } = item.kind === 'answer' ? overrideSystemPause(previousState) : previousState;
  const state = { ...rest, waiting: [...waiting, item] };
  const isReplayOfOtherTour =
    item.kind === 'answer' && item.text !== null && item.tourId !== findControlledItem(state)?.tourId;
  return item.kind === 'narration' || isReplayOfOtherTour
    ? playItem(state, item.id)
    : admitItem(state, item.id);
}

/** Replaces the current item, those that it interrupted, and the user's requests about other tours. */
function playItem(state: QueueState, itemId: number): QueueState {
  const item = findItem(state, itemId);
  if (!item) return state;
  const waiting = state.waiting.filter(
    (other) => other !== item && !other.hasStarted && (!isUserRequest(other) || other.tourId === item.tourId),
  );
  return item.text === null
    ? { ...state, current: null, waiting: [...waiting, item], isPausedBySystem: false }
    : { ...state, current: { ...item, pauseReason: null }, waiting, isPausedBySystem: false };
}

/** Decides whether a waiting item interrupts the current one, replaces it, or keeps waiting. */
function admitItem(state: QueueState, itemId: number): QueueState {
  const { current } = state;
  const item = state.waiting.find(({ id }) => id === itemId);
  if (!current || !item || item.text === null || item.hasStarted || state.isPausedBySystem) return state;

  if (item.kind === 'answer' && item.tourId === current.tourId) return startAnswer(state, item, current);
  if (current.pauseReason === null) return state;
  if (item.kind !== 'arrival' && item.kind !== 'narration') return startItem(state, item, current);
  return startItem({ ...state, waiting: state.waiting.filter(({ hasStarted }) => !hasStarted) }, item);
}

function admitWaitingItems(state: QueueState): QueueState {
  return state.waiting.map(({ id }) => id).reduce(admitItem, state);
}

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
  return { ...state, current: current?.tourId === undefined ? null : { ...current, pauseReason: 'error' } };
}

/** Keeps only what Play should continue with: loaded narrations and answers, and waiting arrivals. */
function pauseQueue(state: QueueState): QueueState {
  const items = listItems(state).filter(
    (item) =>
      item.tourId !== undefined && (item === state.current || item.hasStarted || item.kind === 'arrival'),
  );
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

/** A narration that has started follows the visitor, unless they reach another sight during a system pause. */
function dropExpiredItems(state: QueueState): QueueState {
  const isAtSight = state.waiting.some(({ kind, isExpired }) => kind === 'arrival' && !isExpired);
  return filterItems(state, ({ kind, hasStarted, isExpired }) => {
    const isSuperseded = state.isPausedBySystem && (kind === 'turn' || isAtSight);
    return !isExpired || (hasStarted && !isSuperseded);
  });
}

function advanceQueue(state: QueueState): QueueState {
  const { current, waiting, isWalkRunning } = state;
  if (current) return state;
  const nextItem = waiting.find(isUrgent) ?? waiting.find(({ text }) => text !== null);
  if (nextItem) return admitWaitingItems(startItem(state, nextItem));
  // On a walk the pause outlasts the items, or the next stop would play through the speaker.
  return waiting.length > 0 || isWalkRunning ? state : { ...state, isPausedBySystem: false };
}

function isUserRequest({ kind }: SpeechItem): boolean {
  return kind === 'narration' || kind === 'answer';
}

function isUrgent({ kind }: SpeechItem): boolean {
  return kind === 'turn' || kind === 'notice';
}

function findItem(state: QueueState, itemId: number): SpeechItem | undefined {
  return listItems(state).find(({ id }) => id === itemId);
}

function updateItem(state: QueueState, itemId: number | undefined, changes: Partial<SpeechItem>): QueueState {
  const applyChanges = (item: SpeechItem): SpeechItem =>
    item.id === itemId ? { ...item, ...changes } : item;
  return {
    ...state,
    current: state.current && applyChanges(state.current),
    waiting: state.waiting.map(applyChanges),
  };
}

function filterItems(state: QueueState, isKept: (item: SpeechItem) => boolean): QueueState {
  const { current, waiting } = state;
  return { ...state, current: current && isKept(current) ? current : null, waiting: waiting.filter(isKept) };
}
