import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import polyline from '@googlemaps/polyline-codec';
import type { Coordinates } from '@tour-guide/geo';
import { windowed } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../listenOnLoopback';

const MAX_LOCATION_COUNT = 50;

interface FakeEdge extends Coordinates {
  name?: string;
  isPrivate?: boolean;
  isTunnel?: boolean;
  isDriveway?: boolean;
  reachableNodeCount?: number;
}

/** Each point is a junction, from which the way `name` leads on. */
type FakePath = (Coordinates & { name?: string; isFerry?: boolean })[];

interface FakeNetwork {
  /** By default, a public way passes through every point. */
  findEdges?: (point: Coordinates, radiusMeters: number) => FakeEdge[];
  /** By default, a path leads north or south, then east or west. Null when there is none. */
  findPath?: (
    from: Coordinates,
    to: Coordinates,
    originRadiusMeters: number,
    turnPenaltySeconds: number,
  ) => FakePath | null;
  /** True by default. */
  hasStepFreePaths?: boolean;
  /** Replaces every response. */
  failure?: { statusCode: number; body: unknown };
}

export function findGridPath(from: Coordinates, to: Coordinates): FakePath {
  return [from, { lat: to.lat, lng: from.lng }, to];
}

function buildEdge({
  lat,
  lng,
  name,
  isPrivate = false,
  isTunnel = false,
  isDriveway = false,
  reachableNodeCount = 100,
}: FakeEdge) {
  return {
    correlated_lat: lat,
    correlated_lon: lng,
    outbound_reach: reachableNodeCount,
    edge_info: { names: name ? [name] : [] },
    edge: {
      destination_only: isPrivate,
      tunnel: isTunnel,
      access: { car: isDriveway },
      classification: { use: isDriveway ? 'driveway' : 'footway' },
    },
  };
}

function buildLeg(path: FakePath) {
  return {
    shape: polyline.encode(path, 6),
    summary: { has_ferry: path.some(({ isFerry }) => isFerry) },
    maneuvers: path.map(({ name }, index) => ({ begin_shape_index: index, street_names: name && [name] })),
  };
}

function buildResponse(
  url,
  { locations, costing_options: { pedestrian } },
  { findEdges = (point) => [point], findPath = findGridPath, hasStepFreePaths = true }: FakeNetwork,
) {
  if (locations.length > MAX_LOCATION_COUNT) return { statusCode: 400, body: { error_code: 150 } };

  const points = locations.map(({ lat, lon }) => ({ lat, lng: lon }));
  if (url === '/locate') {
    const edgeLists = points.map((point, index) => findEdges(point, locations[index].radius));
    return { statusCode: 200, body: edgeLists.map((edges) => ({ edges: edges.map(buildEdge) })) };
  }
  const paths = windowed(points, 2).map(([from, to], index) =>
    findPath(from, to, locations[index].radius ?? 0, pedestrian.maneuver_penalty),
  );
  const isBlockedByStairs = pedestrian.type === 'wheelchair' && !hasStepFreePaths;
  if (isBlockedByStairs || paths.includes(null)) return { statusCode: 400, body: { error_code: 442 } };
  return { statusCode: 200, body: { trip: { legs: paths.map(buildLeg) } } };
}

/** Serves Valhalla's /locate and /route on loopback until the current test ends. */
export async function startFakeValhalla(network: FakeNetwork = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const requestBody = await json(request);
    requests.push({ url, headers, body: requestBody });
    const { statusCode, body } = network.failure ?? buildResponse(url, requestBody, network);
    response.writeHead(statusCode).end(JSON.stringify(body));
  });
  const port = await listenOnLoopback(server);
  const closeServer = () => server.close().closeAllConnections();
  onTestFinished(closeServer);
  return { environment: { ROUTING_URL: `http://127.0.0.1:${port}` }, network, requests, close: closeServer };
}
