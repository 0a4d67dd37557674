import { expect, test } from 'vitest';
import { createPlace, createPlaceRow, createSettlement, getPosition } from './catalogFixtures';
import { useCatalog } from './useCatalog';

const { importPlaces, postNearby, findNearby, findNearbyNames } = await useCatalog();

const MINOR_PLAQUE = { category: 'plaque', isMinorPlaque: true, prominence: 0.02 } as const;

test('returns a sight in the shape of the contract', async () => {
  const names = { local: 'Alter Brunnen', en: 'Old Well' };
  await importPlaces([createPlace('', { id: 'osm:n1', names, street: 'Markt 3' })]);

  expect((await postNearby()).json()).toEqual({
    places: [
      {
        id: 'osm:n1',
        name: 'Old Well',
        localName: 'Alter Brunnen',
        lat: 50.5,
        lng: 10,
        category: 'monument',
        address: 'Markt 3, Lindau',
        prominence: 0.3,
        hasSource: false,
      },
    ],
    isPartial: false,
  });
});

test('returns an empty, complete result where there is no sight', async () => {
  expect((await postNearby()).json()).toEqual({ places: [], isPartial: false });
});

test('includes a sight just inside the radius and excludes one just outside', async () => {
  await importPlaces([
    createPlace('Inside', getPosition(1_499.9)),
    createPlace('Outside', getPosition(1_500.1)),
  ]);

  expect(await findNearbyNames()).toEqual(['Inside']);
});

test('selects the nearest quarter and fills the rest by prominence', async () => {
  await importPlaces([
    ...createPlaceRow('Minor', 20, 10, { prominence: 0.1 }),
    ...createPlaceRow('Major', 6, 210, { prominence: 0.8 }),
  ]);

  expect(await findNearbyNames({ limit: 8 })).toEqual([
    'Minor 1',
    'Minor 2',
    'Major 1',
    'Major 2',
    'Major 3',
    'Major 4',
    'Major 5',
    'Major 6',
  ]);
});

test('a full result has at most two minor plaques', async () => {
  await importPlaces([...createPlaceRow('Plaque', 50, 1, MINOR_PLAQUE), ...createPlaceRow('Statue', 50, 25)]);

  const names = await findNearbyNames();

  expect(names).toHaveLength(40);
  expect(names.filter((name) => name.startsWith('Plaque'))).toEqual(['Plaque 1', 'Plaque 2']);
});

test('lists every minor plaque when all the sights fit', async () => {
  await importPlaces(createPlaceRow('Plaque', 3, 1, MINOR_PLAQUE));

  expect(await findNearbyNames()).toEqual(['Plaque 1', 'Plaque 2', 'Plaque 3']);
});

test('a sparse result includes the nearest settlement only', async () => {
  await importPlaces([
    createPlace('Well'),
    createSettlement('Oberdorf', getPosition(100)),
    createSettlement('Unterdorf', getPosition(900)),
  ]);

  expect(await findNearbyNames()).toEqual(['Well', 'Oberdorf']);
});

test('a result with ten sights includes no settlement', async () => {
  await importPlaces([createSettlement('Oberdorf'), ...createPlaceRow('Well', 10, 10)]);

  expect(await findNearbyNames()).not.toContain('Oberdorf');
});

test.each([
  ['ja', { local: '清水寺', en: 'Kiyomizu-dera' }, '清水寺', null],
  ['fr', { local: '清水寺', en: 'Kiyomizu-dera' }, 'Kiyomizu-dera', '清水寺'],
  ['fr', { local: 'Alter Brunnen', en: 'Old Well' }, 'Alter Brunnen', null],
  ['fr', { local: '清水寺' }, '清水寺', null],
])('in %s shows %j as %s', async (language, names, name, localName) => {
  await importPlaces([createPlace('', { names })]);

  expect(await findNearby({ language })).toMatchObject([{ name, localName }]);
});

test('returns only the requested categories, also where others would fill the limit', async () => {
  await importPlaces([
    ...createPlaceRow('Well', 60, 5),
    createPlace('Mill Museum', { category: 'museum', prominence: 0.1, ...getPosition(900) }),
  ]);

  expect(await findNearbyNames({ categories: ['museum'] })).toEqual(['Mill Museum']);
});
