import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { sortBy } from 'es-toolkit/array/sortBy';
import Supercluster from 'supercluster';
import type { MapRegion } from './mapRegion';
import { type Sight, sortByProminence } from './sight';

const TILE_SIZE_POINTS = 256;
const CLUSTER_RADIUS_POINTS = 46;
const MAX_ZOOM = 20;
/** Sights closer than this overlap even at the map's highest zoom. */
const MIN_SEPARABLE_METERS = 20;

/** One marker: a single sight or several, the most prominent first. */
export type SightCluster = Sight[];

export class SightClusterIndex {
  private readonly index = new Supercluster<{ sight: Sight }, object>({
    extent: TILE_SIZE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_ZOOM,
  });

  constructor(sights: readonly Sight[]) {
    // Supercluster forms clusters around earlier points, so prominent sights become their centers.
    this.index.load(
      sortByProminence(sights).map((sight) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [sight.lng, sight.lat] },
        properties: { sight },
      })),
    );
  }

  /** Returns the clusters in and around `region`, in an order that is stable while the map moves. */
  getClusters({ lat, lng, latDelta, lngDelta }: MapRegion, mapWidthPoints: number): SightCluster[] {
    const zoom = Math.round(Math.log2((360 / lngDelta) * (mapWidthPoints / TILE_SIZE_POINTS)));
    const features = this.index.getClusters(
      [lng - lngDelta, lat - latDelta, lng + lngDelta, lat + latDelta],
      Math.min(zoom, MAX_ZOOM),
    );
    const clusters = features.map(({ properties }) => {
      if ('sight' in properties) return [properties.sight];
      const leaves = this.index.getLeaves(properties.cluster_id, Infinity);
      return sortByProminence(leaves.map((leaf) => leaf.properties.sight));
    });
    return sortBy(clusters, [([firstSight]) => firstSight.id]);
  }
}

export function canSeparateByZooming(points: readonly Coordinates[]): boolean {
  return points.some((point) => getDistanceMeters(points[0], point) > MIN_SEPARABLE_METERS);
}
