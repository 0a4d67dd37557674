import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';
import type { AudioSessionService } from '../../services/AudioSessionService';
import { applyQueueEvent, type QueueEvent, type SpeechEnd } from './applyQueueEvent';
import { EMPTY_QUEUE, findPreparingItem, isSpeaking, type QueueState } from './queueState';
import { type PlayerDependencies, SentencePlayer } from './SentencePlayer';
import { createSpeechItem, type SpeechItem, type SpeechRequest } from './speechItem';

interface Dependencies extends PlayerDependencies {
  audioSessionService: AudioSessionService;
}

/** Decides what is spoken, by the rules in `applyQueueEvent`, and holds the audio session. */
export class SpeechQueue {
  readonly store = createStore(() => EMPTY_QUEUE);
  readonly player: SentencePlayer;

  private readonly endListeners: ((end: SpeechEnd) => void)[] = [];
  private pendingEvents: QueueEvent[] = [];
  private lastItemId = 0;

  constructor(private readonly dependencies: Dependencies) {
    this.player = new SentencePlayer(dependencies, {
      activateSession: (item) => this.activateSession(item),
      dispatchEvent: (event) => this.dispatchEvent(event),
    });
  }

  /** Returns the item's id. */
  addItem(request: SpeechRequest): number {
    const item = createSpeechItem(++this.lastItemId, request);
    this.dispatchEvent({ type: 'add', item });
    return item.id;
  }

  /** Does nothing for an item that has ended. */
  cancelItem(itemId: number | null): void {
    if (itemId !== null) this.dispatchEvent({ type: 'end', itemId, outcome: 'cancelled' });
  }

  /** Calls `listener` once for each item that leaves the queue. It can add and cancel items. */
  subscribeToEnds(listener: (end: SpeechEnd) => void): void {
    this.endListeners.push(listener);
  }

  /**
   * Events that listeners dispatch are applied in the same pass. An item that follows another therefore keeps
   * the audio session, which iOS cannot restart with lock screen controls in the background.
   */
  dispatchEvent(event: QueueEvent): void {
    this.pendingEvents.push(event);
    if (this.pendingEvents.length > 1) return;

    const state = this.applyPendingEvents();
    if (isEqual(state, this.store.getState())) return;
    this.store.setState(state);
    this.updateOutput();
  }

  private applyPendingEvents(): QueueState {
    let state = this.store.getState();
    try {
      for (const event of this.pendingEvents) {
        const result = applyQueueEvent(state, event);
        state = result.state;
        for (const end of result.ends) this.reportEnd(end);
      }
    } finally {
      this.pendingEvents = [];
    }
    return state;
  }

  private reportEnd(end: SpeechEnd): void {
    this.player.releaseItem(end.item);
    for (const listener of this.endListeners) listener(end);
  }

  private updateOutput(): void {
    const { audioSessionService, voiceStore } = this.dependencies;
    const state = this.store.getState();
    this.player.setItem(isSpeaking(state) ? state.current : null);
    if (isSpeaking(state) || state.isPausedBySystem) return;

    const preparingItem = findPreparingItem(state);
    if (preparingItem && !voiceStore.isVoiceMissing(preparingItem.language)) {
      // Without a running session, iOS would suspend the request when the screen locks.
      void this.activateSession(preparingItem);
    } else if (state.current) {
      audioSessionService.pauseSession();
    } else {
      audioSessionService.deactivateSession();
    }
  }

  private activateSession({ title }: SpeechItem): Promise<void> {
    return this.dependencies.audioSessionService.activateSession({
      title,
      onPause: () => this.dispatchEvent({ type: 'systemPause' }),
      onPlay: () => this.dispatchEvent({ type: 'systemResume' }),
    });
  }
}
