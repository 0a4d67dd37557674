import { sortByDistance } from '@tour-guide/geo';
import type { Surroundings } from '@tour-guide/narration';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { Tour } from '../../domain/tour';
import { getCurrentVisitorInformation } from '../../domain/visitorInformation';
import { getCourse } from '../../domain/walk/course';
import type { DetailsLoader } from './DetailsLoader';

const TIMEOUT_MS = 3_000;
const NEIGHBOR_COUNT = 6;
const MAX_NEIGHBOR_DISTANCE_METERS = 400;

/** Resolves to null after a failure or the timeout, because most questions can be answered without the part. */
function waitForPart<Part>(pendingPart: Promise<Part>): Promise<Part | null> {
  return withTimeout(() => pendingPart, TIMEOUT_MS).catch(() => null);
}

export async function loadSurroundings(detailsLoader: DetailsLoader, tour: Tour): Promise<Surroundings> {
  const { sight, language } = tour;
  const [details, places] = await Promise.all([
    waitForPart(detailsLoader.fetchDetails(tour)),
    waitForPart(detailsLoader.fetchPlacesAround(sight, language)),
  ]);
  // A wall of plaques would hide the building next door.
  const neighbors = sortByDistance(places ?? [], sight)
    .filter(({ id, category }) => id !== sight.id && category !== 'settlement' && category !== 'plaque')
    .slice(0, NEIGHBOR_COUNT)
    .map((neighbor) => ({ ...neighbor, ...getCourse(sight, neighbor) }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_NEIGHBOR_DISTANCE_METERS);
  return { visitorInformation: details && getCurrentVisitorInformation(details, Date.now()), neighbors };
}
