import { type Coordinates, getDistanceMeters } from '@tour-guide/geo';
import { difference, groupBy, orderBy, partition, sortBy, union, uniqWith } from 'es-toolkit';
import type { PathNetwork } from './networks/PathNetwork';
import { removeDuplicateStops } from './removeDuplicateStops';
import { isSummit, MIN_STOP_SPACING_METERS, type Sight } from './Sight';
import { findVillageSights, isTooFarFromVillage } from './villages';
import { getRequiredIds, type WalkOptions } from './walkOptions';

/** Each candidate costs a lookup of its arrival point, and a short walk needs fewer. */
const MIN_CANDIDATE_COUNT = 25;
const CANDIDATES_PER_HOUR = 20;
/** These fill the time that the best sights, which can all be far away, leave over. */
const NEAREST_CANDIDATE_COUNT = 12;

/** Makes a sight with no prominence worth a stop when time remains. */
const BASE_SCORE = 0.01;
/** More than any landmark of the next town. */
const VILLAGE_SCORE = 1;
/** More than all other stops together. */
const REQUIRED_SCORE = 1_000;
const CATEGORY_DECAY = 0.8;
const MIN_CATEGORY_WEIGHT = 0.5;

interface ScoredSight extends Sight {
  score: number;
}

export interface Candidate extends ScoredSight {
  arrivalPoint: Coordinates;
}

export function matchesInterests({ place }: Sight, { interests }: WalkOptions): boolean {
  return interests.length === 0 || interests.includes(place.category);
}

function isEligible(sight: Sight, villageSights: Sight[], options: WalkOptions): boolean {
  return (
    matchesInterests(sight, options) &&
    !options.excludedPlaceIds.includes(sight.place.id) &&
    // Many mountain trails have no hiking grade on the map, so the router takes them.
    !isSummit(sight) &&
    !isTooFarFromVillage(sight, villageSights, options)
  );
}

/**
 * Prominence is squared, so that one landmark outweighs several minor sights. For variety, each further sight of
 * a category weighs less. `sights` must be sorted by prominence, highest first.
 */
function scoreSights(sights: Sight[], villageSights: Sight[]): ScoredSight[] {
  return Object.values(groupBy(sights, ({ place }) => place.category)).flatMap((categorySights) =>
    categorySights.map((sight, rank) => {
      const weight = Math.max(CATEGORY_DECAY ** rank, MIN_CATEGORY_WEIGHT);
      const score = weight * (BASE_SCORE + sight.place.prominence ** 2);
      return { ...sight, score: villageSights.includes(sight) ? score + VILLAGE_SCORE : score };
    }),
  );
}

/** Returns the sights that the user chose, and the best and the nearest of the others, highest score first. */
function selectSights(sights: Sight[], options: WalkOptions): ScoredSight[] {
  const requiredIds = getRequiredIds(options);
  const [requiredSights, otherSights] = partition(sights, ({ place }) => requiredIds.includes(place.id));
  const villageSights = findVillageSights(sights, options.start);
  const eligibleSights = orderBy(otherSights, [({ place }) => place.prominence], ['desc']).filter((sight) =>
    isEligible(sight, villageSights, options),
  );
  const separateSights = removeDuplicateStops([...requiredSights, ...eligibleSights], sights);
  const scoredSights = scoreSights(difference(separateSights, requiredSights), villageSights);

  const byScore = orderBy(scoredSights, ['score'], ['desc']);
  const byDistance = sortBy(scoredSights, [({ place }) => getDistanceMeters(options.start, place)]);
  const count = MIN_CANDIDATE_COUNT + (CANDIDATES_PER_HOUR * options.durationMinutes) / 60;
  const selection = union(byDistance.slice(0, NEAREST_CANDIDATE_COUNT), byScore).slice(0, count);
  return [
    ...requiredSights.map((sight) => ({ ...sight, score: REQUIRED_SCORE })),
    ...byScore.filter((sight) => selection.includes(sight)),
  ];
}

/** Returns the possible stops that can be reached, highest score first. */
export async function selectCandidates(
  network: PathNetwork,
  sights: Sight[],
  options: WalkOptions,
): Promise<Candidate[]> {
  const selectedSights = selectSights(sights, options);
  const arrivalPoints = await network.findArrivalPoints(selectedSights);
  const candidates = selectedSights.flatMap((sight) => {
    const arrivalPoint = arrivalPoints.get(sight);
    return arrivalPoint ? { ...sight, arrivalPoint } : [];
  });
  const separateCandidates = uniqWith(
    candidates,
    (first, second) => getDistanceMeters(first.arrivalPoint, second.arrivalPoint) < MIN_STOP_SPACING_METERS,
  );
  return union(
    candidates.filter(({ score }) => score === REQUIRED_SCORE),
    separateCandidates,
  );
}
