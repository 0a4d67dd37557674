import { MAX_RADIUS_METERS, type Place } from '@tour-guide/contracts';
import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { createStore } from 'zustand/vanilla';
import { type Area, areaSchema, createArea, DEFAULT_RADIUS_METERS, roundArea } from '../../domain/area';
import { isPermissionGranted } from '../../domain/location';
import { isInRegion, type MapRegion, scaleRegion } from '../../domain/mapRegion';
import {
  anchorToRegion,
  createMapView,
  isMovedByUser,
  isPannedFrom,
  type MapView,
} from '../../domain/mapView';
import { createSight, type Sight } from '../../domain/sight';
import type { LocationStore } from '../LocationStore';
import type { RecordFormat, RecordStorage } from '../storage/RecordStorage';

const AREA_FORMAT: RecordFormat<Area> = { name: 'area', version: 1, schema: areaSchema };
const AREA_ID = 'last';

/** A position this close to the area's center is not worth another query. */
const MIN_CORRECTION_METERS = 75;
/** A marker outside this central part of the region is clipped by the edge or covered by the search field. */
const UNOBSTRUCTED_REGION_SCALE = 0.8;

export interface MapViewState {
  view: MapView;
  /** The sights on the sheet, which is closed when there are none. */
  selectedSights: Sight[];
}

interface PositionRequest {
  /** A position nearer than this to the area's center leaves the map where it is. */
  minMoveMeters: number;
  regionAtStart: MapRegion;
  hasPosition: boolean;
}

/** Owns what the map shows, and decides when the user's position may move it. */
export class MapViewStore {
  readonly store = createStore<MapViewState>(() => ({
    view: createMapView(null, 'initial'),
    selectedSights: [],
  }));

  /** Null once the user has chosen a place or a sight, so that a late position does not move the map away. */
  private positionRequest: PositionRequest | null = null;

  constructor(
    private readonly recordStorage: RecordStorage,
    private readonly locationStore: LocationStore,
  ) {}

  async restoreView(fallbackArea: Area | null): Promise<void> {
    const storedArea = (await this.recordStorage.readRecords(AREA_FORMAT)).at(0);
    this.store.setState({ view: createMapView(storedArea ?? fallbackArea, 'initial') });
  }

  /** Returns to the world view in memory, and writes nothing. */
  resetView(): void {
    this.positionRequest = null;
    this.store.setState(this.store.getInitialState());
  }

  centerOnUser(): void {
    this.requestPosition(0);
  }

  /** Centers on the user if they have moved `minMoveMeters`, unless they have moved the map themselves. */
  followUser(minMoveMeters = MIN_CORRECTION_METERS): void {
    if (!isPermissionGranted(this.locationStore.store.getState().permission)) return;
    const { view, selectedSights } = this.store.getState();
    if (!isMovedByUser(view) && selectedSights.length === 0) this.requestPosition(minMoveMeters);
  }

  /** Completes a request that has received no position, as after a timeout. Otherwise does nothing. */
  completePositionRequest(position: Coordinates): void {
    if (this.positionRequest?.hasPosition === false) this.showPosition(position);
  }

  showSearchResult(place: Place): void {
    this.showChosenView(createMapView(createArea(place), 'searchResult'));
    if (place.category !== 'settlement') this.selectSights([createSight(place)]);
  }

  showAreaAround(center: Coordinates): void {
    this.showChosenView(createMapView(createArea(center), 'region'));
  }

  searchRegion(): void {
    this.showChosenView(anchorToRegion(this.getView()));
  }

  widenArea(): void {
    const { area, anchor } = this.getView();
    if (area) this.showView(createMapView(createArea(area.center, MAX_RADIUS_METERS), anchor));
  }

  selectSights(selectedSights: Sight[]): void {
    if (selectedSights.length > 0) this.positionRequest = null;
    this.store.setState({ selectedSights });
  }

  /** Selects `sight`, and centers the map on it at the same zoom if its marker is out of view. */
  revealSight(sight: Sight): void {
    const { region } = this.getView();
    if (!isInRegion(sight, scaleRegion(region, UNOBSTRUCTED_REGION_SCALE))) {
      const targetRegion = { ...region, lat: sight.lat, lng: sight.lng };
      // The sheet opens while the map moves, and makes room for the marker where it will be.
      this.store.setState(({ view }) => ({ view: { ...view, region: targetRegion, targetRegion } }));
    }
    this.selectSights([sight]);
  }

  moveToRegion(targetRegion: MapRegion): void {
    this.store.setState(({ view }) => ({ view: { ...view, targetRegion } }));
  }

  /** Records where the map has come to rest. */
  setRegion(region: MapRegion): void {
    this.store.setState(({ view }) => ({ view: { ...view, region } }));
  }

  getView(): MapView {
    return this.store.getState().view;
  }

  private requestPosition(minMoveMeters: number): void {
    this.positionRequest = { minMoveMeters, regionAtStart: this.getView().region, hasPosition: false };
    void this.locationStore.locateUser((fix) => this.showPosition(fix));
  }

  private showPosition(position: Coordinates): void {
    if (!this.positionRequest) return;
    const { minMoveMeters, regionAtStart } = this.positionRequest;
    // The last known position comes first, and the current one can still correct it.
    this.positionRequest = {
      minMoveMeters: Math.max(minMoveMeters, MIN_CORRECTION_METERS),
      regionAtStart,
      hasPosition: true,
    };

    const view = this.getView();
    if (!view.area) {
      this.showView(createMapView(createArea(position), 'user'));
      return;
    }

    const hasPannedSinceStart = isPannedFrom(view, view.targetRegion) && isPannedFrom(view, regionAtStart);
    const movedMeters = getDistanceMeters(view.area.center, position);
    if (hasPannedSinceStart || movedMeters < minMoveMeters) return;

    // "Look farther" holds for as long as the user stays in the circle that had no sights.
    const keepsRadius = !isMovedByUser(view) && movedMeters < DEFAULT_RADIUS_METERS;
    const radiusMeters = keepsRadius ? view.area.radiusMeters : DEFAULT_RADIUS_METERS;
    this.showView(createMapView(createArea(position, radiusMeters), 'user'));
  }

  private showChosenView(view: MapView): void {
    this.positionRequest = null;
    this.showView(view);
  }

  private showView(view: MapView): void {
    this.store.setState({ view });
    // The center can be the user's position, which is never stored exactly.
    if (view.area) this.recordStorage.writeRecord(AREA_FORMAT, AREA_ID, roundArea(view.area));
  }
}
