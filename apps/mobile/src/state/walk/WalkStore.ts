import { orderBy } from 'es-toolkit/array/orderBy';
import { createStore } from 'zustand/vanilla';
import { type Walk, type WalkPlan, walkSchema } from '../../domain/walk/walk';
import type { SystemService } from '../../services/SystemService';
import type { RecordFormat, RecordStorage } from '../storage/RecordStorage';

const WALK_FORMAT: RecordFormat<Walk> = { name: 'walk', version: 1, schema: walkSchema };

interface Dependencies {
  recordStorage: RecordStorage;
  systemService: SystemService;
}

export class WalkStore {
  /** Newest first. A walk keeps its object identity until it changes. */
  readonly store = createStore<{ walks: readonly Walk[] }>(() => ({ walks: [] }));

  constructor(private readonly dependencies: Dependencies) {}

  async loadWalks(): Promise<void> {
    const storedWalks = await this.dependencies.recordStorage.readRecords(WALK_FORMAT);
    this.store.setState({ walks: orderBy(storedWalks, ['createdAt'], ['desc']) });
  }

  getWalks(): readonly Walk[] {
    return this.store.getState().walks;
  }

  getWalk(walkId: string): Walk | undefined {
    return this.getWalks().find((walk) => walk.id === walkId);
  }

  /** False while the latest write of the walk's record has failed. */
  isWalkSaved(walkId: string): boolean {
    return !this.dependencies.recordStorage.hasFailedWrite(WALK_FORMAT, walkId);
  }

  createWalk(plan: WalkPlan): Walk {
    const { recordStorage, systemService } = this.dependencies;
    const walk = { ...plan, id: systemService.createUuid(), createdAt: new Date().toISOString() };
    recordStorage.writeRecord(WALK_FORMAT, walk.id, walk);
    this.store.setState({ walks: [walk, ...this.getWalks()] });
    return walk;
  }

  /** Does nothing for a deleted walk. */
  updateWalk(walkId: string, update: (walk: Walk) => Walk): void {
    const currentWalk = this.getWalk(walkId);
    if (!currentWalk) return;
    const updatedWalk = update(currentWalk);
    this.dependencies.recordStorage.writeRecord(WALK_FORMAT, walkId, updatedWalk);
    this.store.setState({ walks: this.getWalks().map((walk) => (walk.id === walkId ? updatedWalk : walk)) });
  }

  deleteWalk(walkId: string): void {
    this.dependencies.recordStorage.deleteRecord(WALK_FORMAT, walkId);
    this.store.setState({ walks: this.getWalks().filter((walk) => walk.id !== walkId) });
  }

  /** Empties the memory. It writes nothing: `DataDeleter` removes the records. */
  clearWalks(): void {
    this.store.setState({ walks: [] });
  }
}
