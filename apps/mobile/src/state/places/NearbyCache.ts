import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { type NearbyRequest, nearbyRequestSchema } from '@tour-guide/contracts';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { partition } from 'es-toolkit/array/partition';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createSight, type Sight, sightSchema } from '../../domain/sight';
import type { PlacesService } from '../../services/PlacesService';
import { ServiceError } from '../../services/ServiceError';
import type { StorageService } from '../../services/StorageService';
import type { WriteQueue } from '../storage/WriteQueue';

const STORAGE_KEY = 'places:v1';
const QUERY_KEY_PREFIX = 'nearby';
const REFRESH_AGE_MS = 24 * 60 * 60 * 1_000;
const RETRY_DELAY_MS = 2_000;
/** Areas are deleted by count, never by age. At about 11 kB each they stay well under Android's 2 MB row limit. */
const MAX_CACHED_AREA_COUNT = 60;
/** Counted apart, so that browsing the categories of one area deletes no other area. */
const MAX_CACHED_CATEGORY_COUNT = 20;

const cachedAreaSchema = z.object({
  request: nearbyRequestSchema,
  sights: z.array(sightSchema),
  isPartial: z.boolean(),
});
export type CachedArea = z.infer<typeof cachedAreaSchema>;

const persistedClientSchema = z.object({ clientState: z.object({ queries: z.array(z.unknown()) }) });
const persistedQuerySchema = z.object({
  state: z.object({ data: cachedAreaSchema, dataUpdatedAt: z.number() }),
});

/** Caches nearby queries per rounded area, and saves them for offline use. */
export class NearbyCache {
  /** The most recently fetched area comes first. */
  readonly store = createStore<{ cachedAreas: CachedArea[] }>(() => ({ cachedAreas: [] }));

  private readonly persister: ReturnType<typeof createAsyncStoragePersister>;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly placesService: PlacesService,
    storageService: StorageService,
    writeQueue: WriteQueue,
  ) {
    this.persister = createAsyncStoragePersister({
      key: STORAGE_KEY,
      // A throttled write could run after "Delete all data" and bring deleted data back.
      throttleTime: 0,
      // The persister ignores a failed write, whereas the queue reports it.
      storage: {
        getItem: (key) => storageService.getItem(key),
        setItem: (key, value) => writeQueue.enqueueWrite(key, () => storageService.setItem(key, value)),
        removeItem: (key) => writeQueue.enqueueWrite(key, () => storageService.removeItem(key)),
      },
    });

    queryClient.setQueryDefaults([QUERY_KEY_PREFIX], { gcTime: Infinity });
    queryClient.getQueryCache().subscribe((event) => {
      const isFetched = event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (!isFetched || !isNearbyQuery(event.query)) return;
      this.updateCachedAreas();
      void this.writeAreas();
    });
  }

  async loadAreas(): Promise<void> {
    for (const persistedQuery of await this.readPersistedQueries()) {
      const state = persistedQuerySchema.safeParse(persistedQuery).data?.state;
      if (!state) continue;
      const { queryKey } = this.getQueryOptions(state.data.request);
      this.queryClient.setQueryData(queryKey, state.data, { updatedAt: state.dataUpdatedAt });
    }
    this.updateCachedAreas();
  }

  getQueryOptions(request: NearbyRequest): UseQueryOptions<CachedArea> {
    const queryKey = [QUERY_KEY_PREFIX, request];
    return {
      queryKey,
      staleTime: (query) => (query.state.data?.isPartial ? 0 : REFRESH_AGE_MS),
      // A town's first query can outlast the backend's deadline, and fills its cache for the second.
      retry: (failureCount, error) => failureCount === 0 && isUnavailable(error),
      retryDelay: RETRY_DELAY_MS,
      refetchInterval: ({ state }) =>
        state.data?.isPartial && state.dataUpdateCount + state.errorUpdateCount === 1
          ? RETRY_DELAY_MS
          : false,
      queryFn: async ({ signal }) => {
        const { places, isPartial } = await this.placesService.nearby(request, signal);
        const sights = places.map(createSight);
        const previousSights = this.queryClient.getQueryData<CachedArea>(queryKey)?.sights ?? [];
        const missingSights = differenceBy(previousSights, sights, ({ id }) => id);
        // A partial response lacks sights that still exist.
        if (isPartial) return { request, sights: [...sights, ...missingSights], isPartial };

        this.removeSights(missingSights);
        return { request, sights, isPartial };
      },
    };
  }

  /** Fetches an area, and each category of it, again when it is next shown, or at once if it is shown now. */
  invalidateArea(request: NearbyRequest): void {
    void this.queryClient.invalidateQueries({ queryKey: this.getQueryOptions(request).queryKey });
  }

  /** Empties the memory, and writes nothing. */
  clearAreas(): void {
    this.queryClient.removeQueries({ predicate: isNearbyQuery });
    this.updateCachedAreas();
  }

  /** Overlapping areas hold copies of a sight, which would bring it back offline and in walks. */
  private removeSights(removedSights: Sight[]): void {
    if (removedSights.length === 0) return;
    for (const cachedArea of this.store.getState().cachedAreas) {
      const { queryKey } = this.getQueryOptions(cachedArea.request);
      const sights = differenceBy(cachedArea.sights, removedSights, ({ id }) => id);
      if (sights.length === cachedArea.sights.length) continue;
      const updatedAt = this.queryClient.getQueryState(queryKey)?.dataUpdatedAt;
      this.queryClient.setQueryData(queryKey, { ...cachedArea, sights }, { updatedAt });
    }
  }

  private updateCachedAreas(): void {
    const queryCache = this.queryClient.getQueryCache();
    const queriesWithData = queryCache.findAll({ predicate: isNearbyQueryWithData });
    const queries = orderBy(queriesWithData, [(query) => query.state.dataUpdatedAt], ['desc']);
    const [categoryQueries, areaQueries] = partition(queries, ({ queryKey }) =>
      Boolean(this.queryClient.getQueryData<CachedArea>(queryKey)?.request.categories),
    );
    for (const query of areaQueries.slice(MAX_CACHED_AREA_COUNT)) queryCache.remove(query);
    for (const query of categoryQueries.slice(MAX_CACHED_CATEGORY_COUNT)) queryCache.remove(query);

    const cachedAreas = queries.flatMap(
      ({ queryKey }) => this.queryClient.getQueryData<CachedArea>(queryKey) ?? [],
    );
    this.store.setState({ cachedAreas });
  }

  private async writeAreas(): Promise<void> {
    // The default filter drops a query whose refetch failed, although it still has data.
    const clientState = dehydrate(this.queryClient, { shouldDehydrateQuery: isNearbyQueryWithData });
    await this.persister.persistClient({ buster: '', timestamp: Date.now(), clientState });
  }

  private async readPersistedQueries(): Promise<unknown[]> {
    try {
      return persistedClientSchema.parse(await this.persister.restoreClient()).clientState.queries;
    } catch {
      // The row is missing or unreadable; its areas can be fetched again.
      return [];
    }
  }
}

function isUnavailable(error: Error): boolean {
  return error instanceof ServiceError && error.failure === 'unavailable';
}

function isNearbyQuery(query: { queryKey: readonly unknown[] }): boolean {
  return query.queryKey[0] === QUERY_KEY_PREFIX;
}

function isNearbyQueryWithData(query: { queryKey: readonly unknown[]; state: { data: unknown } }): boolean {
  return isNearbyQuery(query) && query.state.data !== undefined;
}
