import { differenceBy } from 'es-toolkit/array/differenceBy';
import { getSkipBackPosition } from '../../domain/playbackPosition';
import type { SpeechRate } from '../../domain/settings';
import type { ProgressStore } from '../tours/ProgressStore';
import type { TourStore } from '../tours/TourStore';
import { findControlledItem, isSpeaking, listItems } from './queueState';
import { createAnswerRequest, createNarrationRequest, isNarrationItem, type SpeechItem } from './speechItem';
import type { SpeechQueue } from './SpeechQueue';

interface Dependencies {
  progressStore: ProgressStore;
  speechQueue: SpeechQueue;
  tourStore: TourStore;
}

/** Turns the user's playback commands into queue events, and keeps queued items in step with their tours. */
export class PlaybackController {
  constructor(private readonly dependencies: Dependencies) {
    const { speechQueue, tourStore } = dependencies;
    tourStore.store.subscribe(() => {
      for (const item of listItems(speechQueue.store.getState())) this.refreshItem(item);
    });
    speechQueue.store.subscribe((state, previousState) => {
      for (const item of differenceBy(listItems(state), listItems(previousState), ({ id }) => id))
        this.cancelOnDeletion(item);
    });
  }

  /** Plays from the saved position, or from the beginning of a finished narration. Awaits a generating tour. */
  playTour(tourId: string): void {
    const { progressStore, speechQueue, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    const item = this.findNarrationItem(tourId);
    if (item) {
      speechQueue.dispatchEvent({ type: 'play', itemId: item.id });
    } else if (tour && tour.status !== 'failed') {
      const positionChar = progressStore.getProgress(tourId).lastPlayedPositionChar;
      const startPositionChar = positionChar < tour.narration.length ? positionChar : 0;
      speechQueue.addItem({ ...createNarrationRequest(tour), startPositionChar });
    }
  }

  /** Plays from the sentence that contains `positionChar`. */
  playFromPosition(tourId: string, positionChar: number): void {
    if (this.dependencies.tourStore.getTour(tourId)?.status !== 'ready') return;
    this.seekNarration(tourId, positionChar);
    this.playTour(tourId);
  }

  /** Awaits a pending answer. */
  playAnswer(tourId: string, followUpId: string): void {
    const { speechQueue, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    const followUp = tour?.followUps.find(({ id }) => id === followUpId);
    if (tour && followUp && followUp.status !== 'failed')
      speechQueue.addItem(createAnswerRequest(tour, followUp));
  }

  pausePlayback(): void {
    this.dependencies.speechQueue.dispatchEvent({ type: 'pause' });
  }

  resumePlayback(): void {
    this.dependencies.speechQueue.dispatchEvent({ type: 'resume' });
  }

  togglePlayback(): void {
    if (isSpeaking(this.dependencies.speechQueue.store.getState())) this.pausePlayback();
    else this.resumePlayback();
  }

  /** Empties the queue and removes the lock screen controls. A narration keeps its position. */
  stopPlayback(): void {
    this.dependencies.speechQueue.dispatchEvent({ type: 'stop' });
  }

  /** "Back 15 s" in the tour's loaded answer, or else in its narration. It does not start speech. */
  skipBack(tourId: string): void {
    const { progressStore, speechQueue, tourStore } = this.dependencies;
    const item = findControlledItem(speechQueue.store.getState());
    const tour = tourStore.getTour(tourId);
    if (item?.tourId === tourId) {
      speechQueue.player.skipBack(item);
    } else if (tour?.status === 'ready') {
      const positionChar = getSkipBackPosition({
        text: tour.narration,
        language: tour.language,
        rate: speechQueue.player.getRate(tourId),
        positionChar: progressStore.getProgress(tourId).lastPlayedPositionChar,
        elapsedSeconds: 0,
      });
      this.seekNarration(tourId, positionChar);
    }
  }

  /** Sets the speed of one tour, and restarts its current sentence at that speed. */
  setRate(tourId: string, speechRate: SpeechRate): void {
    const { progressStore, speechQueue, tourStore } = this.dependencies;
    if (!tourStore.getTour(tourId) || speechRate === speechQueue.player.getRate(tourId)) return;
    progressStore.updateProgress(tourId, { speechRate });
    speechQueue.player.applyRate();
  }

  private findNarrationItem(tourId: string): SpeechItem | undefined {
    const items = listItems(this.dependencies.speechQueue.store.getState());
    return items.find((item) => isNarrationItem(item) && item.tourId === tourId);
  }

  private seekNarration(tourId: string, positionChar: number): void {
    const { progressStore, speechQueue } = this.dependencies;
    const item = this.findNarrationItem(tourId);
    if (item) speechQueue.player.seekItem(item, positionChar);
    else progressStore.updateProgress(tourId, { lastPlayedPositionChar: positionChar });
  }

  private cancelOnDeletion({ id, tourId }: SpeechItem): void {
    if (tourId === undefined) return;
    const { speechQueue, tourStore } = this.dependencies;
    tourStore.getDeletionSignal(tourId).addEventListener('abort', () => speechQueue.cancelItem(id));
  }

  private refreshItem({ id: itemId, tourId, followUpId, text: queuedText }: SpeechItem): void {
    if (tourId === undefined) return;
    const { speechQueue, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    const record = followUpId === undefined ? tour : tour?.followUps.find(({ id }) => id === followUpId);
    if (!record) {
      speechQueue.cancelItem(itemId);
    } else if (record.status === 'failed') {
      speechQueue.dispatchEvent({ type: 'end', itemId, outcome: 'failed' });
    } else if (queuedText === null) {
      const text = 'answer' in record ? record.answer : record.narration;
      if (text) speechQueue.dispatchEvent({ type: 'textReady', itemId, text });
    }
  }
}
