import { getDistanceMeters } from '@tour-guide/geo';
import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../../domain/location';
import type { Sight } from '../../domain/sight';
import type { Tour } from '../../domain/tour';
import {
  type ArrivalTarget,
  detectArrival,
  hasLeftTarget,
  isAccurateFix,
} from '../../domain/walk/detectArrival';
import type { SystemService } from '../../services/SystemService';
import type { SpeechEnd } from '../playback/applyQueueEvent';
import { isNarrationItem, type SpeechRequest } from '../playback/speechItem';
import type { SpeechQueue } from '../playback/SpeechQueue';
import type { VoiceStore } from '../playback/VoiceStore';
import type { TourStore } from '../tours/TourStore';

/** A reached sight holds back its neighbors only while the visitor is this close to where they arrived. */
const STANDING_RADIUS_METERS = 40;

export interface MonitoredTarget extends ArrivalTarget {
  /** Undefined until it is downloaded. Generating it on arrival would tell the server where the user is. */
  tour: Tour | undefined;
}

/** Chooses the targets, and records what became of them. */
export interface ArrivalHandler {
  /** Called at each accurate fix. */
  selectTargets: (fix: LocationFix) => MonitoredTarget[];
  createArrivalRequest: (target: MonitoredTarget) => SpeechRequest;
  handleArrival: (sight: Sight) => void;
  /** A narration about `sight` has ended, whoever started it. In reading mode it ends as it starts. */
  handleNarrationEnd: (sight: Sight) => void;
  /** The visitor has left a sight that they arrived at, and its narration will not be finished. */
  handleDeparture: (sight: Sight, wasNarrationStarted: boolean) => void;
}

/** Lasts from an arrival until `closeVisit`, or until the visitor has left and the item has ended. */
interface Visit {
  target: MonitoredTarget;
  /** Null once the item has left the speech queue. */
  itemId: number | null;
  isInRange: boolean;
  wasNarrationStarted: boolean;
}

interface Dependencies {
  speechQueue: SpeechQueue;
  systemService: SystemService;
  tourStore: TourStore;
  voiceStore: VoiceStore;
}

/** Vibrates and queues a narration when the visitor reaches a target, and expires it when they leave. */
export class ArrivalMonitor {
  /** The sights with an open visit. */
  readonly store = createStore<{ sightIds: readonly string[] }>(() => ({ sightIds: [] }));

  private readonly visitsBySightId = new Map<string, Visit>();
  private handler: ArrivalHandler | null = null;
  private latestFix: LocationFix | null = null;
  private lastArrivalFix: LocationFix | null = null;
  private sightHeardBeforeStart: Sight | null = null;

  constructor(private readonly dependencies: Dependencies) {
    dependencies.speechQueue.subscribeToEnds((end) => this.handleSpeechEnd(end));
    dependencies.tourStore.store.subscribe(() => this.checkTargets());
  }

  startMonitoring(handler: ArrivalHandler): void {
    this.handler = handler;
  }

  stopMonitoring(): void {
    this.handler = null;
    this.latestFix = null;
    this.lastArrivalFix = null;
    this.sightHeardBeforeStart = null;
    for (const sightId of this.visitsBySightId.keys()) this.closeVisit(sightId);
  }

  handleFix(fix: LocationFix): void {
    this.latestFix = fix;
    this.checkTargets();
  }

  /** Of any accuracy. */
  getLatestFix(): LocationFix | null {
    return this.latestFix;
  }

  /** Returns the sight of the last narration that ended while nothing was monitored. */
  getSightHeardBeforeStart(): Sight | null {
    return this.sightHeardBeforeStart;
  }

  /** Call it when the targets change, because a visitor who stands still causes no fix. */
  checkTargets(): void {
    const { handler, latestFix: fix } = this;
    if (!handler || !fix || !isAccurateFix(fix)) return;

    const targets = handler.selectTargets(fix).map((target) => ({
      ...target,
      isReached: target.isReached || this.hasVisit(target.sight.id),
    }));
    const isAtLastArrival =
      this.lastArrivalFix && getDistanceMeters(fix, this.lastArrivalFix) <= STANDING_RADIUS_METERS;
    const reachedSight = detectArrival(
      fix,
      isAtLastArrival ? targets : targets.filter(({ isReached }) => !isReached),
    );
    if (reachedSight) this.lastArrivalFix = fix;
    for (const target of targets) {
      if (target.sight === reachedSight || this.isTourNew(target)) this.openVisit(target, handler);
    }
    for (const visit of this.visitsBySightId.values()) {
      if (visit.isInRange && hasLeftTarget(fix, visit.target)) this.leaveTarget(visit);
    }
  }

  hasVisit(sightId: string): boolean {
    return this.visitsBySightId.has(sightId);
  }

  /** Cancels the visit's speech, and reports no departure. */
  closeVisit(sightId: string): void {
    const visit = this.visitsBySightId.get(sightId);
    if (!visit) return;
    this.visitsBySightId.delete(sightId);
    this.publishVisits();
    this.dependencies.speechQueue.cancelItem(visit.itemId);
  }

  /** Whether the tour was downloaded after the visitor had arrived. */
  private isTourNew({ sight, tour }: MonitoredTarget): boolean {
    const visit = this.visitsBySightId.get(sight.id);
    return visit?.isInRange === true && !visit.target.tour && tour !== undefined;
  }

  private openVisit(target: MonitoredTarget, handler: ArrivalHandler): void {
    const { speechQueue, systemService } = this.dependencies;
    const { sight } = target;
    const outdatedItemId = this.visitsBySightId.get(sight.id)?.itemId ?? null;
    // The visit comes first, because adding its item can end another one, and the handler then looks at the visits.
    const visit: Visit = { target, itemId: null, isInRange: true, wasNarrationStarted: false };
    this.visitsBySightId.set(sight.id, visit);
    this.publishVisits();
    visit.itemId = speechQueue.addItem({ ...handler.createArrivalRequest(target), kind: 'arrival' });
    speechQueue.cancelItem(outdatedItemId);
    systemService.vibrateDevice();
    handler.handleArrival(sight);
  }

  private leaveTarget(visit: Visit): void {
    visit.isInRange = false;
    if (visit.itemId === null) this.reportDeparture(visit);
    else this.dependencies.speechQueue.dispatchEvent({ type: 'expire', itemId: visit.itemId });
  }

  private handleSpeechEnd({ item, outcome }: SpeechEnd): void {
    const { tourStore, voiceStore } = this.dependencies;
    const tour = isNarrationItem(item) ? tourStore.getTour(item.tourId) : undefined;
    const isRead = outcome === 'failed' && voiceStore.isVoiceMissing(item.language);
    if (tour?.status === 'ready' && (outcome === 'finished' || isRead)) {
      if (this.handler) this.handler.handleNarrationEnd(tour.sight);
      else this.sightHeardBeforeStart = tour.sight;
    }

    const visit = [...this.visitsBySightId.values()].find(({ itemId }) => itemId === item.id);
    if (!visit) return;
    visit.itemId = null;
    visit.wasNarrationStarted = isNarrationItem(item) && item.hasStarted;
    if (!visit.isInRange) this.reportDeparture(visit);
  }

  private reportDeparture({ target, wasNarrationStarted }: Visit): void {
    this.closeVisit(target.sight.id);
    this.handler?.handleDeparture(target.sight, wasNarrationStarted);
  }

  private publishVisits(): void {
    this.store.setState({ sightIds: [...this.visitsBySightId.keys()] });
  }
}
