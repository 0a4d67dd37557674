import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { chunk, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { callValhalla, MAX_LOCATION_COUNT, type RoutingContext } from './callValhalla';

/** Without it, a point snaps to a way up to 35 km away. */
const SEARCH_CUTOFF_METERS = 300;
/** A way from which fewer nodes can be reached is cut off from the network, as by a locked gate. */
const MIN_REACHABLE_NODE_COUNT = 100;
const EXCLUDED_USES = new Set(['elevator', 'escalator', 'platform', 'drive_through', 'ferry']);
const DRIVEWAY_USES = new Set(['driveway', 'parking_aisle', 'service_road']);
/** Favors a street over a slightly nearer path: the paths inside private grounds are often not marked private. */
const UNNAMED_WAY_PENALTY_METERS = 20;

const edgeSchema = z.object({
  correlated_lat: z.number(),
  correlated_lon: z.number(),
  outbound_reach: z.number(),
  edge_info: z.object({
    names: z.array(z.string()),
    levels: z.array(z.union([z.number(), z.array(z.number())])).default([]),
  }),
  edge: z.object({
    destination_only: z.boolean(),
    tunnel: z.boolean(),
    access: z.object({ car: z.boolean() }),
    classification: z.object({ use: z.string() }),
  }),
});

type Edge = z.infer<typeof edgeSchema>;

const responseSchema = z.array(z.object({ edges: z.array(edgeSchema).nullable() }));

function isPublicOutdoorEdge({ edge, edge_info, outbound_reach }: Edge): boolean {
  const { use } = edge.classification;
  const isDriveway = edge.access.car && DRIVEWAY_USES.has(use);
  // destination_only marks private ways, but also the named streets of an old town that are closed to cars.
  const isPrivate = edge.destination_only && (edge_info.names.length === 0 || isDriveway);
  const isUnderground = edge.tunnel || edge_info.levels.flat().some((level) => level < 0);
  const isConnected = outbound_reach >= MIN_REACHABLE_NODE_COUNT;
  return isConnected && !isPrivate && !isUnderground && !EXCLUDED_USES.has(use);
}

function getEdgePoint(edge: Edge): Coordinates {
  return { lat: edge.correlated_lat, lng: edge.correlated_lon };
}

function getPenalizedMeters(edge: Edge, center: Coordinates): number {
  const penaltyMeters = edge.edge_info.names.length === 0 ? UNNAMED_WAY_PENALTY_METERS : 0;
  return getDistanceMeters(center, getEdgePoint(edge)) + penaltyMeters;
}

async function locateBatch(
  context: RoutingContext,
  centers: Coordinates[],
  radiusMeters: number,
): Promise<Coordinates[][]> {
  const locations = centers.map((center) => ({
    lat: center.lat,
    lon: center.lng,
    radius: radiusMeters,
    search_cutoff: SEARCH_CUTOFF_METERS,
    minimum_reachability: MIN_REACHABLE_NODE_COUNT,
    search_filter: { exclude_tunnel: true },
  }));
  const schema = responseSchema.length(locations.length);
  const results = await callValhalla(context, 'locate', { locations, verbose: true }, schema);
  return results.map(({ edges }, index) => {
    const publicEdges = (edges ?? []).filter(isPublicOutdoorEdge);
    return sortBy(publicEdges, [(edge) => getPenalizedMeters(edge, centers[index])]).map(getEdgePoint);
  });
}

/**
 * Returns, for each center, its nearest point on each public outdoor way within `radiusMeters`, which a stock
 * server limits to 200, best first. The nearest way is considered even when it lies farther away.
 */
export async function locatePublicPoints(
  context: RoutingContext,
  centers: Coordinates[],
  radiusMeters: number,
): Promise<Coordinates[][]> {
  const batches = chunk(centers, MAX_LOCATION_COUNT);
  return (await Promise.all(batches.map((batch) => locateBatch(context, batch, radiusMeters)))).flat();
}
