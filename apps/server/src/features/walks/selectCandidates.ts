import type { Category } from '@tour-guide/contracts';
import { getDistanceMeters } from '@tour-guide/geo';
import { difference, groupBy, orderBy, partition, sortBy, union } from 'es-toolkit';
import { isNearSight, type Sight } from './Sight';
import { getRequiredIds, type WalkOptions } from './walkOptions';

const MAX_CANDIDATE_COUNT = 90;
/** These fill the time that the best sights, which can all be far away, leave over. */
const NEAREST_CANDIDATE_COUNT = 20;

/** Makes a sight with no prominence worth a stop when time remains. */
const BASE_SCORE = 0.01;
/** More than all other stops together. */
const REQUIRED_SCORE = 1_000;
const CATEGORY_DECAY = 0.8;
const MIN_CATEGORY_WEIGHT = 0.5;

const MIN_STOP_SPACING_METERS = 25;
const OPEN_AIR_CATEGORIES = new Set<Category>(['square', 'park', 'nature']);
/** A larger outline is a site, such as a palace's grounds, in which each building is a stop of its own. */
const MAX_BUILDING_RADIUS_METERS = 150;

export interface Candidate extends Sight {
  score: number;
}

export function matchesInterests({ place }: Sight, { interests }: WalkOptions): boolean {
  return interests.length === 0 || interests.includes(place.category);
}

function isBuilding({ place, outline, radiusMeters }: Sight): boolean {
  return (
    outline.length > 0 &&
    radiusMeters <= MAX_BUILDING_RADIUS_METERS &&
    !OPEN_AIR_CATEGORIES.has(place.category)
  );
}

/** Of sights that share a building or stand side by side, keeps the first. */
function keepFirstPerBuilding(sights: Sight[], buildings: Sight[]): Sight[] {
  const keptSights: Sight[] = [];
  const usedBuildings: Sight[] = [];
  for (const sight of sights) {
    const ownBuildings = buildings.filter((building) => isNearSight(building, sight.place, 0));
    if (ownBuildings.some((building) => usedBuildings.includes(building))) continue;
    if (keptSights.some(({ place }) => getDistanceMeters(place, sight.place) < MIN_STOP_SPACING_METERS))
      continue;
    keptSights.push(sight);
    usedBuildings.push(...ownBuildings);
  }
  return keptSights;
}

/**
 * Prominence is squared, so that one landmark outweighs several minor sights. For variety, each further sight of
 * a category weighs less. `sights` must be sorted by prominence, highest first.
 */
function scoreSights(sights: Sight[]): Candidate[] {
  return Object.values(groupBy(sights, ({ place }) => place.category)).flatMap((categorySights) =>
    categorySights.map((sight, rank) => {
      const weight = Math.max(CATEGORY_DECAY ** rank, MIN_CATEGORY_WEIGHT);
      return { ...sight, score: weight * (BASE_SCORE + sight.place.prominence ** 2) };
    }),
  );
}

/** Returns the sights that the user chose, then the best and the nearest of the others. */
export function selectCandidates(sights: Sight[], options: WalkOptions): Candidate[] {
  const requiredIds = getRequiredIds(options);
  const [requiredSights, otherSights] = partition(sights, ({ place }) => requiredIds.includes(place.id));
  const matchingSights = orderBy(otherSights, [({ place }) => place.prominence], ['desc']).filter(
    (sight) => matchesInterests(sight, options) && !options.excludedPlaceIds.includes(sight.place.id),
  );
  const separateSights = keepFirstPerBuilding(
    [...requiredSights, ...matchingSights],
    sights.filter(isBuilding),
  );
  const candidates = scoreSights(difference(separateSights, requiredSights));

  const nearestCandidates = sortBy(candidates, [({ place }) => getDistanceMeters(options.start, place)]);
  const bestCandidates = orderBy(candidates, ['score'], ['desc']);
  return [
    ...requiredSights.map((sight) => ({ ...sight, score: REQUIRED_SCORE })),
    ...union(nearestCandidates.slice(0, NEAREST_CANDIDATE_COUNT), bestCandidates).slice(
      0,
      MAX_CANDIDATE_COUNT,
    ),
  ];
}
