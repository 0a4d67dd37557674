import {
  completeFollowUp,
  createFollowUp,
  failFollowUp,
  type FollowUp,
  parseQuestion,
  restartFollowUp,
} from '../../domain/followUp';
import { getRemainingSentences } from '../../domain/playbackPosition';
import { hasPendingFollowUp, type Tour } from '../../domain/tour';
import type { NetworkService } from '../../services/NetworkService';
import type { SystemService } from '../../services/SystemService';
import type { PlaybackController } from '../playback/PlaybackController';
import type { ProgressStore } from '../tours/ProgressStore';
import type { TourStore } from '../tours/TourStore';
import type { NarrationClient } from './NarrationClient';
import { runWithDeadline } from './runWithDeadline';

/** `rejected`: the question is invalid, the tour is not ready, or another question is pending. */
type AskResult = 'sent' | 'offline' | 'rejected';

interface Dependencies {
  narrationClient: NarrationClient;
  playbackController: PlaybackController;
  networkService: NetworkService;
  progressStore: ProgressStore;
  systemService: SystemService;
  tourStore: TourStore;
}

/** Sends questions. Each method returns at once, and the answer is read aloud when it arrives. */
export class FollowUpGenerator {
  constructor(private readonly dependencies: Dependencies) {}

  /** A failed question with the same text is replaced, so that asking again leaves no copy. */
  askQuestion(tourId: string, input: string, currentSentence = this.getCurrentSentence(tourId)): AskResult {
    const { networkService, systemService, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    const question = parseQuestion(input);
    if (question === null || tour?.status !== 'ready' || hasPendingFollowUp(tour)) return 'rejected';
    if (!networkService.isOnline()) return 'offline';

    const followUp = createFollowUp({ id: systemService.createUuid(), tourId, question, currentSentence });
    const keptFollowUps = tour.followUps.filter(
      (other) => other.status !== 'failed' || other.question !== question,
    );
    tourStore.updateTour(tourId, () => ({ ...tour, followUps: [...keptFollowUps, followUp] }));
    void this.generateAnswer(tour, followUp);
    return 'sent';
  }

  retryFollowUp(tourId: string, followUpId: string): AskResult {
    const { networkService, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    const followUp = tour?.followUps.find(({ id }) => id === followUpId);
    if (!tour || followUp?.status !== 'failed' || hasPendingFollowUp(tour)) return 'rejected';
    if (!networkService.isOnline()) return 'offline';

    this.updateFollowUp(followUp, restartFollowUp);
    void this.generateAnswer(tour, followUp);
    return 'sent';
  }

  deleteFollowUp({ id, tourId }: FollowUp): void {
    this.dependencies.tourStore.updateTour(tourId, (tour) => ({
      ...tour,
      followUps: tour.followUps.filter((followUp) => followUp.id !== id),
    }));
  }

  /** Returns the sentence at the playback position. */
  getCurrentSentence(tourId: string): string | null {
    const { progressStore, tourStore } = this.dependencies;
    const tour = tourStore.getTour(tourId);
    if (!tour) return null;
    const { narration, language } = tour;
    const { lastPlayedPositionChar } = progressStore.getProgress(tourId);
    // Once the narration has ended, "that part" is its last sentence.
    const positionChar = Math.min(lastPlayedPositionChar, narration.length - 1);
    return getRemainingSentences(narration, language, positionChar).at(0)?.text ?? null;
  }

  private async generateAnswer(tour: Tour, followUp: FollowUp): Promise<void> {
    const { narrationClient, playbackController, tourStore } = this.dependencies;
    playbackController.playAnswer(tour.id, followUp.id);
    try {
      const answer = await runWithDeadline(
        (signal) => narrationClient.fetchAnswer(tour, followUp, signal),
        tourStore.getDeletionSignal(tour.id),
      );
      this.updateFollowUp(followUp, (current) => completeFollowUp(current, answer));
    } catch (error) {
      this.updateFollowUp(followUp, (current) =>
        failFollowUp(current, narrationClient.classifyFailure(error)),
      );
    }
  }

  private updateFollowUp({ id, tourId }: FollowUp, update: (followUp: FollowUp) => FollowUp): void {
    this.dependencies.tourStore.updateTour(tourId, (tour) => ({
      ...tour,
      followUps: tour.followUps.map((followUp) => (followUp.id === id ? update(followUp) : followUp)),
    }));
  }
}
