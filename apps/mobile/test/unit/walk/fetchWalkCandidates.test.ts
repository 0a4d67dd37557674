import { range } from 'es-toolkit';
import { createFakePlacesService } from '../../../dev/fakes/createFakePlacesService';
import { createSampleOptions, createSightAt } from '../../../dev/fixtures/walks';
import { fetchWalkCandidates } from '../../../src/state/walk/fetchWalkCandidates';

const OPTIONS = createSampleOptions({ durationMinutes: 60, isRoundTrip: false });

function createSights(sightCount, metersNorth) {
  return range(sightCount).map((index) => createSightAt(`Sight ${index}`, [0, metersNorth]));
}

test.each([
  [99, 100, [2_700]],
  [100, 2_000, [2_700, 1_350]],
  [100, 100, [2_700, 1_350, 675]],
])('with %d sights at %d m, queries the radii %j', async (sightCount, metersNorth, expectedRadii) => {
  const placesService = createFakePlacesService();
  placesService.setPlaces(createSights(sightCount, metersNorth));

  await fetchWalkCandidates(placesService, OPTIONS);

  expect(placesService.requests.nearby.map(({ radius }) => radius)).toEqual(expectedRadii);
});

test('returns a sight that only a smaller circle lists', async () => {
  const placesService = createFakePlacesService();
  placesService.setPlaces([createSightAt('Park', [0, 300])]);
  jest
    .spyOn(placesService, 'nearby')
    .mockResolvedValueOnce({ places: createSights(100, 2_000), isPartial: false });

  const sights = await fetchWalkCandidates(placesService, OPTIONS);

  expect(sights.map(({ name }) => name)).toEqual(expect.arrayContaining(['Sight 0', 'Park']));
});
