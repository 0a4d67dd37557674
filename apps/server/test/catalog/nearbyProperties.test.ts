import { type Coordinates, getDistanceMeters, wrapLongitude } from '@tour-guide/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { CatalogPlace } from '../../src/catalog/catalogTypes';
import { createPlace } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { importPlaces, findNearby } = await useCatalog();

const SEED = 7;
const AREAS = [
  { name: 'middle latitudes', south: 50.45, north: 50.55, west: 9.9, east: 10.1 },
  { name: 'the equator and the prime meridian', south: -0.05, north: 0.05, west: -0.05, east: 0.05 },
  { name: 'the antimeridian', south: -16.85, north: -16.75, west: 179.95, east: 180.05 },
  { name: 'the north pole', south: 89.93, north: 90, west: -180, east: 180 },
  { name: 'the south pole', south: -90, north: -89.93, west: -180, east: 180 },
];

function createDegreesArbitrary(min: number, max: number) {
  return fc.integer({ min: Math.round(min * 1e7), max: Math.round(max * 1e7) }).map((units) => units / 1e7);
}

function selectByBruteForce(places: CatalogPlace[], center: Coordinates, radius: number, limit: number) {
  const inside = places
    .filter((place) => getDistanceMeters(center, place) <= radius)
    .sort((first, second) => getDistanceMeters(center, first) - getDistanceMeters(center, second));
  if (inside.length < limit) return inside;

  const allowedPlaques = inside.filter((place) => place.isMinorPlaque).slice(0, 2);
  const eligible = inside.filter((place) => !place.isMinorPlaque || allowedPlaques.includes(place));
  const nearest = eligible.slice(0, Math.ceil((limit * 3) / 4));
  const preferred = nearest.filter((place) => place.wikidataId || getDistanceMeters(center, place) <= 75);
  const selected = new Set([...new Set([...preferred, ...nearest])].slice(0, Math.ceil(limit / 4)));
  for (const place of eligible.toSorted((first, second) => second.prominence - first.prominence)) {
    if (selected.size < limit) selected.add(place);
  }
  return inside.filter((place) => selected.has(place));
}

test.each(AREAS)('nearby equals brute force at $name', async ({ south, north, west, east }) => {
  const pointArbitrary = fc.record({
    lat: createDegreesArbitrary(south, north),
    lng: createDegreesArbitrary(west, east).map(wrapLongitude),
  });
  const placeArbitrary = fc
    .tuple(pointArbitrary, fc.nat(20), fc.boolean(), fc.constantFrom('Q1', null))
    .map(([point, level, isMinorPlaque, wikidataId]) =>
      createPlace('Cairn', { ...point, prominence: level / 20, isMinorPlaque, wikidataId }),
    );
  // Without the bias toward extreme values, no two places are equally far from a center.
  const places = fc.sample(fc.noBias(placeArbitrary), { seed: SEED, numRuns: 400 });
  await importPlaces(places);

  const property = fc.asyncProperty(
    pointArbitrary,
    fc.integer({ min: 1, max: 10_000 }),
    fc.integer({ min: 1, max: 100 }),
    async (center, radius, limit) => {
      const expectedIds = selectByBruteForce(places, center, radius, limit).map(({ id }) => id);

      expect((await findNearby({ ...center, radius, limit })).map(({ id }) => id)).toEqual(expectedIds);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 80 });
});
