import type { Sentence } from '@tour-guide/narration';
import { getRemainingSentences, getSkipBackPosition } from '../../domain/playbackPosition';
import type { SpeechRate } from '../../domain/settings';
import type { SpeechService } from '../../services/SpeechService';
import type { SettingsStore } from '../SettingsStore';
import type { ProgressStore } from '../tours/ProgressStore';
import type { QueueEvent } from './applyQueueEvent';
import { isNarrationItem, type SpeechItem } from './speechItem';
import type { VoiceStore } from './VoiceStore';

export interface PlayerDependencies {
  progressStore: ProgressStore;
  settingsStore: SettingsStore;
  speechService: SpeechService;
  voiceStore: VoiceStore;
}

interface QueueCallbacks {
  activateSession: (item: SpeechItem) => Promise<void>;
  dispatchEvent: (event: QueueEvent) => void;
}

/** Uninterrupted speech of one item at one rate. */
interface Playback {
  item: SpeechItem;
  rate: SpeechRate;
  remainingSentences: Pick<Sentence, 'text' | 'startIndex'>[];
  sentenceStartTimeMs: number;
}

/** Speaks the item that the queue gives it, one sentence per utterance, because Android cannot pause inside one. */
export class SentencePlayer {
  private readonly positionsByItemId = new Map<number, number>();
  /** iOS can emit onDone after stop(), so every continuation first checks that its playback is still this one. */
  private playback: Playback | null = null;

  constructor(
    private readonly dependencies: PlayerDependencies,
    private readonly queue: QueueCallbacks,
  ) {
    dependencies.settingsStore.store.subscribe(() => this.applyRate());
  }

  /** Speaks `item` from the start of the sentence where it was left. Null stops speech. */
  setItem(item: SpeechItem | null): void {
    if (item?.id === this.playback?.item.id) return;
    if (item) void this.startPlayback(item);
    else this.stopPlayback();
  }

  releaseItem({ id }: SpeechItem): void {
    this.positionsByItemId.delete(id);
  }

  seekItem(item: SpeechItem, positionChar: number): void {
    this.setPosition(item, positionChar);
    if (item.id === this.playback?.item.id) void this.startPlayback(item);
  }

  skipBack(item: SpeechItem): void {
    const startTimeMs = item.id === this.playback?.item.id ? this.playback.sentenceStartTimeMs : Date.now();
    const positionChar = getSkipBackPosition({
      text: item.text ?? '',
      language: item.language,
      rate: this.getRate(item.tourId),
      positionChar: this.getPosition(item),
      elapsedSeconds: (Date.now() - startTimeMs) / 1_000,
    });
    this.seekItem(item, positionChar);
  }

  /** Returns the tour's own rate, or else the default in Settings. */
  getRate(tourId: string | undefined): SpeechRate {
    const { progressStore, settingsStore } = this.dependencies;
    const tourRate = tourId === undefined ? null : progressStore.getProgress(tourId).speechRate;
    return tourRate ?? settingsStore.getSettings().speechRate;
  }

  /** Restarts the current sentence if its rate has changed. */
  applyRate(): void {
    const { playback } = this;
    if (playback && playback.rate !== this.getRate(playback.item.tourId))
      void this.startPlayback(playback.item);
  }

  private getPosition({ id, startPositionChar = 0 }: SpeechItem): number {
    return this.positionsByItemId.get(id) ?? startPositionChar;
  }

  private setPosition(item: SpeechItem, positionChar: number): void {
    this.positionsByItemId.set(item.id, positionChar);
    if (!isNarrationItem(item)) return;
    this.dependencies.progressStore.updateProgress(item.tourId, { lastPlayedPositionChar: positionChar });
  }

  private stopPlayback(): void {
    if (!this.playback) return;
    this.playback = null;
    this.dependencies.speechService.stop();
  }

  private async startPlayback(item: SpeechItem): Promise<void> {
    this.stopPlayback();
    const introduction = item.hasStarted ? null : item.getIntroduction?.();
    const sentences = getRemainingSentences(item.text ?? '', item.language, this.getPosition(item));
    const playback = {
      item,
      rate: this.getRate(item.tourId),
      remainingSentences: introduction ? [{ text: introduction, startIndex: 0 }, ...sentences] : sentences,
      sentenceStartTimeMs: Date.now(),
    };
    this.playback = playback;

    const hasVoice = await this.dependencies.voiceStore.checkVoice(item.language);
    if (!hasVoice) this.endPlayback(playback, { type: 'end', itemId: item.id, outcome: 'failed' });
    if (playback !== this.playback) return;
    await this.queue.activateSession(item);
    this.speakNextSentence(playback);
  }

  private speakNextSentence(playback: Playback): void {
    if (playback !== this.playback) return;
    const { item, rate } = playback;
    const sentence = playback.remainingSentences.shift();
    this.setPosition(item, sentence?.startIndex ?? item.text?.length ?? 0);
    if (!sentence) {
      this.endPlayback(playback, { type: 'end', itemId: item.id, outcome: 'finished' });
      return;
    }

    // The queue can answer with a turn, which takes the place of this playback.
    this.queue.dispatchEvent({ type: 'sentenceStart' });
    if (playback !== this.playback) return;
    playback.sentenceStartTimeMs = Date.now();
    this.dependencies.speechService.speak({
      text: sentence.text,
      language: item.language,
      rate,
      // Android suspends JavaScript timers in the background, so only onDone advances.
      onDone: () => this.speakNextSentence(playback),
      onError: () => this.endPlayback(playback, { type: 'speechError' }),
    });
  }

  private endPlayback(playback: Playback, event: QueueEvent): void {
    if (playback !== this.playback) return;
    this.playback = null;
    this.queue.dispatchEvent(event);
  }
}
